import { resetStores } from "zustand";
import { addFavorites, loadFavorites, restoreFavorites, useFavoritesStore } from "./favoritesStore";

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
