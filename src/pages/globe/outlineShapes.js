// Turns lines and rings of [lat, lng] into what the line and land shaders draw.
import { decode } from "@googlemaps/polyline-codec";
import { vectorOf } from "../../utils/geo/sphere.js";
import { isTileEdge, OUTLINE_PRECISION, ringTriangles } from "../../utils/globe/outlineTiles.js";
import { quadIndices } from "./layer.js";

export const decodeAll = (lines) => lines.map((line) => decode(line, OUTLINE_PRECISION));
const vectorsOf = (line) => line.map(([lat, lng]) => vectorOf({ lat, lng }));

function put(numbers, vertex, x, y, z) {
  numbers[3 * vertex] = x;
  numbers[3 * vertex + 1] = y;
  numbers[3 * vertex + 2] = z;
}

// A close view of Europe brings in tens of thousands of steps within one frame, so they go straight into typed arrays.
export function stripsOf(lines, isHidden) {
  const room = 4 * lines.reduce((sum, line) => sum + line.length, 0);
  const [position, heading, side] = [3, 3, 1].map((size) => new Float32Array(room * size));
  let vertex = 0;
  for (const line of lines) {
    const vectors = vectorsOf(line);
    for (let at = 1; at < line.length; at++) {
      if (isHidden?.(line[at - 1], line[at])) continue;
      const from = vectors[at - 1];
      const to = vectors[at];
      for (let corner = 0; corner < 4; corner++, vertex++) {
        const end = corner < 2 ? from : to;
        put(position, vertex, end.x, end.y, end.z);
        put(heading, vertex, to.x - from.x, to.y - from.y, to.z - from.z);
        side[vertex] = corner % 2 ? 1 : -1;
      }
    }
  }
  return { position, heading, side: { data: side, numComponents: 1 }, indices: quadIndices(vertex / 4) };
}

export function trianglesOf(rings) {
  const [position, indices] = [[], []];
  for (const ring of rings) {
    for (const index of ringTriangles(ring.length)) indices.push(position.length / 3 + index);
    for (const { x, y, z } of vectorsOf(ring)) position.push(x, y, z);
  }
  return { position, indices: new Uint32Array(indices) };
}

export const shoresOf = (rings) =>
  stripsOf(
    rings.map((ring) => [...ring, ring[0]]),
    isTileEdge,
  );
