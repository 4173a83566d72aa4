// What the plan's writer needs on the command line: English words, in hectares and metres.
import { readFont } from "../server/fonts/fontFile.js";
import { twiceCoveredM2 } from "../src/utils/divide/geometry.js";
import { coordinateText } from "../src/utils/geo/position/coordinateText.js";
import { createFormatter } from "../src/utils/units/formatter.js";
import { PROBLEMS } from "./measureText.js";

export const PLAN_TEXTS = {
  "files.share.total": "Total",
  "plan.bearing": "True bearing",
  "plan.coordinates": "Coordinates (WGS84)",
  "plan.corners": "Corners",
  "plan.edge": "Edge",
  "plan.legend": "Legend",
  "plan.length": "Length",
  "plan.moreCorners": "The rest are in the table of corners (CSV).",
  "plan.name": "Name",
  "plan.north": "N",
  "plan.notSurvey": "This plan is not a legal survey. Sizes are measured on the WGS84 ellipsoid.",
  "plan.number": "No.",
  "plan.points": "Points",
  "plan.printHint": "Print at 100% to keep the scale",
  "plan.shapes": "Shapes",
  "plan.sheet": "Sheet",
  "plan.trueAtMiddle": "The scale is true only at the middle",
  "saved.details.center": "Center",
  "saved.details.hole": "Cut-out %{number}",
  "saved.group.title": "Group",
  "saved.size.circumference": "Circumference",
  "saved.size.gross": "Gross area",
  "saved.size.holes": "Cut-outs",
  "saved.size.net": "Net area",
  "saved.size.perimeter": "Perimeter",
  "saved.size.radius": "Radius",
  "units.kind.area": "Area",
  "units.kind.distance": "Distance",
};

const format = createFormatter("en", (unit) => unit.replace("2", "²"));
const area = (areaM2) => format.quantity(areaM2, "ha");

async function overlapNote(shapes) {
  try {
    const overlapM2 = await twiceCoveredM2(shapes);
    return overlapM2 >= 0.01 && `The total counts ${area(overlapM2)} twice, where shapes overlap.`;
  } catch {
    return "Overlaps could not be checked, so the total may count some ground twice.";
  }
}

export const planOptions = async (shapes, paper = "a4") => ({
  paper,
  loadFont: readFont,
  words: {
    language: "en",
    t: (key, values) => PLAN_TEXTS[key].replace(/%\{(\w+)\}/, (_, name) => values[name]),
    format,
    lengthUnit: "m",
    date: new Intl.DateTimeFormat("en-GB", { dateStyle: "long" }).format(new Date()),
    area,
    length: (lengthM) => format.quantity(lengthM, "m"),
    place: (point) => coordinateText(point, "decimal"),
    quantitiesOf: () => [],
    remarksOf: ({ problems = [] }) => problems.map((key) => PROBLEMS[key]),
    notes: [await overlapNote(shapes)],
  },
});
