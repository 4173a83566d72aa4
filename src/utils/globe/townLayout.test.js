import { vectorOf } from "../geo/sphere";
import { createProjection } from "./projection";
import { layOutTowns } from "./townLayout";

const projection = createProjection({ lat: 0, lng: 0, radius: 3000 }, { x: 200, y: 400, width: 400, height: 800 });
const town = (name, lng, fromRadius = 1280) => ({ name, fromRadius, ...vectorOf({ lat: 0, lng }) });
const layOut = (towns, markers = []) =>
  layOutTowns(towns, markers, projection).map(({ town, y }) => [town.name, Math.round(y)]);

test("names appear by zoom, on the near side only, and never over each other", () => {
  const towns = [town("First", 0), town("Behind", 180), town("Crowded", 0.2), town("Small", 3, 5120)];
  expect(layOut(towns)).toEqual([["First", 400]]);
});

test("a name steps below its marker, then above, then gives way", () => {
  const markerAt = (y) => ({ x: 200, y, radius: 13 });
  expect(layOut([town("First", 0)], [400].map(markerAt))).toEqual([["First", 423]]);
  expect(layOut([town("First", 0)], [400, 440].map(markerAt))).toEqual([["First", 377]]);
  expect(layOut([town("First", 0)], [400, 440, 360].map(markerAt))).toEqual([]);
});
