// The words after a place's name that say where it lies: "Innsbruck Tirol", "Copacabana, Rio de Janeiro, Brazil".
import { liesWithin } from "./gazetteer/gazetteer.js";

const AROUND_M = 30_000;
const TOWNS_OF_ONE_NAME = 5;

/** Gives `agreement(place)`: in how many ways `words` name what it lies in. With 0, some of them name nothing of it. */
export function readWhereabouts(words, { towns, gazetteer }) {
  const tests = new Map();

  // A country or state is exact, and an area's footprint is coarse, so a place that both hold is the likelier.
  function testFor(key) {
    const holds = towns.areaCalled(key);
    const areas = [
      ...gazetteer.named(key),
      ...gazetteer.coded(key, "region"),
      ...towns.called(key).slice(0, TOWNS_OF_ONE_NAME),
    ];
    return (place) => holds(place) + areas.some((area) => liesWithin(place, area, AROUND_M));
  }

  function agreement(place, from) {
    let best = 0;
    for (let to = from + 1; to <= words.length; to++) {
      const key = words.slice(from, to).join(" ");
      if (!tests.has(key)) tests.set(key, testFor(key));
      const own = tests.get(key)(place);
      if (own > 0) best = Math.max(best, own * (to === words.length ? 1 : agreement(place, to)));
    }
    return best;
  }

  return (place) => (words.length === 0 ? 1 : agreement(place, 0));
}
