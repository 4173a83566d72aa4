// Each change rejects if a write fails. Groups need no premium.
import { useMemo } from "react";
import { newCreationTime, newId } from "../../services/app/ids";
import { groupKeyOf } from "../../utils/measurements/classes";
import { sortMeasurements } from "../../utils/measurements/listing";
import { createNamer, fitName } from "../../utils/measurements/names";
import { withChanges } from "../../utils/saved/format";
import { GROUP_FORMAT, membershipOf } from "../../utils/saved/group";
import { translate, useTranslation } from "../app/languageStore";
import { postNotice } from "../app/noticeStore";
import { removeFavorites, useFavoritesStore } from "./favoritesStore";
import { editDetails, removeMeasurements, useMeasurementsStore } from "./measurementsStore";
import { createRecordStore } from "./recordStore";

const store = createRecordStore("group", GROUP_FORMAT, "groups");

/** `groups` are in order of creation, oldest first. */
export const useGroupsStore = store.useStore;
export const loadGroups = store.load;

/** The group with this id, or undefined. */
export const useGroup = (groupId) => useGroupsStore((state) => state.groups.find(({ id }) => id === groupId));

/** The groups by name. */
export function useSortedGroups() {
  const { language } = useTranslation();
  const groups = useGroupsStore((state) => state.groups);
  return useMemo(() => sortMeasurements(groups, "name", language), [groups, language]);
}

const namerFor = (groups) => createNamer(groups.map(({ name }) => name));
const idsOf = (records) => records.map(({ id }) => id);

function membersOf(id) {
  const isMember = ({ groupId }) => groupId === id;
  return {
    measurements: useMeasurementsStore.getState().measurements.filter(isMember),
    favorites: useFavoritesStore.getState().favorites.filter(isMember),
  };
}

/** Resolves to a group for each of `drafts` ({ name, color? }): the one that has that name, or else a new one. */
export async function ensureGroups(drafts) {
  const keyOf = ({ name }) => groupKeyOf(name);
  const createdAt = newCreationTime();
  await store.put((groups) => {
    const taken = new Set(groups.map(keyOf));
    return drafts
      .filter((draft) => !taken.has(keyOf(draft)) && taken.add(keyOf(draft)))
      .map(({ name, color }, batchIndex) =>
        withChanges({ id: newId(), name: fitName(name), createdAt, batchIndex }, { color }),
      );
  });
  const byKey = new Map(store.list().map((group) => [keyOf(group), group]));
  return drafts.map((draft) => byKey.get(keyOf(draft)));
}

/** The group that a form holds, made first if it is only a `{ name }`. No group stays none. */
export const storedGroup = async (chosen) => (!chosen || chosen.id ? chosen : (await ensureGroups([chosen]))[0]);

/** Changes a group's `name`, `color` or `isHidden`. A new colour, or the want of one, goes to all its shapes. */
export async function editGroup(id, changes) {
  const before = store.list().find((group) => group.id === id);
  if ("color" in changes && changes.color !== before.color) {
    await editDetails(idsOf(membersOf(id).measurements), { color: changes.color });
  }
  await store.put((groups) => {
    const claim = namerFor(groups.filter((group) => group.id !== id));
    const revise = (own) => withChanges(own, { ...changes, name: claim(fitName(changes.name ?? own.name)) });
    return groups.filter((group) => group.id === id).map(revise);
  });
}

/** Keeps a group off the map, or shows it again. A failed write only posts a notice. */
export const setHidden = ({ id }, isHidden) =>
  editGroup(id, { isHidden }).catch(() => postNotice(translate("common.writeFailed")));

/** Puts `measurements` in `group`, or in none. */
export const moveToGroup = (measurements, group) => editDetails(idsOf(measurements), membershipOf(group));

/** Deletes a group, with what it holds or without. Resolves to `undo()`. */
export async function removeGroup(id, { withMembers }) {
  const { measurements, favorites } = membersOf(id);
  const undos = withMembers
    ? [await removeMeasurements(idsOf(measurements)), await removeFavorites(idsOf(favorites))]
    : [];
  // What stays keeps the group's id, and so is back in it after an undo or a restore.
  undos.push(await store.remove([id]));
  return () => Promise.all(undos.map((undo) => undo()));
}

/** A backup's group whose name is taken gets a number. */
export const restoreGroups = (records, options) =>
  store.restore(records, options, (groups, missing) => {
    const claim = namerFor(groups);
    return missing.map((own) => ({ ...own, name: claim(own.name) }));
  });
