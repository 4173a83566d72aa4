// A third device pixel a point costs twice the power, and can hardly be seen.
const MAX_PIXEL_RATIO = 2;

/**
 * A canvas that fills the page and draws only on demand. Set `stage.onDraw = (nowMs) => isStillMoving`, and call
 * `requestDraw()` after a change. `width` and `height` are in points. Throws where there is no WebGL 2.
 */
export function createStage({ onLost, ...contextOptions }) {
  const canvas = document.body.appendChild(document.createElement("canvas"));
  const gl = canvas.getContext("webgl2", { alpha: false, antialias: false, depth: false, ...contextOptions });
  if (!gl) throw new Error("WebGL 2 is not available");
  let frame = null;
  let isActive = true;

  const canDraw = () => isActive && !document.hidden && window.innerWidth > 0 && window.innerHeight > 0;

  function fitWindow() {
    const pixelRatio = Math.min(window.devicePixelRatio, MAX_PIXEL_RATIO);
    const { innerWidth: width, innerHeight: height } = window;
    // A hidden frame has no size, and keeps the one it had.
    if (width === 0 || height === 0) return;
    if (width === stage.width && height === stage.height && pixelRatio === stage.pixelRatio) return;
    Object.assign(stage, { width, height, pixelRatio });
    Object.assign(canvas, { width: Math.floor(width * pixelRatio), height: Math.floor(height * pixelRatio) });
  }

  function draw() {
    frame = null;
    if (!canDraw() || gl.isContextLost()) return;
    fitWindow();
    if (stage.onDraw?.(performance.now())) stage.requestDraw();
  }

  const stage = {
    gl,
    canvas,
    width: 1,
    height: 1,
    pixelRatio: 1,
    onDraw: null,
    requestDraw() {
      if (canDraw()) frame ??= requestAnimationFrame(draw);
    },
    setActive(value) {
      // A browser holds back the frames of a page that is covered, so none is left waiting.
      cancelAnimationFrame(frame);
      [isActive, frame] = [value, null];
      stage.requestDraw();
    },
  };

  fitWindow();
  window.addEventListener("resize", stage.requestDraw);
  document.addEventListener("visibilitychange", stage.requestDraw);
  canvas.addEventListener("webglcontextlost", onLost);
  // Browsers allow few contexts at once, and would otherwise hold this one until it is collected.
  window.addEventListener("pagehide", () => gl.getExtension("WEBGL_lose_context")?.loseContext());
  return stage;
}
