import { View } from "react-native";
import { useTranslation } from "../../../state/app/languageStore";
import { useMinuteClock } from "../../../state/app/useMinuteClock";
import { COLORS } from "../../../theme/tokens";
import { lastDaylightIndex } from "../../../utils/webcams/rewind";
import Chip from "../../common/Chip";

/** The ways into a camera's past, where it has one. */
export default function RewindOffers({ camera, rewind: { frames, go } }) {
  const { t } = useTranslation();
  const daylight = lastDaylightIndex(frames, camera, useMinuteClock());
  if (frames.length < 2 && daylight < 0) return null;
  return (
    <View pointerEvents="box-none" className="flex-row flex-wrap gap-x-2 pt-1">
      {frames.length > 1 && (
        <Chip title={t("webcams.rewind.open")} icon="play-back" iconColor={COLORS.action} onPress={() => go(0, true)} />
      )}
      {daylight >= 0 && (
        <Chip
          title={t("webcams.rewind.daylight")}
          icon="sunny"
          iconColor={COLORS.caution}
          onPress={() => go(daylight)}
        />
      )}
    </View>
  );
}
