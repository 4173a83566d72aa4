import { ActivityIndicator, View } from "react-native";
import { useTranslation } from "../../../state/app/languageStore";
import { COLORS } from "../../../theme/tokens";
import AppText from "../../common/AppText";

export default function ReadingProgress({ fileName, progress }) {
  const { t } = useTranslation();
  const percent = Math.round(progress * 100);
  return (
    <View className="grow items-center justify-center gap-3 p-8">
      <ActivityIndicator aria-hidden color={COLORS.action} size="large" />
      <AppText variant="strong" numberOfLines={2} className="text-center">
        {fileName}
      </AppText>
      <View
        accessible
        role="progressbar"
        aria-label={t("files.import.reading")}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        className="h-1.5 w-full max-w-xs overflow-hidden rounded-full bg-track"
      >
        <View className="h-full rounded-full bg-actionBright" style={{ width: `${percent}%` }} />
      </View>
      <AppText variant="caption">{t("files.import.reading")}</AppText>
    </View>
  );
}
