import FAR_BORDERS from "../../../generated/globe/farBorders.json";
import readNearOutlines from "../../../generated/globe/near/outlines.txt";
import { tilesInView } from "../../utils/globe/outlineTiles.js";
import { clamp } from "../../utils/math.js";
import { createLayer } from "./layer.js";
import { onDemand } from "./onDemand.js";
import { decodeAll, shoresOf, stripsOf, trianglesOf } from "./outlineShapes.js";
import landFragment from "./shaders/land.frag.glsl";
import landVertex from "./shaders/land.vert.glsl";
import lineFragment from "./shaders/line.frag.glsl";
import lineVertex from "./shaders/line.vert.glsl";

// The globe's radii up to which the two coarsest sets of borders do not look angular.
const FAR_RADII = { orbit: 240, far: 450 };
// Between these radii the picture's coasts turn soft, and vector ones take over.
const CLOSE_UP = { from: 1400, to: 2300 };
// From farther out, the shores of small lakes would only speckle the land.
const LAKE_SHORES = { from: 5000, to: 12_000 };
const SPARE_PARTS = 24;
const TINTS = { border: [1, 0.98, 0.92], coast: [0.62, 0.8, 0.92] };

/** Borders at the detail that the zoom needs and, close up, the coasts and lakes. Each part is built when first seen. */
export function createOutlines(stage) {
  const { gl } = stage;
  const lines = createLayer(gl, { vertex: lineVertex, fragment: lineFragment });
  const mask = createLayer(gl, { vertex: landVertex, fragment: landFragment });
  const kinds = {
    borders: ["borders", lines, stripsOf],
    land: ["land", mask, trianglesOf],
    coasts: ["land", lines, shoresOf],
    lakes: ["lakes", mask, trianglesOf],
    lakeShores: ["lakes", lines, shoresOf],
  };
  const built = new Map();
  let shown = [];
  const nearOutlines = onDemand(stage, async () => JSON.parse(await readNearOutlines()));

  function show(parts) {
    for (const part of parts) {
      const shapes = built.get(part) ?? {};
      built.delete(part);
      built.set(part, shapes);
    }
    // A long journey must not fill the graphics memory, so the parts seen longest ago are dropped.
    for (const [part, shapes] of [...built].slice(0, -(parts.length + SPARE_PARTS))) {
      for (const shape of Object.values(shapes)) shape.dispose();
      built.delete(part);
    }
    shown = parts;
  }

  function shapeOf(part, kind) {
    const [field, layer, toArrays] = kinds[kind];
    const shapes = built.get(part);
    if (part[field]?.length > 0) shapes[kind] ??= layer.createShape(toArrays(decodeAll(part[field])));
    return shapes[kind];
  }

  const shapesOf = (kind) => shown.flatMap((part) => shapeOf(part, kind) ?? []);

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
    /** Leaves the stencil at 1 on dry land: its lowest bit marks land, and the next one lakes. */
    markLand(view) {
      gl.enable(gl.STENCIL_TEST);
      gl.stencilFunc(gl.ALWAYS, 0, 1);
      gl.stencilOp(gl.KEEP, gl.KEEP, gl.INVERT);
      for (const [kind, bit] of Object.entries({ land: 1, lakes: 2 })) {
        gl.stencilMask(bit);
        mask.draw(shapesOf(kind), view);
      }
      gl.stencilMask(0xff);
      gl.stencilOp(gl.KEEP, gl.KEEP, gl.KEEP);
      gl.disable(gl.STENCIL_TEST);
    },
    drawCoasts(view, { radius }) {
      const look = { ...view, tint: TINTS.coast, width: 1.3, shade: 0 };
      const nearness = clamp((radius - LAKE_SHORES.from) / (LAKE_SHORES.to - LAKE_SHORES.from), 0, 1);
      lines.draw(shapesOf("coasts"), { ...look, opacity: 0.5 * view.closeness });
      if (nearness > 0) lines.draw(shapesOf("lakeShores"), { ...look, opacity: 0.5 * nearness });
    },
    drawBorders(view, projection) {
      const zoom = clamp(Math.log2(projection.radius / 180) / 4, 0, 1);
      const look = { tint: TINTS.border, opacity: 0.3 + 0.45 * zoom, width: 0.7 + 0.6 * zoom, shade: zoom };
      lines.draw(shapesOf("borders"), { ...view, ...look });
    },
  };
}
