import { CanvasTexture, Color, LinearSRGBColorSpace } from "three";
import { STANDING } from "../../utils/globe/clusters.js";
import { createGeometry, createLayer, createMaterial, ORDER, quadIndices } from "./layer.js";
import fragment from "./shaders/marker.frag.glsl";
import vertex from "./shaders/marker.vert.glsl";

const DIGIT_CELL = { width: 32, height: 64 };
const CORNERS = [-1, -1, 1, -1, -1, 1, 1, 1];

function drawDigits() {
  const { width, height } = DIGIT_CELL;
  const canvas = Object.assign(document.createElement("canvas"), { width: 10 * width, height });
  const context = canvas.getContext("2d", { willReadFrequently: true });
  context.fillRect(0, 0, canvas.width, height);
  Object.assign(context, { font: "700 52px system-ui, sans-serif", fillStyle: "white", textAlign: "center" });
  const baseline = (height + context.measureText("1").actualBoundingBoxAscent) / 2;
  for (let digit = 0; digit < 10; digit++) context.fillText(digit, (digit + 0.5) * width, baseline, width - 1);
  return Object.assign(new CanvasTexture(canvas), { flipY: false });
}

function geometryFor(capacity) {
  const blank = (size) => [4 * capacity * size, size];
  const corner = [Array.from({ length: capacity }, () => CORNERS).flat(), 2];
  return createGeometry({ position: blank(3), state: blank(4), shares: blank(3), corner }, quadIndices(capacity));
}

/** Draws laid-out markers in one call. Only those on screen are sent, so the size of the catalogue costs nothing. */
export function createMarkers() {
  const palette = { value: Array.from({ length: 4 }, () => new Color()) };
  let capacity = 128;
  const material = createMaterial({ vertex, fragment, uniforms: { palette, digits: { value: drawDigits() } } });
  const object = createLayer(geometryFor(capacity), material, ORDER.markers);

  return {
    object,
    /** One CSS colour for each category. */
    setColors: (colors) => colors.forEach((color, index) => palette.value[index].setStyle(color, LinearSRGBColorSpace)),
    update(markers, selectedClusters) {
      if (markers.length > capacity) {
        capacity = 2 * markers.length;
        object.geometry.dispose();
        object.geometry = geometryFor(capacity);
      }
      const { position, state, shares } = object.geometry.attributes;
      markers.forEach(({ cluster, x, y, radius, opacity }, index) => {
        const { count, live, tally, best } = cluster;
        const look = best.standing === STANDING.link ? -1 : Math.sign(live);
        const isSelected = selectedClusters.includes(cluster);
        for (let at = 4 * index; at < 4 * index + 4; at++) {
          position.setXYZ(at, x, y, radius);
          state.setXYZW(at, count, look, opacity, Number(isSelected));
          shares.setXYZ(at, tally[0] / count, (tally[0] + tally[1]) / count, (count - tally[3]) / count);
        }
      });
      for (const attribute of [position, state, shares]) attribute.needsUpdate = true;
      object.geometry.setDrawRange(0, 6 * markers.length);
    },
  };
}
