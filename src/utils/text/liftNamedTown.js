import { foldText } from "./foldText.js";

// Below this, a far town that happens to be called "Bar" or "Post" is less likely meant than what is nearby.
const WELL_KNOWN_POPULATION = 50_000;

/** `places` with the best-known town called `text` moved first, so that "Paris" leads with the city, not a café. */
export function liftNamedTown(places, text = "") {
  const name = foldText(text);
  const [town] = places
    .filter((place) => place.population >= WELL_KNOWN_POPULATION && foldText(place.name) === name)
    .sort((a, b) => b.population - a.population);
  return town ? [town, ...places.filter((place) => place !== town)] : places;
}
