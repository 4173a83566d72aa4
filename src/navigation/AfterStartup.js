import { ActivityIndicator, View } from "react-native";
import { useTranslation } from "../state/app/languageStore";
import { useStartupStore } from "../state/app/useStartup";
import { COLORS } from "../theme/tokens";

/** Holds a screen back until the measurements have loaded, so that none takes them for missing or backs up without them. */
export default function AfterStartup({ children }) {
  const { t } = useTranslation();
  const isComplete = useStartupStore((state) => state.isComplete);
  if (isComplete) return children;
  return (
    <View className="flex-1 justify-center bg-page">
      <ActivityIndicator color={COLORS.action} aria-label={t("common.loading")} />
    </View>
  );
}
