// What stands at a point in one region: its house, street and town.
import { LRUCache } from "lru-cache";
import { metersBetween } from "../../src/utils/geo/geodesic.js";
import { clamp } from "../../src/utils/math.js";
import { metersToLine } from "../regions/geometry.js";
import { unpackLines } from "../regions/packedLines.js";
import { boxesAround, byDistance, IN_BOX } from "../world/nearest.js";

const HOUSE_REACH_M = 25;
// Among outlines that all hold the point, the one whose middle is nearest wins.
const CENTER_WEIGHT = 0.1;
const FIRST_STREET_REACH_M = 40;
const CELLS_PER_DEGREE = 100;
const CELL_REACH_M = 800;

export const ADDRESS_SCHEMA = `
  CREATE VIRTUAL TABLE houses USING rtree(id, west, east, south, north, +address, +lat, +lng);
  CREATE VIRTUAL TABLE streets USING rtree(id, west, east, south, north, +name, +line);
  CREATE VIRTUAL TABLE towns USING rtree(id, west, east, south, north, +name, +countryCode, +reachM, +lat, +lng);`;

export function openAddresses(db) {
  const [houses, streets, towns] = ["houses", "streets", "towns"].map((table) => {
    const select = db.prepare(`SELECT * FROM ${table} WHERE ${IN_BOX}`);
    return (point, radiusM) => boxesAround(point, radiusM).flatMap((box) => select.all(box));
  });
  // An import asks for the town of every address, and neighbours choose among the same towns.
  const townsByCell = new LRUCache({
    max: 2000,
    memoMethod: (_key, _stale, { context }) => towns(context, CELL_REACH_M),
  });

  function townsReaching({ lat, lng }) {
    const [y, x] = [lat, lng].map((degrees) => Math.round(degrees * CELLS_PER_DEGREE));
    return townsByCell
      .memo(`${x} ${y}`, { context: { lat: y / CELLS_PER_DEGREE, lng: x / CELLS_PER_DEGREE } })
      .filter(({ west, east, south, north }) => lng >= west && lng <= east && lat >= south && lat <= north);
  }

  return {
    /** `{ address, distanceM }` of the numbered house that the point is in or next to. */
    houseAt(point) {
      const measured = houses(point, HOUSE_REACH_M).map(({ address, west, east, south, north, lat, lng }) => {
        const toWall = metersToLine(point, [[clamp(point.lng, west, east), clamp(point.lat, south, north)]]);
        return { address, distanceM: toWall + CENTER_WEIGHT * metersToLine(point, [[lng, lat]]) };
      });
      return measured.filter((house) => house.distanceM <= HOUSE_REACH_M).sort(byDistance)[0];
    },

    /** `{ name, distanceM }` of the nearest named street. */
    streetNear(point, maxM) {
      for (let reachM = FIRST_STREET_REACH_M; ; reachM = Math.min(maxM, reachM * 3)) {
        const [nearest] = streets(point, reachM)
          .map(({ name, line }) => ({ name, distanceM: metersToLine(point, unpackLines(line)[0]) }))
          .sort(byDistance);
        if (nearest?.distanceM <= reachM) return nearest;
        if (reachM >= maxM) return undefined;
      }
    },

    /** The name of the town that a point is deepest in. A city reaches further than a hamlet. */
    townAt: (point, countryCode) =>
      townsReaching(point)
        .filter((town) => town.countryCode === countryCode)
        .map((town) => ({ name: town.name, depth: metersBetween(point, town) / town.reachM }))
        .sort((a, b) => a.depth - b.depth)[0]?.name,
  };
}
