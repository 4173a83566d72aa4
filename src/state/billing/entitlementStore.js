import { AppState } from "react-native";
import * as v from "valibot";
import { create } from "zustand";
import { billing } from "../../services/billing";
import { readRecord, writeRecord } from "../../services/storage/records";
import { NO_ENTITLEMENT, premiumTimeLeft, PRODUCT_IDS } from "../../utils/entitlement";
import { updateSettings, useSettingsStore } from "../app/settingsStore";
import { inTime } from "./inTime";

const KEY = "entitlement";
// The store's own sheet may be waiting for a password.
const PURCHASE_LIMIT_MS = 60_000;
const EntitlementSchema = v.object({
  isPremium: v.boolean(),
  productId: v.nullable(v.picklist(PRODUCT_IDS)),
  expiresAt: v.nullable(v.string()),
  lastVerifiedAt: v.string(),
});

/** `verified` is Billing's last answer, and `isPremium` is whether that answer still grants premium now. */
export const useEntitlementStore = create(() => ({ isPremium: false, verified: NO_ENTITLEMENT }));

export const useIsPremium = () => useEntitlementStore((state) => state.isPremium);

let expiryTimer;
let appStateWatch;

function apply(verified) {
  const timeLeft = premiumTimeLeft(verified, Date.now());
  useEntitlementStore.setState({ verified, isPremium: timeLeft > 0 });
  clearTimeout(expiryTimer);
  if (timeLeft === 0) return;
  expiryTimer = setTimeout(verify, timeLeft);
  // Under Node, a timer that is days away would keep the process alive.
  expiryTimer.unref?.();
}

async function accept(answer) {
  const hadPlan = useEntitlementStore.getState().verified.productId !== null;
  const verified = { ...answer, lastVerifiedAt: new Date().toISOString() };
  apply(verified);
  // A cache that cannot be written costs only a check at the next launch.
  if (hadPlan || answer.productId !== null) await writeRecord(KEY, verified).catch(() => {});
}

/** Applies the clock to the cached answer, then asks Billing. While Billing is out of reach, the cache stands. */
async function verify() {
  const { verified } = useEntitlementStore.getState();
  apply(verified);
  const answer = await inTime(billing.getEntitlement()).catch(() => null);
  // A purchase made meanwhile is newer than this answer.
  if (useEntitlementStore.getState().verified !== verified) return;
  if (answer) await accept(answer);
  if (!useEntitlementStore.getState().isPremium && useSettingsStore.getState().mapType !== "standard") {
    await updateSettings({ mapType: "standard" });
  }
}

/** Resolves once the cache is read; Billing's answer follows in its own time. */
export async function loadEntitlement() {
  const cached = v.safeParse(EntitlementSchema, await readRecord(KEY).catch(() => null));
  useEntitlementStore.setState({ verified: cached.success ? cached.output : NO_ENTITLEMENT });
  verify();
  // Timers stand still while a phone sleeps.
  appStateWatch?.remove();
  appStateWatch = AppState.addEventListener("change", (state) => state === "active" && verify());
}

async function purchase(productId) {
  const answer = await billing.purchase(productId);
  if (answer) await accept(answer);
  return Boolean(answer?.isPremium);
}

/**
 * Resolves to whether the purchase was made (false if cancelled), and rejects if the store refuses or does not answer.
 * An answer that comes after that still counts.
 */
export const purchasePlan = (productId) => inTime(purchase(productId), PURCHASE_LIMIT_MS);

/** Resolves to whether a purchase that still holds was found. */
export async function restorePurchases() {
  await accept(await inTime(billing.restore()));
  return useEntitlementStore.getState().isPremium;
}
