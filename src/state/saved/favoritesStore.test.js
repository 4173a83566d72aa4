import { resetStores } from "zustand";
import { addFavorites, editFavorites, loadFavorites, restoreFavorites, useFavoritesStore } from "./favoritesStore";

const CAFE = { name: "Café", lat: 1, lng: 2, placeId: "n1" };
const addFavorite = async (place) => (await addFavorites([place]))[0];
const names = () => useFavoritesStore.getState().favorites.map(({ name }) => name);

beforeEach(resetStores);

test("a place is a favorite once, and its neighbour on the same spot is another", async () => {
  await Promise.all([addFavorite(CAFE), addFavorite(CAFE), addFavorite({ ...CAFE, name: "Shop", placeId: "n2" })]);
  await loadFavorites();
  expect(names().sort()).toEqual(["Café", "Shop"]);
});

test("a backup adds what is missing, and nothing the second time", async () => {
  const kept = await addFavorite(CAFE);
  const backup = [kept, { ...kept, id: "copy" }, { ...kept, id: "other", name: "Farm", lat: 5, placeId: null }];
  expect(await restoreFavorites(backup)).toMatchObject([{ name: "Farm" }]);
  expect(await restoreFavorites(backup)).toEqual([]);
  expect(names()).toEqual(["Café", "Farm"]);
});

test.each([
  ["both", ["Old well", "Well"]],
  ["backup", ["Well"]],
])("a favorite renamed since the backup is not passed over when keeping %s", async (keep, expected) => {
  const backedUp = await addFavorite({ name: "Well", lat: 1, lng: 2 });
  await editFavorites([backedUp.id], { name: "Old well" });
  await restoreFavorites([backedUp], { keep });
  expect(await restoreFavorites([backedUp], { keep })).toEqual([]);
  expect(names().sort()).toEqual(expected);
});
