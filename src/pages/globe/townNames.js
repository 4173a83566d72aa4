import readTownRows from "../../../generated/globe/near/towns.txt";
import { vectorOf } from "../../utils/geo/sphere.js";
import { layOutTowns, TOWNS } from "../../utils/globe/townLayout.js";
import { onDemand } from "./onDemand.js";

const STYLE = `position: absolute; left: 0; top: 0; pointer-events: none; white-space: nowrap; will-change: transform;
  font: 600 12px/16px system-ui, sans-serif; color: #fff; text-shadow: 0 0 2px #000, 0 1px 3px #000c`;
const FADE_IN = [{ opacity: [0, 1] }, 200];

function readTown(row) {
  const [name, lat, lng, fromRadius] = row.split("\t");
  return { name, fromRadius: Number(fromRadius), ...vectorOf({ lat: Number(lat), lng: Number(lng) }) };
}

/** Names of towns, so that a close view has bearings. They are the page's own text, which stays sharp. */
export function createTownNames(stage) {
  const allTowns = onDemand(stage, async () => (await readTownRows()).split("\n").map(readTown));
  let towns = null;
  let villages = [];
  let close = null;
  let shown = new Map();

  function createLabel({ name }) {
    const label = Object.assign(document.createElement("span"), { textContent: name, style: STYLE });
    document.body.appendChild(label).animate(...FADE_IN);
    return label;
  }

  // The backend's names come first, since their positions are the more exact.
  function closeTowns() {
    const names = new Set(villages.map(({ name }) => name));
    return [...villages, ...towns.filter(({ name }) => !names.has(name))];
  }

  return {
    /** `places` are the `{ name, lat, lng }` of a close view, the best known first. */
    setVillages(places) {
      villages = places.map((place) => ({ name: place.name, fromRadius: 0, ...vectorOf(place) }));
      close = null;
    },
    update(projection, markers) {
      if (projection.radius >= TOWNS.fromRadius) towns ??= allTowns();
      const next = new Map();
      const candidates = towns && projection.radius > TOWNS.toRadius ? (close ??= closeTowns()) : (towns ?? []);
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
