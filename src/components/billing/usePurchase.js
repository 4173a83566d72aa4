import { useState } from "react";
import { haptics } from "../../services/device/haptics";
import { purchasePlan, restorePurchases } from "../../state/billing/entitlementStore";
import { BillingTimeout } from "../../state/billing/inTime";
import { useTranslation } from "../../state/app/languageStore";
import { postNotice } from "../../state/app/noticeStore";
import { useSingleAction } from "../../state/app/useSingleAction";

/** `buy(productId)` and `restore()`, one at a time. `problem` says why the last one left the user free. */
export function usePurchase(onUnlocked) {
  const { t } = useTranslation();
  const [problem, setProblem] = useState(null);

  const [run, isBusy] = useSingleAction(async (request, { ifFree, ifFailed, ifLate = ifFailed }) => {
    setProblem(null);
    try {
      if (!(await request())) return setProblem(ifFree);
    } catch (error) {
      return setProblem(error instanceof BillingTimeout ? ifLate : ifFailed);
    }
    haptics.success();
    postNotice(t("billing.unlocked"));
    onUnlocked?.();
  });

  return {
    isBusy,
    problem,
    // Whoever cancels knows why nothing happened.
    buy: (productId) =>
      run(() => purchasePlan(productId), { ifFree: null, ifFailed: t("billing.refused"), ifLate: t("billing.late") }),
    restore: () => run(restorePurchases, { ifFree: t("billing.nothingToRestore"), ifFailed: t("billing.unreachable") }),
  };
}
