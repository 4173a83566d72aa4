import { create } from "zustand";
import { DEFAULT_FILTERS, filterQuery } from "../../utils/webcams/queries";

/**
 * `view` is "globe" or "list". `section` is the open list: null for the countries, or `{ kind }` with a kind of
 * "nearest", "favorites", "recent", "own", "sunset", "sunrise" or "country" (which also has `countryCode`). `pick` is the tapped marker.
 */
export const useWebcamBrowserStore = create(() => ({
  view: "globe",
  hasGlobe: true,
  filters: DEFAULT_FILTERS,
  section: null,
  text: "",
  focus: null,
  pick: null,
}));

const set = useWebcamBrowserStore.setState;

export const useFilterQuery = () => filterQuery(useWebcamBrowserStore((state) => state.filters));

const useChosenCountry = () => useWebcamBrowserStore((state) => state.section?.countryCode);

/** The globe shows the cameras that the open country's list does. */
export function useGlobeQuery() {
  const country = useChosenCountry();
  const text = useWebcamBrowserStore((state) => (country ? state.text.trim() : ""));
  return { ...useFilterQuery(), country, text };
}

export const showView = (view) => set({ view });
export const giveUpGlobe = () => set({ hasGlobe: false, view: "list" });
export const pickMarker = (pick) => set({ pick });
export const searchWebcams = (text) => set({ text });

export const openSection = (kind) => set({ view: "list", section: { kind }, text: "", focus: null });
export const closeSection = () => set({ section: null, text: "", focus: null });

export const chooseCountry = ({ countryCode, lat, lng }) =>
  set({ section: { kind: "country", countryCode }, text: "", focus: { lat, lng }, pick: null });

export const focusOnPlace = ({ lat, lng, radiusM }) => set({ focus: { lat, lng, radiusM, isSpot: true }, pick: null });

/** A new `focus` object makes the globe fly there again, wherever it was turned meanwhile. */
export const showFocusOnGlobe = () => set(({ focus }) => ({ view: "globe", focus: { ...focus } }));

export const changeFilters = (changes) => set(({ filters }) => ({ filters: { ...filters, ...changes }, pick: null }));

export const clearFilters = () =>
  changeFilters({ ...DEFAULT_FILTERS, hasRoads: useWebcamBrowserStore.getState().filters.hasRoads });

export function toggleCategory(category) {
  const { categories } = useWebcamBrowserStore.getState().filters;
  const others = categories.filter((name) => name !== category);
  changeFilters({ categories: others.length < categories.length ? others : [...others, category] });
}
