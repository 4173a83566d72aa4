import { View } from "react-native";
import { useTranslation } from "../../state/app/languageStore";
import AppText from "../common/AppText";
import LocalTime from "./LocalTime";
import { useWebcamLabels } from "./useWebcamLabels";

/** A camera's title, place and local time. */
export default function WebcamFacts({ camera, titleVariant = "strong", titleLines = 2, children }) {
  const { t } = useTranslation();
  const { place, opens, time, timeIcon } = useWebcamLabels(camera);
  return (
    <View className="flex-1 gap-0.5">
      <AppText variant={titleVariant} numberOfLines={titleLines}>
        {camera.title}
      </AppText>
      <AppText variant="caption" numberOfLines={2}>
        {place}
      </AppText>
      {opens && (
        <AppText variant="caption" numberOfLines={2} className="text-action">
          {opens}
        </AppText>
      )}
      {time && <LocalTime text={t("webcams.localTime", { time })} icon={timeIcon} />}
      {children}
    </View>
  );
}
