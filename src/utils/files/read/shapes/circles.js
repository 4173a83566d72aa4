// No format has circles. Drawing tools write a point with a radius, and our own exports a rim with its centre beside it.
import { metersBetween } from "../../../geo/geodesic.js";
import { wrapHeading } from "../../../math.js";
import { kindOf, outlineOf } from "../../../geo/shape.js";
import { parseDecimal } from "../../../tables/cells.js";
import { LENGTH_UNITS } from "../../../units/units.js";
import { PART_CIRCLE_FIELDS } from "../../fields.js";

const RIM_TOLERANCE_M = 0.02;
const RADIUS_KEY = /^_?(?:circle_?)?(?:radius|rayon|radio|raio|raggio|straal)_?(?:in_)?\(?([a-z]*)\)?$/;
const UNITS = Object.entries({
  m: /^(m|met(er|re)s?)?$/,
  km: /^(km|kilomet(er|re)s?)$/,
  ft: /^(ft|feet|foot)$/,
  yd: /^(yd|yards?)$/,
  mi: /^(mi|miles?)$/,
});

export const isRadiusKey = (key) => RADIUS_KEY.test(key);

function circleOf(center, radiusM, values) {
  const bearings = PART_CIRCLE_FIELDS.map((key) => wrapHeading(parseDecimal(values.get(key) ?? "")));
  const isPart = bearings.every(Number.isFinite) && bearings[0] !== bearings[1];
  const circle = { kind: "circle", points: [center], radiusM, ...(isPart && { bearings }) };
  return kindOf(circle).isWhole(circle) ? circle : null;
}

function radiusIn(values) {
  const key = [...values.keys()].find(isRadiusKey);
  // Leaflet gives a circle marker's radius in pixels.
  if (!key || [...values.values()].some((value) => /^circle_?marker$/i.test(value))) return NaN;
  const [, amount, ownUnit] = /^(.*?)\s*([a-z]*)$/i.exec(values.get(key).slice(0, 40));
  const stated = ["radius_units", "radius_unit", "radiusunits", "radiusunit", "units", "unit"].map((one) =>
    values.get(one),
  );
  const unit = (ownUnit || RADIUS_KEY.exec(key)[1] || stated.find(Boolean) || "").toLowerCase();
  return parseDecimal(amount) * LENGTH_UNITS[UNITS.find(([, names]) => names.test(unit))?.[0]];
}

/** The circle around a point whose attributes give a radius, or null. */
export const circleAround = (center, values) => circleOf(center, radiusIn(values), values);

/** Whether `points` are a part circle's centre and an arc with its two ends, from any start and in either direction. */
function isOutlineOf(part, points) {
  const [center, ...arc] = outlineOf(part);
  const isAt = (a) => (b) => metersBetween(a, b) < RIM_TOLERANCE_M;
  const isOnArc = (point) => isAt(point)(kindOf(part).nearestOnCurve(part, point) ?? center);
  const corners = [center, arc[0], arc.at(-1)];
  return (
    corners.every((corner) => points.some(isAt(corner))) &&
    points.every((point) => isOnArc(point) || corners.some(isAt(point)))
  );
}

/** The circle that one of our exports describes, unless its rim was since reshaped in another program. */
export function asOwnCircle({ points, holes }, values) {
  if (values.get("kind") !== "circle" || holes.length > 0) return null;
  const [radiusM, lat, lng] = ["radius_m", "center_lat", "center_lng"].map((key) => parseDecimal(values.get(key)));
  const center = { lat, lng };
  const circle = Math.abs(lng) <= 180 ? circleOf(center, radiusM, values) : null;
  const isOnRim = (point) => Math.abs(metersBetween(center, point) - radiusM) < RIM_TOLERANCE_M;
  return (circle?.bearings ? isOutlineOf(circle, points) : points.every(isOnRim)) ? circle : null;
}
