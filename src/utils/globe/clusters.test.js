// Clustering, layout and picking, which only make sense together.
import fc from "fast-check";
import { wrapLng } from "../geo/viewport";
import { clamp } from "../math";
import { camerasOf, clustersAt, levelAt, MARKER_SPACING, radiusOfLevel } from "./clusters";
import { buildTree, readTree } from "./clusterTree";
import { clusterUnder, layOutMarkers } from "./markerLayout";
import { openCluster, viewAround } from "./picking";
import { pictureSpots } from "./pictureSpots";
import { createProjection, MAX_RADIUS } from "./projection";

const FRAME = { x: 195, y: 422, width: 390, height: 844 };
const HOME_RADIUS = 180;

const clusterMarkers = (markers) => readTree(markers, buildTree(markers));
const clustersOf = (cameras) =>
  clusterMarkers({
    lat: cameras.map(([lat]) => Math.round(lat * 1e4)),
    lng: cameras.map(([, lng]) => Math.round(lng * 1e4)),
    flags: cameras.map(([, , flags = 0]) => flags),
  });
const markersIn = ({ levels }, view) => layOutMarkers(levels, levelAt(view.radius), createProjection(view, FRAME));
const open = (cluster, { cameras }) => openCluster(cluster, { cameras, homeRadius: HOME_RADIUS });

// Crowds of every size, poles and the antimeridian included.
const between = (min, max) => fc.double({ min, max, noNaN: true });
const crowd = fc
  .tuple(
    between(-90, 90),
    between(-180, 180),
    fc.constantFrom(0, 0.05, 1, 30),
    fc.array(fc.tuple(between(-1, 1), between(-1, 1), fc.nat(7)), { minLength: 1 }),
  )
  .map(([lat, lng, spread, offsets]) =>
    offsets.map(([north, east, flags]) => [clamp(lat + north * spread, -90, 90), wrapLng(lng + east * spread), flags]),
  );
const catalogues = fc.array(crowd, { minLength: 1, maxLength: 6 }).map((crowds) => crowds.flat());
const checkCatalogues = (holds) => fc.assert(fc.property(catalogues, holds), { seed: 3, numRuns: 120 });

test("every level counts each camera once, by category and by life", () => {
  checkCatalogues((cameras) => {
    for (const level of clustersOf(cameras).levels) {
      const total = (count) => level.reduce((sum, cluster) => sum + count(cluster), 0);
      expect(total(({ count }) => count)).toBe(cameras.length);
      expect(total(({ live }) => live)).toBe(cameras.filter(([, , flags]) => flags >= 4).length);
      expect(total(({ tally }) => tally[2])).toBe(cameras.filter(([, , flags]) => flags % 4 === 2).length);
    }
  });
});

test("markers keep a thumb's width apart at every latitude", () => {
  checkCatalogues((cameras) => {
    clustersOf(cameras).levels.forEach((clusters, level) => {
      const gaps = clusters.flatMap((a, at) =>
        clusters.slice(0, at).map((b) => Math.hypot(a.x - b.x, a.y - b.y, a.z - b.z)),
      );
      expect(Math.min(...gaps) * radiusOfLevel(level)).toBeGreaterThan(MARKER_SPACING - 1e-6);
    });
  });
});

test("tapping on reaches every camera: each tap splits a cluster, or picks a box that holds all of it", () => {
  checkCatalogues((cameras) => {
    const clusters = clustersOf(cameras);
    for (const cluster of clusters.levels.flat()) {
      const { view, spot } = open(cluster, clusters);
      if (view) {
        const parts = camerasOf(cluster).map((camera) => clustersAt(clusters, camera)[levelAt(view.radius)]);
        expect(new Set(parts).size).toBeGreaterThan(1);
        expect(view.radius).toBeLessThanOrEqual(MAX_RADIUS);
        continue;
      }
      const [south, west, north, east] = spot.box;
      const eastOf = (lng) => (lng - west + 720 + 1e-6) % 360;
      const isInBox = ({ lat, lng }) => lat >= south && lat <= north && eastOf(lng) <= eastOf(east) + 1e-6;
      expect(camerasOf(cluster).every(isInBox)).toBe(true);
      expect(spot.count).toBe(clusters.cameras.filter(isInBox).length);
    }
  });
});

test("cameras at one spot are picked together from any height, across the antimeridian too", () => {
  const clusters = clustersOf([
    [-16.8, 179.99],
    [-16.81, -179.99],
  ]);
  expect(open(clusters.levels.at(-1)[0], clusters)).toEqual({
    spot: { lat: -16.8, lng: 179.99, count: 2, box: [-16.81, 179.99, -16.8, -179.99] },
  });
});

test("the far side is neither drawn nor hit", () => {
  const clusters = clustersOf([
    [0, 180],
    [0, 100],
  ]);
  expect(markersIn(clusters, { lat: 0, lng: 0, radius: HOME_RADIUS })).toEqual([]);
  expect(clusterUnder(markersIn(clusters, { lat: 0, lng: 180, radius: HOME_RADIUS }), FRAME).count).toBe(1);
});

test("a finger may miss a dot by a little, but not by a lot", () => {
  const markers = markersIn(clustersOf([[0, 0]]), { lat: 0, lng: 0, radius: HOME_RADIUS });
  expect(clusterUnder(markers, { x: FRAME.x + 22, y: FRAME.y })).not.toBeNull();
  expect(clusterUnder(markers, { x: FRAME.x + 30, y: FRAME.y })).toBeNull();
});

test("a country's view fits its mainland, not the rest of the world", () => {
  const mainland = Array.from({ length: 20 }, (_, at) => [43 + at * 0.35, 2]);
  const view = viewAround(
    { lat: 46, lng: 2 },
    { ...clustersOf([...mainland, ...Array(50).fill([40, -100])]), homeRadius: HOME_RADIUS },
  );
  const shown = markersIn(clustersOf(mainland), view).reduce((sum, { cluster }) => sum + cluster.count, 0);
  expect(view.radius).toBeGreaterThan(2000);
  expect(shown).toBe(20);
  expect(viewAround({ lat: 46, lng: 2 }, { cameras: [], homeRadius: HOME_RADIUS }).radius).toBeCloseTo(306);
});

test("a still that works is not counted as live", () => {
  const { levels } = clusterMarkers({ lat: [0, 0, 0], lng: [0, 0, 0], flags: [2, 2 + 4, 2 + 8] });
  expect(levels[0]).toMatchObject([{ count: 3, live: 1, tally: [0, 0, 3, 0] }]);
});

test("a town's view is of its valley, or wide enough for the nearest camera", () => {
  const radiusWith = (camera) =>
    viewAround({ lat: 46, lng: 7, isSpot: true }, { ...clustersOf([camera, [50, 10]]), homeRadius: HOME_RADIUS })
      .radius;
  expect(radiusWith([46.01, 7])).toBeGreaterThan(30_000);
  expect(radiusWith([47, 7])).toBeCloseTo((0.85 * HOME_RADIUS) / Math.sin(Math.PI / 180));
});

test("a flight to an area shows all of it", () => {
  const area = { lat: 46, lng: 7, isSpot: true, radiusM: 637_100 };
  const { radius } = viewAround(area, { ...clustersOf([[46, 7]]), homeRadius: HOME_RADIUS });
  expect(radius).toBeCloseTo((0.85 * HOME_RADIUS) / Math.sin(0.1));
});

test("the pictures in view are of working cameras first, one for each marker before any second, and never of links", () => {
  const [STILL, LINK] = [8, 16];
  const clusters = clustersOf([
    [0, 0],
    [0, 1, STILL],
    [0, 30],
    [0, -30, LINK],
    [0, 180, STILL],
  ]);
  const view = { lat: 0, lng: 0, radius: HOME_RADIUS };
  const spots = pictureSpots(markersIn(clusters, view), createProjection(view, FRAME), { x: 0, y: 0, z: 1 });
  expect(spots).toEqual(["0,10000", "0,300000", "0,0"]);
});
