// The one place where a file's own x and y become points on WGS84. A feature's `system` is what its file declares: the
// text of a .prj or of a `crs` member, "EPSG:n" for an SRID, UNNAMED_GRID for eastings and northings, or undefined.
import { wrapLng } from "../../../geo/viewport.js";
import { FileRefusal } from "../../refusal.js";
import { typicalSample } from "./gridSample.js";

export const UNNAMED_GRID = "unnamed grid";

const WGS84 = /^[\w:./]*\b(CRS84|4326)$/i;
// No real file has more, and each costs a search of the EPSG table.
const MAX_SYSTEMS = 200;

/** Longitudes from 180 to 360 are brought into range. */
function placeDegrees(positions) {
  const points = [];
  for (let index = 0; index < positions.length; index++) {
    const lng = positions[index][0];
    const lat = positions[index][1];
    if (lat > 90 || lat < -90) return { reason: Math.abs(lat) <= 180 && Math.abs(lng) <= 90 ? "swapped" : "projected" };
    if (lng > 360 || lng < -360) return { reason: "projected" };
    points.push({ lat, lng: lng > 180 || lng < -180 ? wrapLng(lng) : lng });
  }
  return { points };
}

const IN_DEGREES = { createPlace: () => placeDegrees };
const NOWHERE = { createPlace: () => () => ({ reason: "unreadable" }) };

/** A placer, or `{ problem, name }`. */
async function placerIn({ definition, isSwapped }, sample) {
  const { findSystem, placerOf, textOfSystem } = await import("../../grids/grids.js");
  const { name, system } = findSystem(definition);
  if (!system) return { problem: "projectedSystem", name };
  const placer = placerOf(system, sample, isSwapped);
  const grid = { name: system.name, definition: textOfSystem(system) };
  return placer.isWgs84 ? IN_DEGREES : { ...placer, name: system.name, grid };
}

/** What a file declares comes first. The `chosen` grid stands in where that is missing, unknown or plainly wrong. */
async function placerFor(declared, sample, chosen) {
  const mayBeWgs84 = declared === undefined || WGS84.test(declared);
  if (!sample) return mayBeWgs84 ? IN_DEGREES : NOWHERE;
  const isNamed = !mayBeWgs84 && declared !== UNNAMED_GRID;
  const own = isNamed ? await placerIn({ definition: declared }, sample) : { problem: "projected" };
  if (!own.problem) return own;
  const isInDegrees = mayBeWgs84 && sample.isInRange;
  if (isInDegrees && (declared || !chosen)) return IN_DEGREES;
  const placer = chosen ? await placerIn(chosen, sample) : own;
  if (isInDegrees && placer.problem === "outsideGrid") return IN_DEGREES;
  if (placer.problem) throw new FileRefusal(placer.problem, { system: placer.name, sample });
  return { ...placer, sample };
}

/**
 * Resolves to a Map from each `system` of the features to `{ createPlace, grid?, sample? }`. `createPlace()` gives one
 * feature's function from [x, y] numbers to `{ points }`, or to `{ reason }` where they are no place on Earth. `sample`
 * is there where the `chosen` grid, a `{ definition, isSwapped? }`, was needed. Refuses a system that it cannot place.
 */
export async function findPlacers(features, chosen, pacer) {
  const bySystem = new Map();
  for (const feature of features) {
    if (!bySystem.has(feature.system)) bySystem.set(feature.system, []);
    bySystem.get(feature.system).push(feature);
  }
  if (bySystem.size > MAX_SYSTEMS) throw new FileRefusal("damaged");
  const placers = new Map();
  for (const [system, members] of bySystem) {
    placers.set(system, await placerFor(system, typicalSample(members), chosen));
    if (pacer.isDue()) await pacer.pause(0);
  }
  return placers;
}
