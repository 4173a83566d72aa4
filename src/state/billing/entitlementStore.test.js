import AsyncStorage from "@react-native-async-storage/async-storage";
import { AppState } from "react-native";
import { resetStores } from "zustand";
import { storeRecords } from "../../../test/storeRecords";
import { billing } from "../../services/billing";
import { readRecord } from "../../services/storage/records";
import { NO_ENTITLEMENT } from "../../utils/entitlement";
import { loadEntitlement, purchasePlan, restorePurchases, useEntitlementStore } from "./entitlementStore";
import { loadSettings, updateSettings, useSettingsStore } from "../app/settingsStore";

const DAY_MS = 86_400_000;
const isPremium = () => useEntitlementStore.getState().isPremium;
const mapType = () => useSettingsStore.getState().mapType;
const makeBilling = async (behaviour) => storeRecords({ billing: { ...(await readRecord("billing")), behaviour } });

async function restart({ daysLater = 0 } = {}) {
  const now = Date.now() + daysLater * DAY_MS;
  jest.clearAllTimers();
  jest.setSystemTime(now);
  resetStores();
  await loadSettings();
  await loadEntitlement();
  await jest.advanceTimersByTimeAsync(0);
}

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date("2026-06-10T12:00:00Z") });
  await restart();
});

afterEach(() => jest.useRealTimers());

test("a fresh install is free, and stores nothing", async () => {
  expect(isPremium()).toBe(false);
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

test.each([
  ["weekly", "2026-06-17T12:00:00.000Z"],
  ["monthly", "2026-07-10T12:00:00.000Z"],
  ["yearly", "2027-06-10T12:00:00.000Z"],
  ["lifetime", null],
])("a %s purchase outlasts a restart", async (productId, expiresAt) => {
  expect(await purchasePlan(productId)).toBe(true);
  await restart({ daysLater: 1 });
  expect(isPremium()).toBe(true);
  const lastVerifiedAt = "2026-06-11T12:00:00.000Z";
  expect(await readRecord("entitlement")).toEqual({ isPremium: true, productId, expiresAt, lastVerifiedAt });
});

test("a subscription ends while the app stays open, and the map type reverts", async () => {
  await purchasePlan("monthly");
  await updateSettings({ mapType: "hybrid" });
  await jest.advanceTimersByTimeAsync(30 * DAY_MS - 1);
  expect([isPremium(), mapType()]).toEqual([true, "hybrid"]);
  await jest.advanceTimersByTimeAsync(1);
  expect([isPremium(), mapType()]).toEqual([false, "standard"]);
});

test("a subscription that ended while the phone slept is noticed on waking", async () => {
  await purchasePlan("weekly");
  jest.setSystemTime(Date.now() + 8 * DAY_MS);
  const [, onChange] = AppState.addEventListener.mock.calls.at(-1);
  await onChange("active");
  expect(isPremium()).toBe(false);
});

test.each(["unreachable", "hang"])("with Billing set to %s, the cache stands for 7 days", async (behaviour) => {
  await purchasePlan("lifetime");
  await makeBilling(behaviour);
  await restart({ daysLater: 6.9 });
  expect(isPremium()).toBe(true);
  await jest.advanceTimersByTimeAsync(0.11 * DAY_MS);
  expect(isPremium()).toBe(false);
  await restart();
  expect(isPremium()).toBe(false);
  await makeBilling(undefined);
  await restart();
  expect(isPremium()).toBe(true);
});

test("the cache does not outlast the subscription", async () => {
  await purchasePlan("weekly");
  await restart({ daysLater: 6 });
  await makeBilling("unreachable");
  await restart({ daysLater: 2 });
  expect(isPremium()).toBe(false);
});

test("a paying user who was away for weeks keeps their map type", async () => {
  await purchasePlan("yearly");
  await updateSettings({ mapType: "satellite" });
  await restart({ daysLater: 40 });
  expect([isPremium(), mapType()]).toEqual([true, "satellite"]);
});

test("Billing's answer overrules the cache, as after a refund", async () => {
  await purchasePlan("lifetime");
  await AsyncStorage.removeItem("billing");
  await restart();
  expect(isPremium()).toBe(false);
  expect(await restorePurchases()).toBe(false);
});

test("a slow answer from before a purchase does not undo it", async () => {
  let answer;
  jest.spyOn(billing, "getEntitlement").mockReturnValueOnce(new Promise((resolve) => (answer = resolve)));
  await restart();
  await purchasePlan("weekly");
  answer(NO_ENTITLEMENT);
  await jest.advanceTimersByTimeAsync(0);
  expect(isPremium()).toBe(true);
});

test("a renewal keeps premium and the map type while the app stays open", async () => {
  await makeBilling("renew");
  await purchasePlan("weekly");
  await updateSettings({ mapType: "hybrid" });
  await jest.advanceTimersByTimeAsync(15 * DAY_MS);
  expect([isPremium(), mapType()]).toEqual([true, "hybrid"]);
});

test("a Billing that hangs times out, and a purchase that is answered late still counts", async () => {
  await makeBilling("hang");
  let answer;
  jest.spyOn(billing, "purchase").mockReturnValueOnce(new Promise((resolve) => (answer = resolve)));
  const outcomes = Promise.allSettled([restorePurchases(), purchasePlan("lifetime")]);
  await jest.advanceTimersByTimeAsync(60_000);
  expect((await outcomes).map(({ reason }) => reason.message)).toEqual(Array(2).fill("The store has not answered"));
  answer({ isPremium: true, productId: "lifetime", expiresAt: null });
  await jest.advanceTimersByTimeAsync(0);
  expect(isPremium()).toBe(true);
});
