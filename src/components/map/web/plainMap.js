import { COLORS, SHAPE_FILL_OPACITY } from "../../../theme/tokens";
import { drawnOutline } from "../../../utils/geo/drawnOutline";
import { createViewport, MAX_MAP_LAT, MAX_ZOOM, MIN_ZOOM, shiftViewpoint } from "../../../utils/geo/viewport";
import { watchGestures } from "../../../utils/gestures/watchGestures";
import { clamp } from "../../../utils/math";
import { strokesOf } from "../mapStyling";

const outlines = new WeakMap();

function paintShape(context, viewport, shape) {
  if (!outlines.has(shape)) outlines.set(shape, drawnOutline(shape));
  const { lines, fill } = outlines.get(shape);
  if (lines.length === 0) return;
  const [startLng, startLat] = lines[0][0];
  const startX = viewport.project({ lat: startLat, lng: startLng }).x;
  const trace = (rings) => {
    context.beginPath();
    for (const ring of rings) {
      ring.forEach(([lng, lat], index) => {
        const x = startX + ((lng - startLng) / 360) * viewport.worldSize;
        context[index === 0 ? "moveTo" : "lineTo"](x, viewport.project({ lat, lng }).y);
      });
    }
  };
  Object.assign(context, { fillStyle: shape.color, strokeStyle: shape.color, globalAlpha: SHAPE_FILL_OPACITY });
  trace(fill);
  context.fill("evenodd");
  trace(lines);
  for (const { width, opacity } of strokesOf(shape)) {
    Object.assign(context, { lineWidth: width, globalAlpha: opacity, lineCap: "round", lineJoin: "round" });
    context.stroke();
  }
}

/** A map with no ground: shapes on a 2D canvas that pans and zooms, so that measuring goes on without WebGL. */
export function createPlainMap(container, { viewpoint: firstViewpoint, scene: firstScene, onMove, onIdle }) {
  let [viewpoint, scene] = [firstViewpoint, firstScene];
  let size, frame;
  const canvas = container.appendChild(document.createElement("canvas"));
  canvas.style.cssText = "position:absolute;inset:0;width:100%;height:100%";
  const viewport = () => createViewport({ ...viewpoint, ...size });

  function paint() {
    const context = canvas.getContext("2d");
    context.setTransform(devicePixelRatio, 0, 0, devicePixelRatio, 0, 0);
    Object.assign(context, { fillStyle: scene.isDark ? COLORS.ink : COLORS.page, globalAlpha: 1 });
    context.fillRect(0, 0, size.width, size.height);
    for (const shape of scene.shapes) paintShape(context, viewport(), shape);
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
    async snapshot() {
      paint();
      return canvas.toDataURL("image/jpeg", 0.92);
    },
    destroy() {
      cancelAnimationFrame(frame);
      canvas.remove();
    },
  };
}
