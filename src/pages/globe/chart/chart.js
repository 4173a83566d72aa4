import { createTexture } from "twgl.js";
import { CHART_RADIUS, cornersOf, sheetFor } from "../../../utils/globe/chartSheet.js";
import { clamp } from "../../../utils/math.js";
import { inWorker } from "../inWorker.js";
import { createLayer, quadIndices } from "../layer.js";
import fragment from "../shaders/chart.frag.glsl";
import vertex from "../shaders/chart.vert.glsl";

// Dusk lies between these sines of the sun's height, as in earth.frag.glsl.
const DUSK = { from: -0.16, to: 0.14, steps: 10 };

/** The map that a close view lies on: towns and summits, and in an added region its waters, woods and roads. */
export function createChart({ gl, requestDraw }) {
  const layer = createLayer(gl, { vertex, fragment });
  let [tilesUrl, shown, wanted, askedKey] = [null, null, null, null];

  function show(sheet, { pixels, places }) {
    shown?.shape.dispose();
    gl.deleteTexture(shown?.texture ?? null);
    const position = cornersOf(sheet).flatMap(({ x, y, z }) => [x, y, z]);
    const texture = createTexture(gl, { ...pixels, auto: false, minMag: gl.LINEAR, wrap: gl.CLAMP_TO_EDGE });
    shown = { places, texture, shape: layer.createShape({ position, indices: quadIndices(1) }) };
    requestDraw();
  }

  // One is painted at a time, and then the last that was asked for. After a failure, the next rest asks again.
  async function paintWanted() {
    for (let job; job !== wanted;) {
      job = wanted;
      await inWorker("chart", job).then(
        (chart) => show(job.sheet, chart),
        () => (askedKey = null),
      );
    }
    wanted = null;
  }

  const opacityAt = (radius) => (shown ? clamp((10 * radius) / CHART_RADIUS - 9, 0, 1) : 0);

  return {
    setSource(url) {
      tilesUrl = url && new URL(url, document.baseURI).href;
    },
    /** Has the chart painted for a view at rest. `sunHeight` is the sine of the sun's in its middle. */
    follow({ view, frame, pixelRatio, sunHeight }) {
      if (!tilesUrl || view.radius < CHART_RADIUS) return;
      const daylight =
        Math.round(DUSK.steps * clamp((sunHeight - DUSK.from) / (DUSK.to - DUSK.from), 0, 1)) / DUSK.steps;
      const job = { tilesUrl, sheet: sheetFor(view, frame, pixelRatio), daylight };
      if (JSON.stringify(job) === askedKey) return;
      const isIdle = wanted === null;
      [wanted, askedKey] = [job, JSON.stringify(job)];
      if (isIdle) paintWanted();
    },
    /** The towns and summits to name at this radius, the best known first. */
    placesAt: (radius) => (opacityAt(radius) === 1 ? shown.places : null),
    draw(view, { radius }) {
      if (opacityAt(radius) > 0)
        layer.draw([shown.shape], { ...view, chart: shown.texture, opacity: opacityAt(radius) });
    },
  };
}
