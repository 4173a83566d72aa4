import { byKind, byZoom, KIND, kindIn, tileLayer } from "./baseMapStyleExpressions";

// Points of width at each zoom, from the least road to the greatest. Close in, they near the roads' true widths.
const WIDTHS = {
  6: { service: 0, minor: 0, secondary: 0, primary: 0.3, motorway: 0.6 },
  10: { service: 0, minor: 0, secondary: 0.8, primary: 1.6, motorway: 2 },
  13: { service: 0.4, minor: 1.4, secondary: 2.8, primary: 3.8, motorway: 4.4 },
  16: { service: 3.5, minor: 7, secondary: 9.5, primary: 11, motorway: 12 },
  20: { service: 45, minor: 80, secondary: 105, primary: 120, motorway: 130 },
};
const EDGE_WIDTHS = { 6: 0.3, 10: 0.8, 13: 1.1, 16: 1.8, 20: 3 };
const ROADS = Object.keys(WIDTHS[6]);

function roadWidth(hasEdge) {
  const atZoom = ([zoom, widths]) => [zoom, ["+", byKind(widths, 0), hasEdge ? EDGE_WIDTHS[zoom] : 0]];
  return byZoom(Object.fromEntries(Object.entries(WIDTHS).map(atZoom)), 1.6);
}

function roadsOn(level, colors) {
  const stroke = (id, { other, ...named }, hasEdge) =>
    tileLayer(`${id}-${level}`, "line", "roads", {
      filter: ["all", kindIn(...ROADS), ["==", ["get", "level"], level]],
      layout: {
        // Round ends would draw a bridge's edge across the road that it joins.
        "line-cap": level === "ground" || (level === "bridge" && !hasEdge) ? "round" : "butt",
        "line-join": "round",
        "line-sort-key": ["index-of", KIND, ["literal", ROADS]],
      },
      paint: {
        "line-color": byKind(named, other),
        "line-width": roadWidth(hasEdge),
        "line-opacity": level === "tunnel" ? 0.3 : 1,
      },
    });
  return [stroke("road-edges", colors.roadEdge, true), stroke("roads", colors.road, false)];
}

const thinLine = (kind, color, widths, paint) =>
  tileLayer(kind, "line", "roads", {
    filter: ["all", kindIn(kind), ["!=", ["get", "level"], "tunnel"]],
    layout: { "line-join": "round" },
    paint: { "line-color": color, "line-width": byZoom(widths, 1.4), ...paint },
  });

export const roadLayers = (colors) => [
  ...roadsOn("tunnel", colors),
  thinLine("runway", colors.roadEdge.other, { 10: 1.5, 17: 50 }),
  thinLine("path", colors.path, { 13: 0.5, 19: 2.2 }, { "line-dasharray": [2, 1.6], "line-opacity": 0.75 }),
  thinLine("track", colors.path, { 12: 0.6, 19: 3.5 }, { "line-dasharray": [4, 1.5] }),
  ...roadsOn("ground", colors),
  thinLine("rail", colors.rail, { 9: 0.6, 19: 4 }),
  ...roadsOn("bridge", colors),
  thinLine("lift", colors.rail, { 12: 0.6, 19: 1.6 }),
];
