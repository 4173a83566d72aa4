import { byKind, byZoom, kindIn, tileLayer } from "./baseMapStyleExpressions";

const FIELDS = ["farmland", "orchard", "meadow", "park", "pitch"];

const fill = (id, sourceLayer, color, rest) =>
  tileLayer(id, "fill", sourceLayer, { paint: { "fill-color": color }, ...rest });

// Land arrives in pieces, and smoothing their edges would show the seams.
const seamless = (color) => ({ paint: { "fill-color": color, "fill-antialias": false } });

/** Sea, land, land use and water, from the bottom up. */
export const groundLayers = (colors) => [
  { id: "blank", type: "background", paint: { "background-color": colors.blank } },
  tileLayer("sea", "fill", "sea", seamless(colors.water)),
  tileLayer("land", "fill", "land", seamless(colors.land)),
  tileLayer("shore-sea", "fill", "shore", { filter: kindIn("sea"), ...seamless(colors.water) }),
  tileLayer("shore-land", "fill", "shore", { filter: kindIn("land"), ...seamless(colors.land) }),
  tileLayer("ground", "fill", "ground", {
    layout: { "fill-sort-key": ["get", "order"] },
    paint: { "fill-color": byKind(colors.ground, colors.land), "fill-opacity": byZoom({ 7: 0, 10: 1 }) },
  }),
  tileLayer("field-edges", "line", "ground", {
    minzoom: 13,
    filter: kindIn(...FIELDS),
    paint: {
      "line-color": colors.fieldEdge,
      "line-width": byZoom({ 13: 0.4, 17: 1.2 }),
      "line-opacity": byZoom({ 13: 0, 15: 0.8 }),
    },
  }),
  tileLayer("waterways", "line", "waterways", {
    layout: { "line-cap": "round", "line-join": "round" },
    paint: {
      "line-color": colors.water,
      "line-width": byZoom(
        { 9: byKind({ river: 0.7 }, 0), 13: byKind({ river: 2.2 }, 0.6), 19: byKind({ river: 26 }, 7) },
        1.4,
      ),
    },
  }),
  fill("water", "water", colors.water),
  fill("piers", "piers", colors.land),
];

export const borderLayers = (colors) => [
  tileLayer("borders", "line", "borders", {
    layout: { "line-join": "round" },
    paint: {
      "line-color": colors.border,
      "line-width": byZoom({ 1: 0.5, 5: 1, 12: 1.6 }),
      "line-opacity": byZoom({ 0: 0.5, 4: 0.85 }),
    },
  }),
];

export const buildingLayers = (colors, buildings3d) => [
  tileLayer("barriers", "line", "barriers", {
    paint: { "line-color": colors.barrier, "line-width": byZoom({ 15: 0.4, 19: 1.4 }) },
  }),
  tileLayer("buildings", "fill", "buildings", {
    paint: { "fill-color": colors.building, "fill-opacity": byZoom({ 13: 0.4, 15: 1 }) },
  }),
  tileLayer("building-edges", "line", "buildings", {
    minzoom: 14,
    paint: {
      "line-color": colors.buildingEdge,
      "line-width": byZoom({ 14: 0.3, 18: 1.2 }),
      "line-opacity": byZoom({ 14: 0, 16: 1 }),
    },
  }),
  ...(buildings3d ? [raisedBuildings(colors)] : []),
];

const raisedBuildings = (colors) =>
  tileLayer("buildings-3d", "fill-extrusion", "buildings", {
    minzoom: 14,
    paint: {
      "fill-extrusion-color": colors.building,
      "fill-extrusion-height": byZoom({ 14: 0, 15: ["get", "height"] }),
      "fill-extrusion-opacity": 0.9,
    },
  });
