import { vectorOf } from "../geo/sphere";
import { createProjection } from "./projection";
import { layOutTowns, namingOrder } from "./townLayout";

const projection = createProjection({ lat: 0, lng: 0, radius: 3000 }, { x: 200, y: 400, width: 400, height: 800 });
const town = (name, lng, fromRadius = 1280) => ({ name, fromRadius, ...vectorOf({ lat: 0, lng }) });
const layOut = (towns, markers = []) =>
  layOutTowns(towns, markers, projection).map(({ town, y }) => [town.name, Math.round(y)]);

test("names appear by zoom, on the near side only, and never over each other", () => {
  const towns = [town("First", 0), town("Behind", 180), town("Crowded", 0.2), town("Small", 3, 5120)];
  expect(layOut(towns)).toEqual([["First", 400]]);
});

test("a name steps below its marker, then above, then beside it, then gives way", () => {
  const markerAt = (y) => ({ x: 200, y, radius: 13 });
  expect(layOut([town("First", 0)], [400].map(markerAt))).toEqual([["First", 423]]);
  expect(layOut([town("First", 0)], [400, 440].map(markerAt))).toEqual([["First", 377]]);
  const column = [400, 440, 360].map(markerAt);
  expect(layOutTowns([town("First", -0.1)], column, projection).map(({ x }) => x)).toEqual([168]);
  expect(layOut([town("First", -0.1)], [...column, { ...column[0], x: 160 }])).toEqual([]);
});

test("a famous summit is named before a village, and the village before a tarn or a lesser peak", () => {
  const towns = [
    { name: "Turin", kind: "city" },
    { name: "Zermatt", kind: "village" },
  ];
  const landforms = [
    { name: "Schwarzsee", kind: "lake", rank: -15_000 },
    { name: "Mettelhorn", kind: "peak", rank: -18_000 },
    { name: "Matterhorn", kind: "peak", rank: -520_000 },
  ];
  const names = namingOrder(towns, landforms).map(({ name }) => name);
  expect(names).toEqual(["Turin", "Matterhorn", "Zermatt", "Mettelhorn", "Schwarzsee"]);
});
