import { array, string } from "valibot";
import { createStoredValue } from "../app/storedValue";

const RECENT_LIMIT = 30;

// Only ids are kept, newest first: titles and statuses always come fresh from the backend.
const shelf = createStoredValue("webcamShelf", { favoriteIds: array(string()), recentIds: array(string()) }, () => ({
  favoriteIds: [],
  recentIds: [],
}));

export const useWebcamShelfStore = shelf.useStore;
export const loadWebcamShelf = shelf.load;

const without = (ids, id) => ids.filter((other) => other !== id);

export function toggleFavoriteWebcam(id) {
  const { favoriteIds } = useWebcamShelfStore.getState();
  return shelf.update({ favoriteIds: favoriteIds.includes(id) ? without(favoriteIds, id) : [id, ...favoriteIds] });
}

export function rememberWatched(id) {
  const { recentIds } = useWebcamShelfStore.getState();
  return shelf.update({ recentIds: [id, ...without(recentIds, id)].slice(0, RECENT_LIMIT) });
}

/** Adds those of a backup's favorite `ids` that are not here yet, and resolves to them. */
export async function restoreFavoriteWebcams(ids) {
  const { favoriteIds } = useWebcamShelfStore.getState();
  const added = [...new Set(ids)].filter((id) => !favoriteIds.includes(id));
  const isWritten = await shelf.update({ favoriteIds: [...favoriteIds, ...added] });
  if (!isWritten) throw new Error("The favorite cameras were not written");
  return added;
}

/** Takes `ids` off the list of "favorites" or "recent" cameras. */
export function forgetWebcams(kind, ids) {
  const field = kind === "favorites" ? "favoriteIds" : "recentIds";
  return shelf.update({ [field]: useWebcamShelfStore.getState()[field].filter((id) => !ids.includes(id)) });
}
