import { runProj } from "./proj.js";

const RADIANS_PER_SECOND = Math.PI / 180 / 3600;
const PLAIN_STEP = /\+proj=(pipeline|noop|axisswap|unitconvert|push|pop|cart|longlat|helmert|molobadekas)\b/;

/** A step's seven parameters, as position vector about the Earth's centre. */
function helmertOf(step) {
  const value = (name) => Number(new RegExp(`\\+${name}=(\\S+)`).exec(step)?.[1] ?? 0);
  const turn = step.includes("coordinate_frame") ? -1 : 1;
  const angles = ["rx", "ry", "rz"].map((name) => turn * value(name));
  const [rx, ry, rz] = angles.map((angle) => angle * RADIANS_PER_SECOND);
  const [px, py, pz] = ["px", "py", "pz"].map(value);
  const scale = value("s") / 1e6;
  const moves = [
    value("x") - (scale * px - rz * py + ry * pz),
    value("y") - (rz * px + scale * py - rx * pz),
    value("z") - (-ry * px + rx * py + scale * pz),
  ];
  return [...moves, ...angles, value("s")].map((number) => (step.includes("+inv") ? -number : number));
}

function shiftOf(text, meridian) {
  const steps = /PROJ string:\n(.*)/.exec(text)?.[1].split("+step");
  const operation = JSON.parse(/PROJJSON:\n(.*)/.exec(text)[1]);
  const { bbox, area = "" } = operation.usages?.[0] ?? operation;
  if (!bbox || /ballpark/i.test(operation.name) || !steps?.every((step) => PLAIN_STEP.test(step))) return [];
  // From a datum on Greenwich, a step with another meridian turns the longitudes, which seven parameters do not hold.
  if (meridian === 0 && steps.some((step) => step.includes("+pm="))) return [];
  // The rotations are tiny, so that steps in a row add up.
  const helmert = steps
    .filter((step) => /helmert|molobadekas/.test(step))
    .map(helmertOf)
    .reduce((sum, step) => sum.map((number, index) => number + step[index]), Array(7).fill(0));
  const box = [bbox.west_longitude, bbox.south_latitude, bbox.east_longitude, bbox.north_latitude];
  const accuracy = Number(/, ([\d.]+) m, /.exec(text)?.[1] ?? 999);
  const isOffshore = /- offshore/.test(area) ? 1 : 0;
  return [[...box, accuracy, isOffshore, ...helmert.map((number) => +number.toFixed(5))]];
}

/** The shifts to WGS84 that PROJ knows for a geographic system, less those that need a grid file. */
export async function shiftsOf(code, meridian = 0) {
  const options = "-t EPSG:4326 --spatial-test intersects --grid-check discard_missing -o PROJ,PROJJSON --single-line";
  const listing = await runProj("projinfo", ["-s", `EPSG:${code}`, ...options.split(" ")]);
  return listing
    .split("Operation No.")
    .slice(1)
    .flatMap((text) => shiftOf(text, meridian));
}
