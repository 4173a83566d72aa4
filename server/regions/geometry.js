// Flat geometry for map data. A position is [lng, lat], a line is a list of them, and a ring ends where it starts.
import { gapToSegment, ORIGIN, planeAround } from "../../src/utils/geo/plane.js";
import { pointInside } from "../../src/utils/geo/pointInside.js";

const toPoint = ([lng, lat]) => ({ lat, lng });

export const isClosed = (line) => line.length > 3 && line[0][0] === line.at(-1)[0] && line[0][1] === line.at(-1)[1];

export function boxOf(line) {
  const box = { west: Infinity, east: -Infinity, south: Infinity, north: -Infinity };
  for (const [lng, lat] of line) {
    box.west = Math.min(box.west, lng);
    box.east = Math.max(box.east, lng);
    box.south = Math.min(box.south, lat);
    box.north = Math.max(box.north, lat);
  }
  return box;
}

/** In square units of the positions; above zero for an anticlockwise ring. */
export function signedArea(ring) {
  const [x0, y0] = ring[0];
  let sum = 0;
  for (let i = 1; i < ring.length; i++) {
    sum += (ring[i - 1][0] - x0) * (ring[i][1] - y0) - (ring[i][0] - x0) * (ring[i - 1][1] - y0);
  }
  return sum / 2;
}

/** The longitudes at which a ring crosses a parallel. */
function crossingsAt(ring, lat) {
  const lngs = [];
  for (let i = 1; i < ring.length; i++) {
    const [a, b] = [ring[i - 1], ring[i]];
    if (a[1] > lat !== b[1] > lat) lngs.push(a[0] + ((lat - a[1]) / (b[1] - a[1])) * (b[0] - a[0]));
  }
  return lngs;
}

export const ringContains = (ring, [lng, lat]) => crossingsAt(ring, lat).filter((at) => at > lng).length % 2 === 1;

/** A position inside a polygon even where its centre is not: the middle of its widest stretch at `lat`. */
export function positionInside(rings, lat) {
  const { south, north, west, east } = boxOf(rings[0]);
  const middle = { lat: lat ?? (south + north) / 2, lng: (west + east) / 2 };
  const inside = pointInside(
    rings.map((ring) => ring.map(toPoint)),
    middle,
  );
  return [inside.lng, inside.lat];
}

/** Metres from a point to a line, for distances of up to a few kilometres. */
export function metersToLine(point, line) {
  const spots = line.map(toPoint).map(planeAround([point]));
  let nearest = Infinity;
  for (let i = 0; i < spots.length; i++) {
    nearest = Math.min(nearest, gapToSegment(spots[i], spots[i + 1] ?? spots[i], ORIGIN));
  }
  return nearest;
}

/** Joins lines that meet end to end, turning them round where needed unless `keepsDirection`. */
export function joinLines(lines, { keepsDirection = false } = {}) {
  const linesAt = new Map();
  for (const line of lines) {
    for (const end of [`${line[0]}`, `${line.at(-1)}`]) linesAt.set(end, [...(linesAt.get(end) ?? []), line]);
  }
  const unused = new Set(lines);

  function extend(chain, isBackwards) {
    while (!isClosed(chain)) {
      const end = `${chain.at(-1)}`;
      const fits = (line) => !keepsDirection || `${isBackwards ? line.at(-1) : line[0]}` === end;
      const next = linesAt.get(end).find((line) => unused.has(line) && fits(line));
      if (!next) break;
      unused.delete(next);
      for (const position of (`${next[0]}` === end ? next : next.toReversed()).slice(1)) chain.push(position);
    }
    return chain;
  }

  const chains = [];
  for (const line of unused) {
    unused.delete(line);
    chains.push(extend(extend([...line], false).reverse(), true).reverse());
  }
  return chains;
}

/** Gives each hole to the smallest outer ring around it. The largest polygon comes first. */
export function nestRings(outers, holes) {
  const polygons = outers
    .map((ring) => ({ rings: [ring], box: boxOf(ring), area: Math.abs(signedArea(ring)) }))
    .sort((a, b) => b.area - a.area);
  for (const hole of holes) {
    const [lng, lat] = positionInside([hole]);
    const area = Math.abs(signedArea(hole));
    const mayHold = ({ box }) => lng >= box.west && lng <= box.east && lat >= box.south && lat <= box.north;
    polygons
      .findLast((polygon) => polygon.area > area && mayHold(polygon) && ringContains(polygon.rings[0], [lng, lat]))
      ?.rings.push(hole);
  }
  return polygons.map((polygon) => polygon.rings);
}
