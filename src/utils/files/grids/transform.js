import proj4 from "proj4";
import { onLattice } from "./lattice.js";
import { METHODS } from "./methods.js";
import { shiftAt } from "./shifts.js";

const CELL_M = 2000;
const CELL_DEGREES = 1 / 32;

/** Every figure is spelled out, since proj4 silently leaves out the shift of a datum that it does not know. */
function definitionOf({ method, parameters, datum }, helmert) {
  const { proj = () => `+proj=${method ?? "longlat"}`, earth } = METHODS[method] ?? {};
  const figures = Object.entries(parameters ?? {}).map(([name, value]) => `+${name}=${value}`);
  const ownEarth = `+a=${datum.radius} +rf=${datum.flattening} +towgs84=${helmert}`;
  const meridian = datum.meridian ? [`+pm=${datum.meridian}`] : [];
  return [proj(parameters), ...figures, earth ?? ownEarth, ...meridian].join(" ");
}

/** `toPoint(x, y)` and `toPosition(point)` under one shift. They give NaN outside the projection. */
function converterOf(system, { helmert }) {
  const { unit, method } = system;
  const turn = METHODS[method]?.turn ?? ((position) => position);
  const converter = proj4(definitionOf(system, helmert), "WGS84");
  function convert(direction, position) {
    try {
      return converter[direction](position) ?? [NaN, NaN];
    } catch {
      return [NaN, NaN];
    }
  }
  function toPoint(x, y) {
    const [lng, lat] = convert("forward", turn([x * unit, y * unit]));
    return { lat, lng };
  }
  const project = ({ lat, lng }) => turn(convert("inverse", [lng, lat])).map((value) => value / unit);
  function toPosition(point) {
    // A shift on the flat does not quite undo itself, and a surveyor's corner should come back to the millimetre.
    const rough = project(point);
    return project(toPoint(...rough)).map((again, axis) => 2 * rough[axis] - again);
  }
  return { helmert, toPoint, toPosition, toPointQuickly: onLattice(toPoint, (method ? CELL_M : CELL_DEGREES) / unit) };
}

/**
 * Gives the converter that holds `nearPoint(point)` or `nearPosition(x, y)`, or undefined where the datum has no shift.
 * A whole shape goes through one converter, so that no edge jumps where two shifts meet.
 */
export function createTransform(system) {
  const { shifts } = system.datum;
  const converters = new Map();
  function withShift(shift) {
    if (shift && !converters.has(shift)) converters.set(shift, converterOf(system, shift));
    return converters.get(shift);
  }
  const nearPoint = (point) => withShift(shiftAt(point, system));
  const rough = withShift(shifts[0]);

  /** Undefined unless the point leads back to x and y: far outside its area, a projection wraps round the Earth. */
  function pointAt(x, y) {
    const converter = nearPoint(rough.toPoint(x, y));
    const point = converter?.toPoint(x, y);
    if (!point || !system.method) return point;
    const [backX, backY] = converter.toPosition(point);
    return Math.hypot(backX - x, backY - y) < 1 ? point : undefined;
  }

  return { nearPoint, nearPosition: (x, y) => nearPoint(rough.toPointQuickly(x, y)), pointAt };
}
