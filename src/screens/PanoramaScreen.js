import { useState } from "react";
import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import AppText from "../components/common/AppText";
import GlassPanel from "../components/common/GlassPanel";
import QueryStatus from "../components/common/messages/QueryStatus";
import RoundButton from "../components/common/RoundButton";
import StatusMessage from "../components/common/messages/StatusMessage";
import PanoramaViewer from "../components/panoramas/PanoramaViewer";
import { useIsPremium } from "../state/billing/entitlementStore";
import { useTranslation } from "../state/app/languageStore";
import { useFreeViewsLeft } from "../state/panoramas/quotaStore";
import { usePanoramaWalk } from "../state/panoramas/usePanoramaWalk";

export default function PanoramaScreen({ route, navigation }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isPremium = useIsPremium();
  const viewsLeft = useFreeViewsLeft();
  const [canDraw, setCanDraw] = useState(true);
  const { panorama, status, onPageMessage, onPageTrouble } = usePanoramaWalk(route.params.panoId);
  const credit = [panorama?.isSample && t("panoramas.sampleNote"), panorama?.credit].filter(Boolean).join(" · ");

  return (
    <View className="flex-1 bg-space">
      <PanoramaViewer
        panorama={panorama}
        onMessage={onPageMessage}
        onTrouble={onPageTrouble}
        onUnavailable={() => setCanDraw(false)}
      />
      <View
        pointerEvents="box-none"
        className="absolute inset-0 justify-between gap-3 px-3"
        style={{ paddingTop: insets.top + 8, paddingBottom: insets.bottom + 12 }}
      >
        <View pointerEvents="box-none" className="flex-row items-center gap-2">
          <RoundButton icon="chevron-back" look="glass" label={t("common.back")} onPress={navigation.goBack} />
          <GlassPanel shadow="control" style={{ flexShrink: 1 }} className="min-h-11 justify-center px-4 py-1">
            <AppText variant="strong" role="heading" numberOfLines={1}>
              {route.params.title ?? t("panoramas.viewer")}
            </AppText>
            {!isPremium && <AppText variant="caption">{t("panoramas.viewsLeft", { count: viewsLeft })}</AppText>}
          </GlassPanel>
        </View>
        {(status || !canDraw) && (
          <GlassPanel style={{ alignSelf: "center", flexShrink: 1 }}>
            <ScrollView style={{ flexGrow: 0 }}>
              {canDraw ? (
                <QueryStatus query={status} />
              ) : (
                <StatusMessage icon="cube-outline" title={t("panoramas.noWebGl")} />
              )}
            </ScrollView>
          </GlassPanel>
        )}
        <View pointerEvents="none" className="items-center">
          {credit !== "" && (
            <View className="rounded-field bg-smoke px-3 py-1.5">
              <AppText variant="caption" numberOfLines={3} className="text-center text-white">
                {credit}
              </AppText>
            </View>
          )}
        </View>
      </View>
    </View>
  );
}
