import { decode } from "@googlemaps/polyline-codec";
import FAR_BORDERS from "../../../generated/globe/farBorders.json";
import readNearOutlines from "../../../generated/globe/near/outlines.txt";
import { vectorOf } from "../../utils/geo/sphere.js";
import { isTileEdge, OUTLINE_PRECISION, ringTriangles, tilesInView } from "../../utils/globe/outlineTiles.js";
import { clamp } from "../../utils/math.js";
import { createLayer, quadIndices } from "./layer.js";
import { onDemand } from "./onDemand.js";
import landFragment from "./shaders/land.frag.glsl";
import landVertex from "./shaders/land.vert.glsl";
import lineFragment from "./shaders/line.frag.glsl";
import lineVertex from "./shaders/line.vert.glsl";

// The globe's radii up to which the two coarsest sets of borders do not look angular.
const FAR_RADII = { orbit: 240, far: 450 };
// Between these radii the picture's coasts turn soft, and vector ones take over.
const CLOSE_UP = { from: 1400, to: 2300 };
const SPARE_PARTS = 24;
const TINTS = { border: [1, 0.98, 0.92], coast: [0.62, 0.8, 0.92] };

const decodeAll = (lines) => lines.map((line) => decode(line, OUTLINE_PRECISION));
const vectorsOf = (line) => line.map(([lat, lng]) => vectorOf({ lat, lng }));

function put(numbers, vertex, x, y, z) {
  numbers[3 * vertex] = x;
  numbers[3 * vertex + 1] = y;
  numbers[3 * vertex + 2] = z;
}

// A close view of Europe brings in tens of thousands of steps within one frame, so they go straight into typed arrays.
function stripsOf(lines, isHidden) {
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

function trianglesOf(rings) {
  const [position, indices] = [[], []];
  for (const ring of rings) {
    for (const index of ringTriangles(ring.length)) indices.push(position.length / 3 + index);
    for (const { x, y, z } of vectorsOf(ring)) position.push(x, y, z);
  }
  return { position, indices: new Uint32Array(indices) };
}

/** Borders at the detail that the zoom needs and, close up, the coasts. Each part is built when first seen. */
export function createOutlines(stage) {
  const { gl } = stage;
  const lines = createLayer(gl, { vertex: lineVertex, fragment: lineFragment });
  const mask = createLayer(gl, { vertex: landVertex, fragment: landFragment });
  const built = new Map();
  let shown = [];
  const nearOutlines = onDemand(stage, async () => JSON.parse(await readNearOutlines()));

  function build(part) {
    const borderLines = decodeAll(part.borders ?? part);
    const borders = borderLines.length > 0 ? lines.createShape(stripsOf(borderLines)) : undefined;
    if (!part.land?.length) return { borders };
    const rings = decodeAll(part.land);
    const shores = rings.map((ring) => [...ring, ring[0]]);
    return {
      borders,
      land: mask.createShape(trianglesOf(rings)),
      coasts: lines.createShape(stripsOf(shores, isTileEdge)),
    };
  }

  function show(parts) {
    for (const part of parts) {
      const shapes = built.get(part) ?? build(part);
      built.delete(part);
      built.set(part, shapes);
    }
    // A long journey must not fill the graphics memory, so the parts seen longest ago are dropped.
    for (const [part, shapes] of [...built].slice(0, -(parts.length + SPARE_PARTS))) {
      for (const shape of Object.values(shapes)) shape?.dispose();
      built.delete(part);
    }
    shown = parts.map((part) => built.get(part));
  }

  const shapesOf = (kind) => shown.flatMap((shapes) => shapes[kind] ?? []);

  lines.compile();
  return {
    /** Chooses the parts in view, and gives the `closeness` that view.glsl describes. */
    update(projection) {
      const { radius } = projection;
      const near = radius >= FAR_RADII.far && nearOutlines();
      const closeness = near ? clamp((radius - CLOSE_UP.from) / (CLOSE_UP.to - CLOSE_UP.from), 0, 1) : 0;
      if (closeness > 0) show(tilesInView(near.tiles, projection));
      else show([near?.middle ?? FAR_BORDERS[radius < FAR_RADII.orbit ? "orbit" : "far"]]);
      return closeness;
    },
    /** Leaves the lowest bit of the stencil set on land. */
    markLand(view) {
      gl.enable(gl.STENCIL_TEST);
      gl.stencilFunc(gl.ALWAYS, 0, 1);
      gl.stencilOp(gl.KEEP, gl.KEEP, gl.INVERT);
      mask.draw(shapesOf("land"), view);
      gl.stencilOp(gl.KEEP, gl.KEEP, gl.KEEP);
      gl.disable(gl.STENCIL_TEST);
    },
    draw(view, projection) {
      const zoom = clamp(Math.log2(projection.radius / 180) / 4, 0, 1);
      const coast = { tint: TINTS.coast, opacity: 0.5 * view.closeness, width: 1.3, shade: 0 };
      const border = { tint: TINTS.border, opacity: 0.3 + 0.45 * zoom, width: 0.7 + 0.6 * zoom, shade: zoom };
      lines.draw(shapesOf("coasts"), { ...view, ...coast });
      lines.draw(shapesOf("borders"), { ...view, ...border });
    },
  };
}
