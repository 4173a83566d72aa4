import { nullable, picklist, string } from "valibot";
import { create } from "zustand";
import { ORDERS } from "../../utils/measurements/listing";
import { createStoredValue } from "../app/storedValue";
import { setHidden, useGroup } from "./groupsStore";

const choices = createStoredValue(
  "savedChoices",
  { order: picklist(ORDERS), workingGroupId: nullable(string()) },
  () => ({
    order: "newest",
    workingGroupId: null,
  }),
);

/** Saved's `order`, and the group that new shapes join. Both outlast a restart. */
export const useSavedChoices = choices.useStore;
export const loadSavedChoices = choices.load;

/** The group that new shapes and points join, if there is one and it shows on the map. */
export function useWorkingGroup() {
  const group = useGroup(useSavedChoices((state) => state.workingGroupId));
  return group?.isHidden ? undefined : group;
}

/** Has new shapes and points join `group`, or none. */
export async function workInGroup(group) {
  const workingGroupId = group?.id ?? null;
  if (workingGroupId !== useSavedChoices.getState().workingGroupId) await choices.update({ workingGroupId });
  if (group?.isHidden) await setHidden(group, false);
}

/**
 * What the Saved screen shows: the `list` (null until one is chosen), the `query`, and the open group. `revealedAt` is
 * set while the newest come first whatever the chosen order.
 */
export const useSavedViewStore = create(() => ({ list: null, query: "", groupId: null, revealedAt: null }));

export const setSavedView = (changes) => useSavedViewStore.setState(changes);

export function chooseOrder(order) {
  setSavedView({ revealedAt: null });
  return choices.update({ order });
}

/** Puts what was just stored at the top of Saved, with nothing hiding it. */
export const revealNewest = ({ list = "measurements", groupId = null } = {}) =>
  setSavedView({ list, groupId, query: "", revealedAt: Date.now() });
