// The webcam globe. components/webcams/Globe.js is the other end of its messages.
import { dot, vectorOf } from "../../utils/geo/sphere.js";
import { subsolarPoint } from "../../utils/geo/sun.js";
import { clustersAt, levelAt } from "../../utils/globe/clusters.js";
import { readTree } from "../../utils/globe/clusterTree.js";
import { clusterUnder, layOutMarkers } from "../../utils/globe/markerLayout.js";
import { approach } from "../../utils/globe/motion.js";
import { openCluster, viewAround } from "../../utils/globe/picking.js";
import { pictureSpots } from "../../utils/globe/pictureSpots.js";
import { createPilot, FRAME_MS } from "../../utils/globe/pilot.js";
import { createProjection } from "../../utils/globe/projection.js";
import { PAGE_STATUS } from "../../utils/pages/messages.js";
import { send } from "../shared/bridge.js";
import { watchGestures } from "../../utils/gestures/watchGestures.js";
import { startPage } from "../shared/startPage.js";
import { inWorker } from "./inWorker.js";
import { createScene } from "./scene.js";

/** The clock tells roughly where the user is, with no need to ask: the sun crosses a degree in four minutes. */
const homeView = () => ({ lat: 28, lng: -new Date().getTimezoneOffset() / 4 });

const giveUp = () => send({ type: PAGE_STATUS.unavailable });

function setUpGlobe(stage) {
  const scene = createScene(stage);
  const isCalm = matchMedia("(prefers-reduced-motion: reduce)").matches;
  const pilot = createPilot({ size: stage, start: homeView(), isCalm });
  let clusters = { cameras: [], levels: [] };
  let [placedMarkers, selectedClusters] = [[], []];
  let [selected, focus, level, lastMs, awaitedMarkers] = [null, null, null, null, null];
  let isHeld = false;

  const surroundings = () => ({ cameras: clusters.cameras, homeRadius: pilot.homeRadius });

  function draw(nowMs) {
    const isFlying = pilot.advance(nowMs);
    const { view, frame } = pilot;
    const goalLevel = levelAt(view.radius);
    level = isCalm ? goalLevel : approach(level ?? goalLevel, goalLevel, lastMs ? nowMs - lastMs : FRAME_MS, 0.02);
    const projection = createProjection(view, frame);
    placedMarkers = layOutMarkers(clusters.levels, level, projection);
    scene.draw({ projection, frame, placedMarkers, selectedClusters });

    const isMoving = isFlying || level !== goalLevel;
    lastMs = isMoving ? nowMs : null;
    if (!isMoving && !isHeld && !awaitedMarkers) {
      const sun = vectorOf(subsolarPoint(new Date()));
      scene.chart.follow({ view, frame, pixelRatio: stage.pixelRatio, sunHeight: dot(sun, projection.front) });
      const spots = pictureSpots(placedMarkers, projection, sun).join(";");
      send({ type: "rest", view, spots });
      stage.canvas.dataset.rest = JSON.stringify({ view, frame });
    }
    return isMoving;
  }

  function tap(point) {
    const cluster = clusterUnder(placedMarkers, point);
    const { view, spot = null } = cluster ? openCluster(cluster, surroundings()) : {};
    if (view) pilot.flyTo(view);
    send({ type: "pick", spot });
    return cluster !== null;
  }

  function select(point) {
    selected = point;
    selectedClusters = point ? clustersAt(clusters, point) : [];
  }

  function takeTree(tree) {
    [clusters, awaitedMarkers, placedMarkers] = [readTree(awaitedMarkers, tree), null, []];
    select(selected);
    // A country's cameras arrive after the flight to it has begun.
    if (focus) pilot.flyTo(viewAround(focus, surroundings()));
    stage.requestDraw();
  }

  /** The same handlers, each asking for a new picture. */
  function redrawing(handlers) {
    const wrap = (handle) => (input) => {
      delete stage.canvas.dataset.rest;
      stage.requestDraw();
      return handle(input);
    };
    return Object.fromEntries(Object.entries(handlers).map(([name, handle]) => [name, wrap(handle)]));
  }

  watchGestures(
    stage.canvas,
    redrawing({
      onTouch() {
        focus = null;
        pilot.touch();
      },
      onMove(move) {
        [focus, isHeld] = [null, true];
        pilot.drag(move);
      },
      onRelease(release) {
        isHeld = false;
        pilot.release(release);
      },
      onTap: tap,
      onDoubleTap: pilot.zoomAt,
    }),
  );

  // The app's messages are taken while the pictures are still being decoded.
  scene.loading.then(() => {
    stage.onDraw = draw;
    stage.requestDraw();
  }, giveUp);

  return redrawing({
    start({ colors, view, tilesUrl, credit }) {
      scene.setCredit(credit);
      scene.chart.setSource(tilesUrl);
      scene.setColors(colors);
      if (view) pilot.jumpTo(view);
    },
    layout({ isShown, insets }) {
      stage.setActive(isShown);
      pilot.setInsets(insets);
      if (selected && isShown) pilot.reveal(selected);
    },
    markers({ markers }) {
      awaitedMarkers = markers;
      inWorker("cluster", markers).then((tree) => markers === awaitedMarkers && takeTree(tree), giveUp);
    },
    pictures: ({ pictures }) => scene.setPictures(pictures),
    select({ point }) {
      select(point);
      if (point) pilot.reveal(point);
    },
    focus({ point }) {
      focus = point;
      if (point) pilot.flyTo(viewAround(point, surroundings()));
    },
  });
}

startPage(setUpGlobe, { stencil: true });
