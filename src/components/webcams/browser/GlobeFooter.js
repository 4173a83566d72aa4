import { useWindowDimensions, View } from "react-native";
import { useTranslation } from "../../../state/app/languageStore";
import { useSurprise } from "../../../state/webcams/useWatchWebcam";
import { openSection, useWebcamBrowserStore } from "../../../state/webcams/webcamBrowserStore";
import { COLORS } from "../../../theme/tokens";
import Button from "../../common/Button";
import GlassPanel from "../../common/GlassPanel";
import QueryStatus from "../../common/QueryStatus";
import RoundButton from "../../common/RoundButton";
import NoCameras from "./NoCameras";
import PickPanel from "./PickPanel";

/** What floats below the globe: the picked camera, why there are no markers, or the ways to start wandering. */
export default function GlobeFooter({ markers, trouble }) {
  const { t } = useTranslation();
  const pick = useWebcamBrowserStore((state) => state.pick);
  const { surprise, isPending } = useSurprise();
  const isRoomy = useWindowDimensions().width >= 360;

  if (pick) return <PickPanel pick={pick} />;
  if (trouble || markers.data?.lat.length === 0) {
    return <GlassPanel>{trouble ? <QueryStatus query={trouble} isCompact /> : <NoCameras isCompact />}</GlassPanel>;
  }

  const shortcut = (kind, icon, color) => (
    <RoundButton
      icon={icon}
      color={color}
      look="glass"
      label={t(`webcams.section.${kind}`)}
      onPress={() => openSection(kind)}
    />
  );
  return (
    <View pointerEvents="box-none" className="flex-row items-center justify-between gap-2">
      {shortcut("sunset", "partly-sunny", COLORS.caution)}
      {isRoomy && shortcut("favorites", "heart", COLORS.dangerBright)}
      <GlassPanel radius={44} shadow="control" style={{ flexShrink: 1 }}>
        <Button
          title={t("webcams.surprise")}
          icon="shuffle"
          tone="quiet"
          isBusy={isPending || markers.isPending}
          onPress={surprise}
          mostTextScale={1.2}
          className="px-4"
        />
      </GlassPanel>
      {shortcut("nearest", "navigate", COLORS.action)}
    </View>
  );
}
