import { COLORS } from "../../../theme/tokens";
import { createViewport, MAX_MAP_LAT, MAX_ZOOM, MIN_ZOOM, shiftViewpoint } from "../../../utils/geo/viewport";
import { watchGestures } from "../../../utils/gestures/watchGestures";
import { clamp } from "../../../utils/math";
import { paintShapes } from "./shapePaths";

/** A map with no ground: shapes on a 2D canvas that pans and zooms, so that measuring goes on without WebGL. */
export function createPlainMap(container, { viewpoint: firstViewpoint, scene: firstScene, onMove, onIdle }) {
  let [viewpoint, scene] = [firstViewpoint, firstScene];
  let size, frame;
  const canvas = container.appendChild(document.createElement("canvas"));
  canvas.style.cssText = "position:absolute;inset:0;width:100%;height:100%";
  const viewport = () => createViewport({ ...viewpoint, ...size });

  function paint() {
    const context = canvas.getContext("2d");
    context.fillStyle = scene.isDark ? COLORS.ink : COLORS.page;
    context.fillRect(0, 0, canvas.width, canvas.height);
    paintShapes(canvas, scene.shapes, viewport());
  }

  // Where MapLibre is at hand, it takes over before the first frame, and nothing is painted at all.
  function paintSoon() {
    cancelAnimationFrame(frame);
    frame = requestAnimationFrame(paint);
  }

  function resize() {
    size = { width: container.clientWidth, height: container.clientHeight };
    Object.assign(canvas, { width: size.width * devicePixelRatio, height: size.height * devicePixelRatio });
    paintSoon();
  }

  function place({ lat, lng, zoom }) {
    viewpoint = { lat: clamp(lat, -MAX_MAP_LAT, MAX_MAP_LAT), lng, zoom: clamp(zoom, MIN_ZOOM, MAX_ZOOM) };
    paintSoon();
    onMove();
  }

  // The ground that was under `from` ends up under `to`.
  function handleGesture({ from, to, scale }) {
    if (!scene.isPanEnabled) return;
    const held = { ...viewport().unproject(from), zoom: clamp(viewpoint.zoom + Math.log2(scale), MIN_ZOOM, MAX_ZOOM) };
    place(shiftViewpoint(held, size.width / 2 - to.x, size.height / 2 - to.y));
  }

  resize();
  watchGestures(container, { onMove: handleGesture, onRelease: () => onIdle() });

  return {
    overlayParent: container,
    getViewpoint: () => viewpoint,
    isTilted: () => false,
    project: (point) => viewport().project(point),
    unproject: (position) => viewport().unproject(position),
    moveTo(target) {
      place(target);
      onIdle();
    },
    show(next) {
      scene = next;
      paintSoon();
    },
    resize,
    async drawnCanvas() {
      paint();
      return canvas;
    },
    destroy() {
      cancelAnimationFrame(frame);
      canvas.remove();
    },
  };
}
