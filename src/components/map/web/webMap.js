import { REQUEST_TIMEOUT_MS } from "../../../services/backend/client";
import { viewpointFitting } from "../../../utils/geo/bounds";
import { createViewport, metersPerPoint } from "../../../utils/geo/viewport";
import { createGlMap } from "./glMap";
import { loadMapLibre } from "./loadMapLibre";
import { createPlainMap } from "./plainMap";
import { followPresses } from "./presses";
import { createShapeSheet } from "./shapeSheet";

const WIDEST_ANCHOR = 4000;
const LONGEST_SLIDE = 400;
const GL_RETRY_MS = 2000;

function createLayer(parent, css = "") {
  const element = document.createElement("div");
  element.style.cssText = `position:absolute;inset:0;${css}`;
  parent?.append(element);
  return element;
}

/**
 * The web map outside React. It works at once as a plain map, hands over to MapLibre when that has loaded, and takes
 * over again if WebGL is lost. Children of `overlay` with data-lat and data-lng stay on that spot of the ground.
 * `onGroundChange` is told "drawn", "notLoaded" (it keeps trying) or "noWebGl".
 */
export function createWebMap(firstViewpoint) {
  const element = createLayer(null, "overflow:hidden;touch-action:none;user-select:none;-webkit-user-select:none");
  const overlay = createLayer(null, "pointer-events:none;will-change:transform");
  const sheet = createShapeSheet(overlay, LONGEST_SLIDE);
  let viewpoint = firstViewpoint;
  let asked = { shapes: [] };
  let scene, engine, host, placedAt, retryTimer;
  let size = { width: 0, height: 0 };
  let [isHeld, isGlWanted, isGl] = [false, false, false];

  let listeners = {};

  const emit = (name, value) => listeners[name]?.(value);
  const currentScene = () => ({ ...scene, isPanEnabled: scene.isPanEnabled && !isHeld });
  const viewportAt = (place) => createViewport({ ...place, ...size });

  function placeAnchors() {
    if (!engine) return;
    placedAt = viewpoint;
    overlay.style.transform = "";
    sheet.draw(viewportAt(placedAt));
    for (const { dataset, style } of overlay.children) {
      if (!dataset.lat) continue;
      const { x, y } = engine.project({ lat: Number(dataset.lat), lng: Number(dataset.lng) });
      style.transform = `translate(${x}px, ${y}px) translate(-50%, ${dataset.rise})`;
      if (!dataset.radius) continue;
      style.width = style.height = `${Math.min(WIDEST_ANCHOR, (2 * dataset.radius) / metersPerPoint(viewpoint))}px`;
    }
  }

  // A flat pan moves every anchor alike, so their layer slides as one, however many they are.
  function slideAnchors() {
    if (!placedAt || engine.isTilted() || Math.abs(viewpoint.zoom - placedAt.zoom) > 1e-6) return false;
    const { x, y } = engine.project(placedAt);
    const [right, down] = [x - size.width / 2, y - size.height / 2];
    if (Math.hypot(right, down) > LONGEST_SLIDE) return false;
    overlay.style.transform = `translate(${right}px, ${down}px)`;
    return true;
  }

  function handleMove() {
    viewpoint = engine.getViewpoint();
    if (!slideAnchors()) placeAnchors();
    emit("onViewpointChange", viewpoint);
  }

  function handleIdle() {
    viewpoint = engine.getViewpoint();
    placeAnchors();
    emit("onViewpointIdle", viewpoint);
  }

  function switchEngine(create) {
    const nextHost = createLayer(element);
    let next;
    try {
      next = create(nextHost, {
        viewpoint,
        scene: currentScene(),
        onMove: handleMove,
        onIdle: handleIdle,
        onLost: loseGl,
        onTrouble: (hasTrouble) => emit("onGroundChange", hasTrouble ? "notLoaded" : "drawn"),
      });
    } catch (error) {
      nextHost.remove();
      throw error;
    }
    engine?.destroy();
    host?.remove();
    [engine, host] = [next, nextHost];
    engine.overlayParent.append(overlay);
    handleMove();
  }

  function loseGl() {
    [isGlWanted, isGl] = [false, false];
    switchEngine(createPlainMap);
    retryTimer = setTimeout(tryGl, GL_RETRY_MS);
  }

  async function tryGl() {
    if (isGlWanted) return;
    isGlWanted = true;
    clearTimeout(retryTimer);
    retryTimer = setTimeout(emit, REQUEST_TIMEOUT_MS, "onGroundChange", "notLoaded");
    const maplibre = await loadMapLibre().catch(() => null);
    if (!isGlWanted || isGl) return;
    clearTimeout(retryTimer);
    if (!maplibre) {
      isGlWanted = false;
      retryTimer = setTimeout(tryGl, GL_RETRY_MS);
      emit("onGroundChange", "notLoaded");
      return;
    }
    try {
      switchEngine((...args) => createGlMap(maplibre, ...args));
      isGl = true;
    } catch {
      isGl = false;
    }
    emit("onGroundChange", isGl ? "drawn" : "noWebGl");
  }

  function resize() {
    const { clientWidth: width, clientHeight: height } = element;
    if (width === 0 || height === 0 || (width === size.width && height === size.height)) return;
    size = { width, height };
    engine?.resize();
    placeAnchors();
  }

  function move(target, isFlying) {
    if (engine) engine.moveTo(target, isFlying);
    else viewpoint = target;
  }

  const resizes = new ResizeObserver(resize);
  const cancelPress = followPresses(element, {
    isHeard: () => Boolean(listeners.onPress || listeners.onLongPress),
    onPress: (position) => emit("onPress", engine.unproject(position)),
    onLongPress: (position) => emit("onLongPress", engine.unproject(position)),
  });

  return {
    overlay,
    placeAnchors,
    emit,
    listen(next) {
      listeners = next;
    },
    /** Puts the map into `parent`, and returns a function that takes it out and frees it. */
    mount(parent) {
      parent.prepend(element);
      resizes.observe(element);
      return () => {
        resizes.disconnect();
        cancelPress();
        clearTimeout(retryTimer);
        engine?.destroy();
        host?.remove();
        element.remove();
        [engine, isGlWanted, isGl] = [null, false, false];
      };
    },
    /** Changes any of { style, shapes, label, isDark, isTilted, isFlat, isPanEnabled }. The first call gives all but shapes. */
    show(changes) {
      asked = { ...asked, ...changes };
      scene = { ...asked, shapes: sheet.take(asked) };
      if (engine) {
        engine.show(currentScene());
        sheet.draw(viewportAt(placedAt));
      } else {
        // Later sizes come from the observer, as asking for one makes the browser lay the page out early.
        resize();
        switchEngine(createPlainMap);
      }
      tryGl();
    },
    controls: {
      flyTo: (target) => move(target, true),
      jumpTo: (target) => move(target, false),
      fitPoints(points, padding) {
        resize();
        move(viewpointFitting(points, size, padding), true);
      },
      setPanEnabled(isEnabled) {
        isHeld = !isEnabled;
        engine?.show(currentScene());
      },
      snapshot: async () => sheet.pictureOver(await engine.drawnCanvas(), viewportAt(viewpoint)),
    },
  };
}
