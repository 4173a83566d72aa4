// The store changes only after storage has, so it never shows a favorite that a restart would lose.
import { create } from "zustand";
import { newId } from "../../services/app/ids";
import { createCollection } from "../../services/storage/collection";
import { createQueue } from "../../services/storage/queue";
import { coordinateText } from "../../utils/geo/coordinateText";
import { FAVORITE_FIELDS, FAVORITE_FORMAT, isSamePlace } from "../../utils/saved/favorite";
import { pickFields } from "../../utils/saved/format";

const collection = createCollection("favorite", FAVORITE_FORMAT);
const inTurn = createQueue();

/** `favorites` are in order of creation, oldest first. */
export const useFavoritesStore = create(() => ({ favorites: [] }));

const current = () => useFavoritesStore.getState().favorites;
const show = (favorites) =>
  useFavoritesStore.setState({
    favorites: favorites.sort((a, b) => Date.parse(a.createdAt) - Date.parse(b.createdAt)),
  });

export const findFavorite = (favorites, place) => favorites.find((favorite) => isSamePlace(favorite, place));

async function put(records) {
  if (records.length === 0) return;
  await collection.write(records);
  show([...current(), ...records]);
}

export const loadFavorites = () => inTurn(async () => show((await collection.readAll()).records));

/** Resolves to the favorite for `place`, new or already there. Like the others, it rejects if the write fails. */
export const addFavorite = (place) =>
  inTurn(async () => {
    const existing = findFavorite(current(), place);
    if (existing) return existing;
    const name = place.name || place.address || coordinateText(place, "decimal");
    const favorite = FAVORITE_FORMAT.read({
      ...pickFields(place, FAVORITE_FIELDS),
      name,
      id: newId(),
      createdAt: new Date().toISOString(),
    });
    await put([favorite]);
    return favorite;
  });

export const removeFavorite = (id) =>
  inTurn(async () => {
    await collection.remove([id]);
    show(current().filter((favorite) => favorite.id !== id));
  });

/** Adds those of a backup's favorites that are not here yet, and resolves to them. */
export const restoreFavorites = (records) =>
  inTurn(async () => {
    const known = [...current()];
    for (const record of records) {
      if (!known.some((favorite) => favorite.id === record.id || isSamePlace(favorite, record))) known.push(record);
    }
    const added = known.slice(current().length);
    await put(added);
    return added;
  });
