import { cameraFitting } from "../../../utils/geo/bounds";
import { metersPerPoint } from "../../../utils/geo/viewport";
import { createGlMap, loadMapLibre } from "./glMap";
import { createPlainMap } from "./plainMap";
import { followPresses } from "./presses";

const WIDEST_ANCHOR = 4000;

function createLayer(parent, css = "") {
  const element = document.createElement("div");
  element.style.cssText = `position:absolute;inset:0;${css}`;
  parent?.append(element);
  return element;
}

/**
 * The web map outside React. It works at once as a plain map, hands over to MapLibre when that has loaded, and takes
 * over again if WebGL is lost. Children of `overlay` with data-lat and data-lng stay on that spot of the ground.
 */
export function createWebMap(firstCamera) {
  const element = createLayer(null, "overflow:hidden;touch-action:none;user-select:none;-webkit-user-select:none");
  const overlay = createLayer(null, "pointer-events:none");
  let camera = firstCamera;
  let scene, engine, host;
  let size = { width: 0, height: 0 };
  let [isHeld, isGlWanted, isGl] = [false, false, false];

  let listeners = {};

  const emit = (name, value) => listeners[name]?.(value);
  const currentScene = () => ({ ...scene, isPanEnabled: scene.isPanEnabled && !isHeld });

  function placeAnchors() {
    if (!engine) return;
    for (const { dataset, style } of overlay.children) {
      const { x, y } = engine.project({ lat: Number(dataset.lat), lng: Number(dataset.lng) });
      style.transform = `translate(${x}px, ${y}px) translate(-50%, ${dataset.rise})`;
      if (!dataset.radius) continue;
      style.width = style.height = `${Math.min(WIDEST_ANCHOR, (2 * dataset.radius) / metersPerPoint(camera))}px`;
    }
  }

  function handleMove() {
    camera = engine.getCamera();
    placeAnchors();
    emit("onCameraChange", camera);
  }

  const handleIdle = () => emit("onCameraIdle", engine.getCamera());

  function switchEngine(create) {
    const nextHost = createLayer(element);
    let next;
    try {
      next = create(nextHost, {
        camera,
        scene: currentScene(),
        onMove: handleMove,
        onIdle: handleIdle,
        onLost: loseGl,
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
    emit("onGroundChange", false);
  }

  async function tryGl() {
    if (isGlWanted) return;
    isGlWanted = true;
    try {
      const maplibre = await loadMapLibre();
      if (!isGlWanted || isGl) return;
      switchEngine((...args) => createGlMap(maplibre, ...args));
      isGl = true;
    } catch {
      isGl = false;
    }
    emit("onGroundChange", isGl);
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
    else camera = target;
  }

  const resizes = new ResizeObserver(resize);
  const cancelPress = followPresses(element, {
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
        engine?.destroy();
        host?.remove();
        element.remove();
        [engine, isGlWanted, isGl] = [null, false, false];
      };
    },
    /** `next` is { style, shapes, label, isDark, isTilted, isFlat, isPanEnabled }. */
    show(next) {
      scene = next;
      resize();
      if (engine) engine.show(currentScene());
      else switchEngine(createPlainMap);
      tryGl();
    },
    controls: {
      flyTo: (target) => move(target, true),
      jumpTo: (target) => move(target, false),
      fitPoints(points, padding) {
        resize();
        move(cameraFitting(points, size, padding), true);
      },
      setPanEnabled(isEnabled) {
        isHeld = !isEnabled;
        engine?.show(currentScene());
      },
      snapshot: () => engine.snapshot(),
    },
  };
}
