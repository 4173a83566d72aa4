import { useState } from "react";
import { ScrollView, View } from "react-native";
import { billing } from "../../services/billing";
import { useTranslation } from "../../state/app/languageStore";
import { useEntitlementStore } from "../../state/billing/entitlementStore";
import { usePlans } from "../../state/billing/usePlans";
import AppText from "../common/AppText";
import Button from "../common/Button";
import HintStrip from "../common/messages/HintStrip";
import LegalLinks from "../common/LegalLinks";
import QueryStatus from "../common/messages/QueryStatus";
import StatusMessage from "../common/messages/StatusMessage";
import PlanPicker from "./PlanPicker";
import PremiumPitch from "./PremiumPitch";
import { usePurchase } from "./usePurchase";

/** The pitch and the plans scroll; the buttons stay in reach. */
export default function PlanOffer({ reason, onUnlocked }) {
  const { t } = useTranslation();
  const plans = usePlans();
  const currentId = useEntitlementStore(({ isPremium, verified }) => (isPremium ? verified.productId : null));
  const [chosenId, setChosenId] = useState(null);
  const planId = chosenId ?? currentId ?? "monthly";
  const isHeld = planId === currentId || currentId === "lifetime";
  const { buy, restore, isBusy, problem } = usePurchase(onUnlocked);

  const withoutPlans = plans.isError ? (
    <StatusMessage title={t("billing.unreachable")} actionTitle={t("common.retry")} onAction={() => plans.refetch()} />
  ) : (
    <QueryStatus query={plans} />
  );

  return (
    <View className="flex-1 sm:justify-center sm:px-12 sm:pb-16">
      <ScrollView className="sm:grow-0">
        <View className="gap-3 p-4 pt-1">
          <PremiumPitch reason={reason} />
          {plans.data ? (
            <PlanPicker plans={plans.data} value={planId} currentId={currentId} onChange={setChosenId} />
          ) : (
            withoutPlans
          )}
          <LegalLinks />
        </View>
      </ScrollView>
      <View className="gap-2 border-t border-divider px-4 py-3 sm:border-t-0">
        {currentId && !isHeld && <HintStrip tone="premium" icon="time-outline" text={t("billing.keepsTime")} />}
        {problem && <HintStrip tone="danger" icon="alert-circle" text={problem} />}
        <View className="flex-row flex-wrap gap-2">
          <Button title={t("billing.restore")} tone="neutral" className="grow" isDisabled={isBusy} onPress={restore} />
          <Button
            title={t("billing.continue")}
            tone="premium"
            className="grow-[4]"
            isBusy={isBusy}
            isDisabled={!plans.data || isHeld}
            onPress={() => buy(planId)}
          />
        </View>
        {!billing.isCharging && (
          <AppText variant="caption" className="text-center">
            {t("billing.noCharge")}
          </AppText>
        )}
      </View>
    </View>
  );
}
