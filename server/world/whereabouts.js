// The words after a place's name that say where it lies: "Innsbruck Tirol", "Copacabana, Rio de Janeiro, Brazil".
import { liesWithin } from "./gazetteer/gazetteer.js";

const AROUND_M = 30_000;
const TOWNS_OF_ONE_NAME = 5;

// "Tirol, Innsbruck" is the town, though the middle of Tyrol is near it.
const fitsIn = (place, area) => (place.radiusM ?? 0) <= (area.radiusM ?? 0) + AROUND_M;

/** Gives `agreement(place, words)`: in how many ways `words` name what it lies in. With 0, some of them name nothing of it. */
export function readWhereabouts({ towns, gazetteer }) {
  const tests = new Map();

  // A country or state is exact, and an area's footprint is coarse, so a place that both hold is the likelier.
  function testFor(key) {
    const holds = towns.areaCalled(key);
    const areas = [
      ...gazetteer.named(key),
      ...gazetteer.coded(key, "region"),
      ...towns.called(key).slice(0, TOWNS_OF_ONE_NAME),
    ];
    return (place) => holds(place) + areas.some((area) => fitsIn(place, area) && liesWithin(place, area, AROUND_M));
  }

  function agreement(place, words) {
    if (words.length === 0) return 1;
    let best = 0;
    for (let to = 1; to <= words.length; to++) {
      const key = words.slice(0, to).join(" ");
      if (!tests.has(key)) tests.set(key, testFor(key));
      const own = tests.get(key)(place);
      if (own > 0) best = Math.max(best, own * agreement(place, words.slice(to)));
    }
    return best;
  }

  return agreement;
}
