import { lightFormat } from "date-fns/lightFormat";
import { integer, minValue, number, pipe, string } from "valibot";
import { useEntitlementStore } from "../billing/entitlementStore";
import { createStoredValue } from "../app/storedValue";

const FREE_VIEWS_PER_DAY = 3;

const today = () => lightFormat(new Date(), "yyyy-MM-dd");

const quota = createStoredValue(
  "quota",
  { date: string(), streetViewsOpened: pipe(number(), integer(), minValue(0)) },
  () => ({ date: today(), streetViewsOpened: 0 }),
);

export const loadQuota = quota.load;

const openedToday = ({ date, streetViewsOpened }) => (date === today() ? streetViewsOpened : 0);
const freeViewsLeft = (state) => Math.max(0, FREE_VIEWS_PER_DAY - openedToday(state));

export const useFreeViewsLeft = () => quota.useStore(freeViewsLeft);

export const canOpenView = () =>
  useEntitlementStore.getState().isPremium || freeViewsLeft(quota.useStore.getState()) > 0;

export function countView() {
  if (useEntitlementStore.getState().isPremium) return;
  quota.update({ date: today(), streetViewsOpened: openedToday(quota.useStore.getState()) + 1 });
}
