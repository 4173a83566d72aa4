// Sample Town: a small OpenStreetMap extract of our own making, laid over empty countryside. Nothing in it is real.
import fs from "node:fs";
import path from "node:path";
import { pointAt } from "../../src/utils/geo/geodesic.js";
import { encodeOsm } from "./osmFile.js";

const CENTER = { lat: 46.62, lng: 2.52 };
const GRID_M = [-1200, -800, -400, 0, 400, 800, 1200];
const STREETS = ["Alder", "Birch", "Cedar", "Main", "Elm", "Fir", "Gorse"];
const AVENUES = ["First", "Second", "Third", "Market", "Fifth", "Sixth", "Seventh"];

/** The point so many metres east and north of the centre of Sample Town. */
export const samplePoint = (eastM, northM) => pointAt(pointAt(CENTER, 90, eastM), 0, northM);

const rectangle = (east, north, width, height) => [
  [east, north],
  [east + width, north],
  [east + width, north + height],
  [east, north + height],
  [east, north],
];

/** Collects OSM elements at `[eastM, northM]` positions. Ways that pass the same position share a node there. */
export function sketchRegion(firstId = 1) {
  const elements = [];
  const nodeIds = new Map();
  const add = (element) => elements[elements.push({ ...element, id: firstId + elements.length }) - 1].id;
  const node = (position, tags) => add({ type: "node", ...samplePoint(...position), tags });
  const sharedNode = (position) =>
    nodeIds.get(`${position}`) ?? nodeIds.set(`${position}`, node(position)).get(`${position}`);
  const way = (positions, tags) => add({ type: "way", refs: positions.map(sharedNode), tags });
  return {
    elements,
    node,
    way,
    box: (box, tags) => way(rectangle(...box), tags),
    area: (ways, tags) =>
      add({
        type: "relation",
        members: ways.map(([role, ref]) => ({ type: "way", role, ref })),
        tags: { type: "multipolygon", ...tags },
      }),
  };
}

export function sampleElements() {
  const { elements, node, way, box, area } = sketchRegion();
  for (const [index, offset] of GRID_M.entries()) {
    const highway = offset === 0 ? "secondary" : "residential";
    way(
      GRID_M.map((east) => [east, offset]),
      { highway, name: `${STREETS[index]} Street` },
    );
    way(
      GRID_M.map((north) => [offset, north]),
      { highway, name: `${AVENUES[index]} Avenue` },
    );
  }
  way(
    [
      [0, 0],
      [200, 200],
      [400, 400],
    ],
    { highway: "footway", name: "Park Walk" },
  );

  node([10, 10], { place: "village", name: "Sample Town", "name:de": "Musterdorf", population: "900" });
  node([60, 15], { amenity: "restaurant", name: "Café Éléphant" });
  node([-500, 15], { amenity: "fast_food", name: "Sample Snacks" });
  node([815, 100], { amenity: "fuel" });
  node([-385, 600], { tourism: "museum", name: "Sample Museum", "name:ja": "見本博物館" });
  node([-100, -15], { shop: "bakery", name: "Große Bäckerei" });
  box([100, -40, 30, 20], { building: "hotel", tourism: "hotel", name: "Sample Hotel", "building:levels": "4" });
  box([-230, 15, 20, 10], {
    building: "house",
    height: "7.5 m",
    "addr:housenumber": "12",
    "addr:street": "Main Street",
    "addr:postcode": "00000",
  });
  box([100, 100, 250, 250], { leisure: "park", name: "Sample Park" });

  // A field of 300 by 200 m, mapped as two half outlines, with a pond of 50 by 40 m.
  const field = rectangle(450, -350, 300, 200);
  const pond = box([550, -280, 50, 40], { natural: "water" });
  area(
    [
      ["outer", way(field.slice(0, 3))],
      ["outer", way(field.slice(2).reverse())],
      ["inner", pond],
    ],
    { landuse: "farmland" },
  );
  return elements;
}

/** Writes sample-town.osm.pbf: streets every 400 m, out to 1,200 m on each side of `center`. */
export function writeSampleRegion(dir) {
  const file = path.join(dir, "sample-town.osm.pbf");
  fs.writeFileSync(file, encodeOsm(sampleElements()));
  return { file, center: CENTER };
}
