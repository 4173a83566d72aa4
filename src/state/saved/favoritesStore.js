// Each change rejects if the write fails.
import { newCreationTime, newId } from "../../services/app/ids";
import { coordinateText } from "../../utils/geo/position/coordinateText";
import { FAVORITE_FIELDS, FAVORITE_FORMAT, isSamePlace, newPlaces } from "../../utils/saved/favorite";
import { pickFields, withChanges } from "../../utils/saved/format";
import { createRecordStore } from "./recordStore";

const store = createRecordStore("favorite", FAVORITE_FORMAT, "favorites");

/** `favorites` are in order of creation, oldest first. */
export const useFavoritesStore = store.useStore;
export const loadFavorites = store.load;

/** Resolves to `undo()`. */
export const removeFavorites = store.remove;

export const findFavorite = (favorites, place) => favorites.find((favorite) => isSamePlace(favorite, place));

/** Stores those `places` ({ lat, lng, name?, address?, placeId?, groupId? }) that are no favorites yet, and gives them. */
export function addFavorites(places) {
  const createdAt = newCreationTime();
  const toFavorite = (place, batchIndex) => ({
    ...pickFields(place, FAVORITE_FIELDS),
    name: place.name || place.address || coordinateText(place, "decimal"),
    id: newId(),
    createdAt,
    ...(places.length > 1 && { batchIndex }),
  });
  return store.put((favorites) => newPlaces(favorites, places.map(toFavorite)));
}

/** Gives these favorites another `name` or `groupId`. Undefined takes the group away. */
export function editFavorites(ids, changes) {
  const wanted = new Set(ids);
  return store.put((favorites) => favorites.filter(({ id }) => wanted.has(id)).map((own) => withChanges(own, changes)));
}

/** A place that is a favorite already, under another id, is not added again. */
export const restoreFavorites = (records, options) => store.restore(records, options, newPlaces);
