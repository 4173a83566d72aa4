import { WEBCAM_CATEGORIES } from "../../../src/utils/webcams/categories.js";
import { SUN_EVENTS } from "../../../src/utils/webcams/twilight.js";
import { httpError, parseDegrees, SEARCH_TEXT } from "../../http/parameters.js";

const SWITCH = { type: "string", enum: ["0", "1"] };
const listOf = (item) => ({ type: "string", maxLength: 8000, pattern: `^((${item})(,(${item}))*)?$` });

export const FILTER_PARAMETERS = {
  country: listOf("[A-Za-z]{2}"),
  category: listOf(WEBCAM_CATEGORIES.join("|")),
  text: SEARCH_TEXT,
  media: { type: "string", enum: ["video", "still"] },
  status: { type: "string", enum: ["live", "offline"] },
  daylight: SWITCH,
  roads: SWITCH,
  pages: SWITCH,
};

export const PAGE_PARAMETERS = {
  limit: { type: "integer", minimum: 1, maximum: 1000, default: 100 },
  offset: { type: "integer", minimum: 0, default: 0 },
  ids: listOf("[\\w-]+"),
  near: { type: "string" },
  box: { type: "string" },
  spots: { type: "string", maxLength: 2000, pattern: "^-?\\d+,-?\\d+(;-?\\d+,-?\\d+)*$" },
  sun: { type: "string", enum: SUN_EVENTS },
  shuffle: { type: "string", maxLength: 40 },
};

export const CAMERA_PARAMETERS = { retry: SWITCH };

/** A box crosses the antimeridian if east is below west, or if either passes ±180. */
export function parseBox(text) {
  const [south, west, north, east] = parseDegrees("box", text, "SOUTH,WEST,NORTH,EAST", [91, 540, 91, 540]);
  if (south > north) throw httpError(400, 'Parameter "box" has its south above its north');
  return { south, north, west, width: east < west ? east - west + 360 : east - west };
}
