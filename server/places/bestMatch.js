// Which of a search's places is most likely meant: "Paris" is the city, "Zara" the shop round the corner.
import { plainWords } from "../world/words.js";

// In inhabitants, as a town's own weight is.
const WEIGHTS = { town: 2000, other: 1000 };
const PARTIAL_SHARE = 0.05;
// Within a walk, distance hardly matters.
const NEAR_M = 2000;

/** `places` have their `key` and `distanceM`, and those of the world a `weight` and perhaps `isNamed`. */
export function bestMatch(places, text) {
  const typed = plainWords(text);
  const scoreOf = ({ kind, key, isNamed, weight = 0, distanceM }) =>
    (Math.max(weight, WEIGHTS[kind] ?? WEIGHTS.other) * (isNamed || key === typed ? 1 : PARTIAL_SHARE)) /
    (distanceM + NEAR_M);
  return places.reduce((best, place) => (scoreOf(place) > scoreOf(best) ? place : best), places[0]);
}
