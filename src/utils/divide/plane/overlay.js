// All that is asked of JSTS, on plain rings (see rings.js).
import InteriorPointArea from "jsts/org/locationtech/jts/algorithm/InteriorPointArea.js";
import Coordinate from "jsts/org/locationtech/jts/geom/Coordinate.js";
import GeometryFactory from "jsts/org/locationtech/jts/geom/GeometryFactory.js";
import PolygonExtracter from "jsts/org/locationtech/jts/geom/util/PolygonExtracter.js";
import BufferOp from "jsts/org/locationtech/jts/operation/buffer/BufferOp.js";
import BufferParameters from "jsts/org/locationtech/jts/operation/buffer/BufferParameters.js";
import OverlayOp from "jsts/org/locationtech/jts/operation/overlay/OverlayOp.js";
import Polygonizer from "jsts/org/locationtech/jts/operation/polygonize/Polygonizer.js";
import UnaryUnionOp from "jsts/org/locationtech/jts/operation/union/UnaryUnionOp.js";
import IsValidOp from "jsts/org/locationtech/jts/operation/valid/IsValidOp.js";
import { clamp } from "../../math.js";
import { closed, holds } from "./rings.js";

const ARC_SAG_M = 0.005;
const [FEWEST_ARC_STEPS, MOST_ARC_STEPS] = [12, 30];
// By default JSTS first smooths an outline by 1% of the distance, which moves the result by as much.
const SMOOTHING = 1e-4;

const factory = new GeometryFactory();

const coordinatesOf = (spots) => spots.map(({ x, y }) => new Coordinate(x, y));
const toLine = (path) => factory.createLineString(coordinatesOf(path));

function toPolygon(polygon) {
  const [outline, ...holes] = polygon.map((ring) => factory.createLinearRing(coordinatesOf(closed(ring))));
  return factory.createPolygon(outline, holes);
}

const toRegion = (region) => factory.createMultiPolygon(region.map(toPolygon));

function fromPolygon(polygon) {
  const holes = Array.from({ length: polygon.getNumInteriorRing() }, (_, index) => polygon.getInteriorRingN(index));
  return [polygon.getExteriorRing(), ...holes].map((ring) => ring.getCoordinates().slice(0, -1));
}

const fromGeometry = (geometry) =>
  PolygonExtracter.getPolygons(geometry)
    .toArray()
    .filter((polygon) => !polygon.isEmpty())
    .map(fromPolygon);

export const innerSpotOf = (polygon) => InteriorPointArea.getInteriorPoint(toPolygon(polygon));

/** The polygons that `paths` enclose between them. Neighbours have the very same corners along their common edge. */
export function facesBetween(paths) {
  const polygonizer = new Polygonizer();
  polygonizer.add(UnaryUnionOp.union(factory.createMultiLineString(paths.map(toLine))));
  return polygonizer.getPolygons().toArray().map(fromPolygon);
}

/** The ground that any of `polygons` covers. */
export const unite = (polygons) =>
  polygons.length > 1 ? fromGeometry(UnaryUnionOp.union(toRegion(polygons))) : polygons;

export const without = (region, other) => fromGeometry(OverlayOp.difference(toRegion(region), toRegion(other)));

/** The ground that `polygon` encloses, as a region whose rings neither cross nor touch themselves. */
export function mend(polygon) {
  const rings = polygon.filter((ring) => ring.length >= 3);
  if (rings[0] !== polygon[0]) return [];
  if (new IsValidOp(toPolygon(rings)).isValid()) return [rings];
  return unite(facesBetween(rings.map(closed)).filter((face) => holds(rings, innerSpotOf(face))));
}

function buffer(geometry, meters) {
  const steps = Math.ceil(Math.PI / 4 / Math.sqrt((2 * ARC_SAG_M) / Math.abs(meters)));
  const parameters = new BufferParameters(clamp(steps, FEWEST_ARC_STEPS, MOST_ARC_STEPS), BufferParameters.CAP_FLAT);
  parameters.setSimplifyFactor(SMOOTHING);
  return fromGeometry(BufferOp.bufferOp(geometry, meters, parameters));
}

/** `region` with its edge moved out by `meters`, or in where they are negative. */
export const grow = (region, meters) => buffer(toRegion(region), meters);

/** The ground within `meters` to either side of `path`, cut square at its ends. */
export const flank = (path, meters) => buffer(toLine(path), meters);
