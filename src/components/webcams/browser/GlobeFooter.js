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
import PicturesInView from "./PicturesInView";
import SamplesNote from "./SamplesNote";

const COLUMN = "w-full max-w-[480px] shrink self-center";
// Below this height, the note on samples would leave the globe no room. The list has it too.
const TALL = 640;

/** What floats below the globe: the picked camera, why there are no markers, or pictures and ways to wander. */
export default function GlobeFooter({ markers, camerasInView, trouble }) {
  const { t } = useTranslation();
  const pick = useWebcamBrowserStore((state) => state.pick);
  const { surprise, isPending } = useSurprise();
  const { width, height } = useWindowDimensions();
  const isRoomy = width >= 360;

  if (pick)
    return (
      <View className={COLUMN}>
        <PickPanel pick={pick} />
      </View>
    );
  if (trouble || markers.data?.lat.length === 0) {
    return (
      <View className={COLUMN}>
        <GlassPanel>{trouble ? <QueryStatus query={trouble} isCompact /> : <NoCameras isCompact />}</GlassPanel>
      </View>
    );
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
    <View pointerEvents="box-none" className="gap-2">
      {height >= TALL && <SamplesNote className={COLUMN} />}
      <PicturesInView cameras={camerasInView} />
      <View pointerEvents="box-none" className={`${COLUMN} flex-row items-center justify-between gap-2`}>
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
    </View>
  );
}
