import { createTexture } from "twgl.js";
import { STANDING } from "../../utils/globe/clusters.js";
import { channelsOf } from "./colors.js";
import { createLayer, quadIndices } from "./layer.js";
import fragment from "./shaders/marker.frag.glsl";
import vertex from "./shaders/marker.vert.glsl";

// In points: a little larger than the largest count is written.
const DIGIT_CELL = { width: 11, height: 22, font: "700 18px system-ui, sans-serif" };
const FACTS = { position: 3, state: 4, shares: 3 };

function drawDigits(pixelRatio) {
  const { width, height, font } = DIGIT_CELL;
  const canvas = new OffscreenCanvas(10 * width * pixelRatio, height * pixelRatio);
  const context = canvas.getContext("2d", { willReadFrequently: true });
  context.scale(pixelRatio, pixelRatio);
  Object.assign(context, { font, textAlign: "center" });
  const baseline = (height + context.measureText("1").actualBoundingBoxAscent) / 2;
  for (let digit = 0; digit < 10; digit++) context.fillText(digit, (digit + 0.5) * width, baseline, width - 0.5);
  return canvas;
}

/** Draws laid-out markers in one call. Only those on screen are sent, so the size of the catalogue costs nothing. */
export function createMarkers({ gl, pixelRatio }) {
  const layer = createLayer(gl, { vertex, fragment });
  // Apple's GPUs take `flat` values from a triangle's first corner, and only imitate WebGL's last, slowly and with bugs.
  const corners = gl.getExtension("WEBGL_provoking_vertex");
  corners?.provokingVertexWEBGL(corners.FIRST_VERTEX_CONVENTION_WEBGL);
  const digits = createTexture(gl, { src: drawDigits(Math.ceil(pixelRatio)), minMag: gl.LINEAR, auto: false });
  let [palette, capacity] = [undefined, 0];
  let arrays, shape;

  function makeRoom(count) {
    shape?.dispose();
    capacity = count;
    const blank = ([name, numComponents]) => [
      name,
      { numComponents, data: new Float32Array(4 * capacity * numComponents), drawType: gl.DYNAMIC_DRAW },
    ];
    arrays = Object.fromEntries(Object.entries(FACTS).map(blank));
    shape = layer.createShape({ ...arrays, indices: quadIndices(capacity) });
  }

  function put(name, index, values) {
    for (let at = 4 * index; at < 4 * index + 4; at++) arrays[name].data.set(values, at * values.length);
  }

  makeRoom(128);
  return {
    /** One colour for each category. */
    setColors(colors) {
      palette = colors.flatMap(channelsOf);
    },
    draw(view, markers, selectedClusters) {
      if (markers.length > capacity) makeRoom(2 * markers.length);
      markers.forEach(({ cluster, x, y, radius, opacity }, index) => {
        const { count, live, tally, best } = cluster;
        const look = best.standing === STANDING.link ? -1 : Math.sign(live);
        put("position", index, [x, y, radius]);
        put("state", index, [count, look, opacity, Number(selectedClusters.includes(cluster))]);
        put("shares", index, [tally[0] / count, (tally[0] + tally[1]) / count, (count - tally[3]) / count]);
      });
      for (const name in arrays) shape.refill(name, arrays[name].data);
      layer.draw([shape], { ...view, digits, ...(palette && { palette }) }, 6 * markers.length);
    },
  };
}
