// Turns an outline into a position, a radius and a footprint.
import { countryAt } from "../../server/world/countries.js";
import { MAX_CELLS, writeFootprint } from "../../server/world/gazetteer/footprint.js";
import { angleBetween, pointTowards, vectorOf } from "../../src/utils/geo/sphere.js";
import { wrapLng } from "../../src/utils/geo/viewport.js";
import { RADIANS } from "../../src/utils/math.js";
import { groupBy } from "./inputs.js";

const KM_PER_DEGREE = 111.2;
const MIN_CELL_KM = 5;
// The search takes in 30 km around any place, so a smaller one needs no footprint.
const MIN_RADIUS_KM = 26;
// A far speck of an island would make the cells of the mainland coarse.
const MIN_PART_SHARE = { near: 0.003, far: 0.03, nearDegrees: 4 };
const MIN_COUNTRY_SHARE = 0.03;

const ringsOf = ({ type, coordinates }) => (type === "Polygon" ? [coordinates[0]] : coordinates.map(([ring]) => ring));
const edgesOf = (ring) => ring.slice(1).map((end, at) => [ring[at], end]);
const areaOf = (ring) => Math.abs(edgesOf(ring).reduce((sum, [[x1, y1], [x2, y2]]) => sum + x1 * y2 - x2 * y1, 0));

function boxOf(rings) {
  const spanOf = (axis) =>
    rings
      .flat()
      .reduce(([low, high], at) => [Math.min(low, at[axis]), Math.max(high, at[axis])], [Infinity, -Infinity]);
  const [[west, east], [south, north]] = [spanOf(0), spanOf(1)];
  return { west, east, south, north };
}

/** Moves the western parts of a shape that the antimeridian cuts to beyond 180°. */
function joinedUp(rings) {
  const moved = rings.map((ring) => (boxOf([ring]).west < 0 ? ring.map(([lng, lat]) => [lng + 360, lat]) : ring));
  const [before, after] = [rings, moved].map(boxOf).map(({ west, east }) => east - west);
  return after < before - 1 ? moved : rings;
}

function mainParts(rings) {
  const areas = rings.map(areaOf);
  const total = areas.reduce((a, b) => a + b);
  const { west, east, south, north } = boxOf([rings[areas.indexOf(Math.max(...areas))]]);
  const isNear = ([[lng, lat]]) =>
    Math.max(west - lng, lng - east, south - lat, lat - north) < MIN_PART_SHARE.nearDegrees;
  return rings.filter((ring, at) => areas[at] >= total * MIN_PART_SHARE[isNear(ring) ? "near" : "far"]);
}

function gridOver(rings, marginKm, cellsAcross) {
  const box = boxOf(mainParts(rings));
  const squeeze = Math.max(0.1, Math.cos(((box.south + box.north) / 2) * RADIANS));
  const sideKm = KM_PER_DEGREE * Math.max(box.north - box.south, (box.east - box.west) * squeeze);
  const pad = (marginKm + sideKm / 10) / KM_PER_DEGREE;
  const cell = Math.max(MIN_CELL_KM, (sideKm * 1.2 + 2 * marginKm) / (cellsAcross - 1)) / KM_PER_DEGREE;
  const [height, width] = [cell, cell / squeeze].map((degrees) => Math.ceil(degrees * 100) / 100);
  const [south, west] = [box.south - pad, Math.max(-180, box.west - pad / squeeze)].map(
    (at) => Math.floor(at * 100) / 100,
  );
  return {
    south,
    west,
    height,
    width,
    margin: { lat: marginKm / KM_PER_DEGREE, lng: marginKm / KM_PER_DEGREE / squeeze },
  };
}

/** The cells whose middle is inside a ring, or which an edge passes within the margin. */
function fill({ south, west, height, width, margin }, rings, cellsAcross) {
  const rows = Array.from({ length: cellsAcross }, () => Array(cellsAcross).fill(false));
  const columnOf = (lng) => Math.max(0, Math.floor((lng - west) / width));
  const mark = (row, from, to) => to >= west && rows[row]?.fill(true, columnOf(from), columnOf(to) + 1);
  for (const edges of rings.map(edgesOf)) {
    for (let row = 0; row < cellsAcross; row++) {
      const lat = south + (row + 0.5) * height;
      const crossings = edges
        .filter(([[, y1], [, y2]]) => y1 > lat !== y2 > lat)
        .map(([[x1, y1], [x2, y2]]) => x1 + ((lat - y1) / (y2 - y1)) * (x2 - x1))
        .sort((a, b) => a - b);
      for (let at = 0; at < crossings.length; at += 2) mark(row, crossings[at], crossings[at + 1]);
    }
    for (const [[x1, y1], [x2, y2]] of edges) {
      const steps = Math.ceil(3 * Math.hypot((x2 - x1) / width, (y2 - y1) / height));
      for (let step = 0; step < steps; step++) {
        const [lng, lat] = [x1 + ((x2 - x1) * step) / steps, y1 + ((y2 - y1) * step) / steps];
        const [low, high] = [lat - margin.lat, lat + margin.lat].map((side) => Math.floor((side - south) / height));
        for (let row = low; row <= high; row++) mark(row, lng - margin.lng, lng + margin.lng);
      }
    }
  }
  return rows.slice(0, rows.findLastIndex((row) => row.includes(true)) + 1);
}

function countriesAt(points) {
  const groups = groupBy(points.map(countryAt), (code) => code);
  const onLand = groups.flat().length;
  return groups
    .filter(({ length }) => length >= MIN_COUNTRY_SHARE * onLand)
    .map(([code]) => code)
    .sort()
    .join(" ");
}

/** `{ lat, lng, radiusKm, footprint, countries }` for polygons, and `marginKm` around them. */
export function extentOf(geometries, { marginKm, countries, isDetailed = true }) {
  const rings = joinedUp(geometries.flatMap(ringsOf));
  const cellsAcross = isDetailed ? MAX_CELLS : MAX_CELLS / 4;
  const grid = gridOver(rings, marginKm, cellsAcross);
  const rows = fill(grid, rings, cellsAcross);
  const middleOf = (row, column) => ({
    lat: grid.south + (row + 0.5) * grid.height,
    lng: wrapLng(grid.west + (column + 0.5) * grid.width),
  });
  const points = rows.flatMap((cells, row) => cells.flatMap((isIn, column) => (isIn ? middleOf(row, column) : [])));
  const vectors = points.map(vectorOf);
  const sumOf = (axis) => vectors.reduce((sum, vector) => sum + vector[axis], 0);
  const middle = pointTowards({ x: sumOf("x"), y: sumOf("y"), z: sumOf("z") });
  const spread = Math.max(...vectors.map((vector) => angleBetween(vectorOf(middle), vector))) / RADIANS;
  const radiusKm = (spread + grid.height / 2) * KM_PER_DEGREE;
  return {
    ...middle,
    radiusKm,
    footprint: radiusKm > MIN_RADIUS_KM ? writeFootprint(grid, rows) : undefined,
    countries: countries ?? countriesAt(points),
  };
}
