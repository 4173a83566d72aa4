import { decode } from "@googlemaps/polyline-codec";
import { Group, InvertStencilOp } from "three";
import FAR_BORDERS from "../../../generated/globe/farBorders.json";
import readNearOutlines from "../../../generated/globe/nearOutlines.txt";
import { vectorOf } from "../../utils/geo/sphere.js";
import { isTileEdge, OUTLINE_PRECISION, ringTriangles, tilesInView } from "../../utils/globe/outlineTiles.js";
import { clamp } from "../../utils/math.js";
import { createGeometry, createLayer, createMaterial, ORDER, quadIndices, viewUniforms } from "./layer.js";
import landFragment from "./shaders/land.frag.glsl";
import landVertex from "./shaders/land.vert.glsl";
import lineFragment from "./shaders/line.frag.glsl";
import lineVertex from "./shaders/line.vert.glsl";

// The globe's radius from which the coarsest borders look angular.
const MIDDLE_RADIUS = 450;
const SPARE_PARTS = 24;

const decodeAll = (lines) => lines.map((line) => decode(line, OUTLINE_PRECISION));
const vectorsOf = (line) => line.map(([lat, lng]) => vectorOf({ lat, lng }));

function put(numbers, vertex, x, y, z) {
  numbers[3 * vertex] = x;
  numbers[3 * vertex + 1] = y;
  numbers[3 * vertex + 2] = z;
}

const lineMaterial = (tint, width) =>
  createMaterial({
    vertex: lineVertex,
    fragment: lineFragment,
    uniforms: { tint: { value: tint }, width: { value: width }, opacity: { value: 0 }, shade: { value: 0 } },
  });

// A close view of Europe brings in tens of thousands of steps within one frame, so they go straight into typed arrays.
function createLines(lines, material, isHidden) {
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
  const attributes = { position: [position, 3], heading: [heading, 3], side: [side, 1] };
  return createLayer(createGeometry(attributes, quadIndices(vertex / 4)), material, ORDER.lines);
}

function createLandMask(rings, material) {
  const [position, indices] = [[], []];
  for (const ring of rings) {
    for (const index of ringTriangles(ring.length)) indices.push(position.length / 3 + index);
    for (const { x, y, z } of vectorsOf(ring)) position.push(x, y, z);
  }
  return createLayer(createGeometry({ position: [position, 3] }, indices), material, ORDER.landMask);
}

/** Borders at the detail that the zoom needs and, close up, the coasts. Each part is built when first seen. */
export function createOutlines() {
  const border = lineMaterial([1, 0.98, 0.92], 1);
  const coast = lineMaterial([0.62, 0.8, 0.92], 1.3);
  const mask = createMaterial({
    vertex: landVertex,
    fragment: landFragment,
    colorWrite: false,
    stencilWrite: true,
    stencilZPass: InvertStencilOp,
  });
  const object = new Group();
  const built = new Map();
  let near;

  function build(part) {
    if (!part.land) return [createLines(decodeAll(part), border)];
    const rings = decodeAll(part.land);
    const shores = rings.map((ring) => [...ring, ring[0]]);
    return [
      createLandMask(rings, mask),
      createLines(shores, coast, isTileEdge),
      createLines(decodeAll(part.borders), border),
    ];
  }

  function show(parts) {
    for (const part of parts) {
      const layers = built.get(part) ?? build(part);
      built.delete(part);
      built.set(part, layers);
    }
    // A long journey must not fill the graphics memory, so the parts seen longest ago are dropped.
    for (const [part, layers] of [...built].slice(0, -(parts.length + SPARE_PARTS))) {
      for (const layer of layers) layer.geometry.dispose();
      built.delete(part);
    }
    object.clear();
    for (const part of parts) object.add(...built.get(part));
  }

  return {
    object,
    update(projection) {
      const closeness = viewUniforms.closeness.value;
      const zoom = clamp(Math.log2(projection.radius / 180) / 4, 0, 1);
      border.uniforms.opacity.value = 0.3 + 0.45 * zoom;
      border.uniforms.width.value = 0.7 + 0.6 * zoom;
      border.uniforms.shade.value = zoom;
      coast.uniforms.opacity.value = 0.5 * closeness;
      if (projection.radius < MIDDLE_RADIUS) return show([FAR_BORDERS]);
      near ??= JSON.parse(readNearOutlines());
      show(closeness > 0 ? tilesInView(near.tiles, projection) : [near.middle]);
    },
  };
}
