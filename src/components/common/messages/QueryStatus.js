import { ActivityIndicator, View } from "react-native";
import { useTranslation } from "../../../state/app/languageStore";
import { COLORS } from "../../../theme/tokens";
import StatusMessage from "./StatusMessage";

/** What to show for a react-query `query` that has no data yet: loading, offline, slow or failed. */
export default function QueryStatus({ query, isCompact }) {
  const { t } = useTranslation();
  if (query.isFetching || (!query.isPaused && !query.isError)) {
    return (
      <View className="grow items-center justify-center p-6">
        <ActivityIndicator aria-label={t("common.loading")} color={COLORS.action} size="large" />
      </View>
    );
  }
  const reason = query.isPaused ? "offline" : (query.error.reason ?? "failed");
  return (
    <StatusMessage
      isCompact={isCompact}
      icon={reason === "offline" ? "cloud-offline-outline" : "alert-circle-outline"}
      title={t(`common.${reason}`)}
      message={t(reason === "offline" ? "common.offlineHelp" : "common.failedHelp")}
      actionTitle={t("common.retry")}
      onAction={() => query.refetch()}
    />
  );
}
