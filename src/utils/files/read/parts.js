// A part is one geometry as a file gives it: { kind: "area", points, holes }, { kind: "distance", points, isRing? },
// { kind: "point" } or { kind: "unreadable" }. Its rings may repeat their first point, and its numbers may be NaN.
import { metersBetween } from "../../geo/geodesic.js";
import { MAX_RADIUS_M } from "../../geo/kinds/circle.js";
import { wrapLng } from "../../geo/viewport.js";
import { MAX_SHAPE_POINTS } from "../refusal.js";
import { toNumber } from "./numbers.js";

const RIM_TOLERANCE_M = 0.02;

const isSamePoint = (a, b) => a.lat === b.lat && a.lng === b.lng;
const isClosed = (ring) => ring.length > 1 && isSamePoint(ring[0], ring[ring.length - 1]);
const withoutRepeat = (ring) => (isClosed(ring) ? ring.slice(0, -1) : ring);

function hasDistinct(points, count) {
  const seen = [];
  return points.some((point) => !seen.some((other) => isSamePoint(point, other)) && seen.push(point) >= count);
}

/** Why these points are no place on Earth, if they are not. Longitudes from 180 to 360 are brought into range. */
function findBadPoint(points) {
  for (const point of points) {
    const { lat, lng } = point;
    if (lat >= -90 && lat <= 90 && lng >= -180 && lng <= 180) continue;
    if (!Number.isFinite(lat) || !Number.isFinite(lng)) return "unreadable";
    if (Math.abs(lat) > 90) return Math.abs(lat) <= 180 && Math.abs(lng) <= 90 ? "swapped" : "projected";
    if (Math.abs(lng) > 360) return "projected";
    point.lng = wrapLng(lng);
  }
  return null;
}

/** Drawing programs and GPS units often give a boundary as a line that ends where it began. */
export const isClosedLine = ({ kind, points }) => kind === "distance" && isClosed(points) && hasDistinct(points, 3);

/** `{ shape, droppedHoleCount }`, or `{ reason }` where the part cannot be measured. */
export function toShape({ kind, points, holes = [], isRing }) {
  if (!points) return { reason: kind };
  const line = isRing && points.length > 2 && !isClosed(points) ? [...points, points[0]] : points;
  const rings = kind === "area" ? [points, ...holes].map(withoutRepeat) : [line];
  if (rings.reduce((sum, ring) => sum + ring.length, 0) > MAX_SHAPE_POINTS) return { reason: "tooManyPoints" };
  const reason = rings.map(findBadPoint).find(Boolean);
  if (reason) return { reason };
  const [outer, ...inner] = rings;
  if (kind === "area" ? !hasDistinct(outer, 3) : outer.length < 2) return { reason: "tooFewPoints" };
  const kept = inner.filter((hole) => hasDistinct(hole, 3));
  return { shape: { kind, points: outer, holes: kept }, droppedHoleCount: inner.length - kept.length };
}

/** The circle that one of our exports describes, unless its rim was since reshaped in another program. */
export function asOwnCircle(shape, values) {
  if (values.get("kind") !== "circle" || shape.kind !== "area" || shape.holes.length > 0) return null;
  const [radiusM, lat, lng] = ["radius_m", "center_lat", "center_lng"].map((key) =>
    toNumber(values.get(key)?.replace(",", ".")),
  );
  const center = { lat, lng };
  if (!(radiusM > 0 && radiusM <= MAX_RADIUS_M) || findBadPoint([center])) return null;
  const isOnRim = (point) => Math.abs(metersBetween(center, point) - radiusM) < RIM_TOLERANCE_M;
  return shape.points.every(isOnRim) ? { kind: "circle", points: [center], radiusM } : null;
}
