import COUNTRY_BOXES from "../geo/countryBoxes.json";
import { COMPOUND_UNITS, LOCAL_UNITS } from "./localUnits.js";
import { describeUnit } from "./units.js";

// A country's box leaves out its fringes, so the nearest one counts, with any that is about as near.
const SLACK_DEG = 1;
const FARTHEST_DEG = 12;

const degreesOutside = ({ lat, lng }, [south, west, north, east]) =>
  Math.hypot(Math.max(south - lat, lat - north, 0), Math.max(west - lng, lng - east, 0));

/** The local units of a `dimension` that people use around `point`, with their readings in two units. */
export function suggestUnits(point, dimension) {
  const nearest = Math.min(FARTHEST_DEG, ...Object.values(COUNTRY_BOXES).map((box) => degreesOutside(point, box)));
  const holds = (place) =>
    typeof place === "string"
      ? degreesOutside(point, COUNTRY_BOXES[place]) <= nearest + SLACK_DEG
      : degreesOutside(point, place) === 0;
  const local = Object.keys(LOCAL_UNITS).filter((unit) => LOCAL_UNITS[unit].where.some(holds));
  const compound = Object.keys(COMPOUND_UNITS).filter((unit) => local.includes(COMPOUND_UNITS[unit]));
  return [...local, ...compound].filter((unit) => describeUnit(unit).dimension === dimension);
}
