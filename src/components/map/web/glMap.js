import { MAX_ZOOM, MIN_ZOOM, wrapLng } from "../../../utils/geo/viewport";
import { FLIGHT_MS, TILT_DEGREES } from "../mapStyling";
import { followTiles } from "./followTiles";
import { SHAPE_SOURCE, shapeFeatures, withShapes } from "./shapeLayers";
import { withholdHover } from "./withholdHover";
import { withholdTaps } from "./withholdTaps";

// MapLibre's world is 512 points wide at zoom 0, and ours 256.
const ZOOM_OFFSET = 1;
const SNAPSHOT_WAIT_MS = 5000;

const placeOf = ({ lat, lng, zoom }) => ({ center: [lng, lat], zoom: zoom - ZOOM_OFFSET });
const isSameList = (a, b) => a.length === b.length && a.every((item, index) => item === b[index]);
const toggle = (handler, isOn) => (isOn ? handler.enable() : handler.disable());

/** The map drawn by MapLibre, with the methods of plainMap.js. Throws where there is no WebGL. */
export function createGlMap(maplibre, container, { viewpoint, scene: firstScene, onMove, onIdle, onLost, onTrouble }) {
  let scene = firstScene;
  let drawnShapes = scene.shapes;
  const pitch = () => (scene.isTilted ? TILT_DEGREES : 0);
  const map = new maplibre.Map({
    container,
    ...placeOf(viewpoint),
    pitch: pitch(),
    style: withShapes(scene.style, scene.shapes),
    minZoom: MIN_ZOOM - ZOOM_OFFSET,
    maxZoom: MAX_ZOOM - ZOOM_OFFSET,
    attributionControl: false,
    trackResize: false,
    boxZoom: false,
    validateStyle: false,
    // A fade redraws the whole map for its length after every move.
    fadeDuration: 0,
    locale: { "Map.Title": scene.label },
  });
  if (!map.painter) throw new Error("WebGL is unavailable");

  function applyGestures() {
    const { isTilted, isFlat, isPanEnabled } = scene;
    toggle(map.dragPan, isPanEnabled);
    toggle(map.doubleClickZoom, !isFlat);
    toggle(map.dragRotate, isTilted);
    toggle(map.touchPitch, isTilted);
    for (const handler of [map.touchZoomRotate, map.keyboard])
      handler[isTilted ? "enableRotation" : "disableRotation"]();
    // A tap and then a drag would zoom, which is how a corner is placed and then adjusted.
    // MapLibre's public switch would turn off pinching too.
    toggle(map.touchZoomRotate._tapDragZoom, !isFlat);
  }

  function drawShapes() {
    const source = map.getSource(SHAPE_SOURCE);
    if (!source || isSameList(scene.shapes, drawnShapes)) return;
    drawnShapes = scene.shapes;
    source.setData(shapeFeatures(drawnShapes));
  }

  applyGestures();
  withholdHover(map.getCanvas());
  // A tap zooms a map that is not flat, and stops one that glides.
  withholdTaps(map.getCanvas(), () => scene.isFlat && !map.isMoving());
  map.on("style.load", drawShapes);
  map.on("move", onMove);
  map.on("moveend", onIdle);
  map.on("webglcontextlost", onLost);
  const stopFollowingTiles = followTiles(map, onTrouble);

  return {
    overlayParent: map.getCanvasContainer(),
    getViewpoint() {
      const { lat, lng } = map.getCenter();
      return { lat, lng: wrapLng(lng), zoom: map.getZoom() + ZOOM_OFFSET };
    },
    isTilted: () => map.getPitch() !== 0 || map.getBearing() !== 0,
    project({ lat, lng }) {
      const centerLng = map.getCenter().lng;
      return map.project([centerLng + wrapLng(lng - centerLng), lat]);
    },
    unproject({ x, y }) {
      const { lat, lng } = map.unproject([x, y]);
      return { lat, lng: wrapLng(lng) };
    },
    moveTo(target, isFlying) {
      const options = { ...placeOf(target), bearing: 0, pitch: pitch() };
      if (isFlying) map.flyTo({ ...options, duration: FLIGHT_MS });
      else map.jumpTo(options);
    },
    show(next) {
      const previous = scene;
      scene = next;
      if (next.style !== previous.style) {
        drawnShapes = next.shapes;
        map.setStyle(withShapes(next.style, drawnShapes), { validate: false });
      } else drawShapes();
      if (next.isTilted !== previous.isTilted) map.easeTo({ pitch: pitch(), bearing: 0 });
      if (["isTilted", "isFlat", "isPanEnabled"].some((name) => next[name] !== previous[name])) applyGestures();
    },
    resize: () => map.resize(),
    async drawnCanvas() {
      map.triggerRepaint();
      await Promise.race([map.once("idle"), new Promise((resolve) => setTimeout(resolve, SNAPSHOT_WAIT_MS))]);
      // The drawing buffer can be read only in the task that drew it.
      map.redraw();
      return map.getCanvas();
    },
    destroy() {
      stopFollowingTiles();
      map.off("moveend", onIdle);
      map.off("webglcontextlost", onLost);
      map.remove();
    },
  };
}
