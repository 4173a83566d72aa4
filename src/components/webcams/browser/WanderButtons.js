import { memo } from "react";
import { useWindowDimensions } from "react-native";
import { useTranslation } from "../../../state/app/languageStore";
import { useSurprise } from "../../../state/webcams/useWatchWebcam";
import { openSection } from "../../../state/webcams/webcamBrowserStore";
import { COLORS } from "../../../theme/tokens";
import Button from "../../common/Button";
import GlassPanel from "../../common/GlassPanel";
import RoundButton from "../../common/RoundButton";

const Shortcut = memo(function Shortcut({ kind, ...look }) {
  const { t } = useTranslation();
  return <RoundButton look="glass" {...look} label={t(`webcams.section.${kind}`)} onPress={() => openSection(kind)} />;
});

/** The ways to wander from the globe, for a row. "Surprise me" waits while the globe `isLoading` its cameras. */
export default memo(function WanderButtons({ isLoading }) {
  const { t } = useTranslation();
  const { surprise, isPending } = useSurprise();
  const isRoomy = useWindowDimensions().width >= 360;
  return (
    <>
      <Shortcut kind="sunset" icon="partly-sunny" color={COLORS.caution} />
      {isRoomy && <Shortcut kind="favorites" icon="heart" color={COLORS.dangerBright} />}
      <GlassPanel radius={44} shadow="control" style={{ flexShrink: 1 }}>
        <Button
          title={t("webcams.surprise")}
          icon="shuffle"
          tone="quiet"
          isBusy={isPending || isLoading}
          onPress={surprise}
          mostTextScale={1.2}
          className="px-4"
        />
      </GlassPanel>
      <Shortcut kind="nearest" icon="navigate" color={COLORS.action} />
    </>
  );
});
