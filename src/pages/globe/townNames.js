import readTownRows from "../../../generated/globe/near/towns.txt";
import { vectorOf } from "../../utils/geo/sphere.js";
import { layOutTowns, TOWNS } from "../../utils/globe/townLayout.js";
import { onDemand } from "./onDemand.js";

const STYLE = `position: absolute; left: 0; top: 0; pointer-events: none; white-space: nowrap; will-change: transform;
  font: 600 12px/16px system-ui, sans-serif; color: #fff; text-shadow: 0 0 2px #000, 0 1px 3px #000c`;
const MINOR = "font-weight: 500; font-size: 11px";
const STYLE_BY_KIND = {
  village: MINOR,
  peak: `${MINOR}; font-style: italic; color: #f3e9d2`,
  lake: `${MINOR}; font-style: italic; color: #c4e2ff`,
};
// The chart marks its towns and summits, so their names stand below them.
const DROP = 12;
const FADE_IN = [{ opacity: [0, 1] }, 200];

function readTown(row) {
  const [name, lat, lng, fromRadius] = row.split("\t");
  return { name, fromRadius: Number(fromRadius), ...vectorOf({ lat: Number(lat), lng: Number(lng) }) };
}

/** Names of towns, so that a close view has bearings. They are the page's own text, which stays sharp. */
export function createTownNames(stage) {
  const allTowns = onDemand(stage, async () => (await readTownRows()).split("\n").map(readTown));
  let towns = null;
  let close = { places: null };
  let shown = new Map();

  function createLabel({ name, kind }) {
    const style = `${STYLE}; ${STYLE_BY_KIND[kind] ?? ""}`;
    const label = Object.assign(document.createElement("span"), { textContent: name, style });
    document.body.appendChild(label).animate(...FADE_IN);
    return label;
  }

  // The chart's names come first, since their positions are the more exact. The page's own carry on beyond its edge.
  function withCharted(places) {
    if (close.places !== places || close.towns !== towns) {
      const names = new Set(places.map(({ name }) => name));
      const charted = places.map((place) => ({ ...place, fromRadius: 0, drop: place.kind === "lake" ? 0 : DROP }));
      close = { places, towns, all: [...charted, ...(towns ?? []).filter(({ name }) => !names.has(name))] };
    }
    return close.all;
  }

  return {
    /** `places` are those of the chart, the best known first, while it shows. */
    update(projection, markers, places) {
      if (projection.radius >= TOWNS.fromRadius) towns ??= allTowns();
      const next = new Map();
      const candidates = places ? withCharted(places) : (towns ?? []);
      for (const { town, x, y } of layOutTowns(candidates, markers, projection)) {
        if (next.has(town.name)) continue;
        const label = shown.get(town.name) ?? createLabel(town);
        label.style.transform = `translate(${x}px, ${y}px) translate(-50%, -50%)`;
        next.set(town.name, label);
      }
      for (const [name, label] of shown) if (!next.has(name)) label.remove();
      shown = next;
    },
  };
}
