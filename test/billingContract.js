// What any Billing must do. `openStore()` gives a fresh store account, as:
//   billing                the Billing of the first device
//   onNewDevice()          the Billing of another device that is signed in to the same account
//   setRenewing(isOn)      whether subscriptions renew
//   passTimeTo(ms)         moves the store's clock on
//   answerNext(behaviour)  has the next purchase end in "cancel" or "refuse"
import { PRODUCT_IDS } from "../src/utils/entitlement";

const endOf = ({ expiresAt }) => (expiresAt === null ? Infinity : Date.parse(expiresAt));

export function testBillingContract(openStore) {
  let store;
  let billing;
  beforeEach(async () => {
    store = await openStore();
    billing = store.billing;
  });

  test("a new account is offered the four plans, and holds none", async () => {
    const priced = (id) => ({ id, price: expect.any(Number), currency: expect.stringMatching(/^[A-Z]{3}$/) });
    expect(await billing.getProducts()).toEqual(PRODUCT_IDS.map(priced));
    expect(await billing.getEntitlement()).toEqual({ isPremium: false, productId: null, expiresAt: null });
    expect((await billing.restore()).isPremium).toBe(false);
  });

  test.each(PRODUCT_IDS)("a %s purchase holds, and is restored on a new device", async (productId) => {
    const bought = await billing.purchase(productId);
    expect(bought).toMatchObject({ isPremium: true, productId });
    expect(bought.expiresAt === null).toBe(productId === "lifetime");
    expect(await billing.getEntitlement()).toEqual(bought);
    expect(await (await store.onNewDevice()).restore()).toEqual(bought);
  });

  test("a cancelled purchase gives null, a refused one rejects, and neither grants anything", async () => {
    await store.answerNext("cancel");
    expect(await billing.purchase("monthly")).toBeNull();
    await store.answerNext("refuse");
    await expect(billing.purchase("monthly")).rejects.toThrow();
    expect((await billing.getEntitlement()).isPremium).toBe(false);
  });

  test("a subscription runs on for as long as it renews, and then to the end of what was paid for", async () => {
    await store.setRenewing(true);
    const bought = await billing.purchase("weekly");
    await store.passTimeTo(endOf(bought) + 1);
    const renewed = await billing.getEntitlement();
    expect(renewed).toMatchObject({ isPremium: true, productId: "weekly" });
    expect(endOf(renewed)).toBeGreaterThan(endOf(bought));

    await store.setRenewing(false);
    await store.passTimeTo(endOf(renewed) - 1000);
    expect((await billing.getEntitlement()).isPremium).toBe(true);
    await store.passTimeTo(endOf(renewed) + 1);
    expect((await billing.getEntitlement()).isPremium).toBe(false);
  });

  const changes = PRODUCT_IDS.flatMap((from) => PRODUCT_IDS.filter((to) => to !== from).map((to) => [from, to]));

  test.each(changes)("a change from %s to %s loses no time that was paid for", async (from, to) => {
    const first = await billing.purchase(from);
    await billing.purchase(to);
    const held = await billing.getEntitlement();
    expect(held.isPremium).toBe(true);
    expect(endOf(held)).toBeGreaterThanOrEqual(endOf(first));
    if (PRODUCT_IDS.indexOf(to) > PRODUCT_IDS.indexOf(from)) expect(held.productId).toBe(to);
  });
}
