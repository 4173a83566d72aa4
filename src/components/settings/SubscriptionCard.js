import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";
import { useEntitlementStore, useIsPremium } from "../../state/billing/entitlementStore";
import { useTranslation } from "../../state/app/languageStore";
import { COLORS } from "../../theme/tokens";
import { usePurchase } from "../billing/usePurchase";
import Button from "../common/Button";
import Card from "../common/Card";
import HintStrip from "../common/messages/HintStrip";
import Icon from "../common/Icon";
import ListRow from "../common/lists/ListRow";

function describeTerm({ verified, isPremium, t, language }) {
  const end = verified.expiresAt && new Date(verified.expiresAt);
  const date = end && end.toLocaleDateString(language, { year: "numeric", month: "long", day: "numeric" });
  if (isPremium) return end ? t("billing.until", { date }) : null;
  if (end && end <= Date.now()) return t("billing.ended", { date });
  return verified.isPremium ? t("billing.unverified") : null;
}

export default function SubscriptionCard() {
  const { t, language } = useTranslation();
  const navigation = useNavigation();
  const isPremium = useIsPremium();
  const verified = useEntitlementStore((state) => state.verified);
  const { restore, isBusy, problem } = usePurchase();
  const isForLife = isPremium && verified.productId === "lifetime";

  return (
    <Card title={t("settings.subscription")}>
      <ListRow
        leading={<Icon name={isPremium ? "star" : "star-outline"} color={COLORS.premium} />}
        title={isPremium ? t("billing.current", { plan: t(`billing.plan.${verified.productId}`) }) : t("billing.free")}
        detail={describeTerm({ verified, isPremium, t, language })}
      />
      {problem && <HintStrip tone="danger" icon="alert-circle" className="mx-3 mb-2" text={problem} />}
      {!isForLife && (
        <View className="flex-row flex-wrap gap-2 px-3 pb-3">
          <Button title={t("billing.restore")} tone="neutral" className="grow" isBusy={isBusy} onPress={restore} />
          <Button
            title={t("billing.seePlans")}
            tone="premium"
            className="grow"
            onPress={() => navigation.navigate("Paywall")}
          />
        </View>
      )}
    </Card>
  );
}
