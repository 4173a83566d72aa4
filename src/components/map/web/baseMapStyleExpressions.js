// Shorthand for MapLibre's style expressions. Its zoom levels are one below the app's, as its world is 512 points wide.
export const SOURCE = "base";
export const KIND = ["get", "kind"];

export const kindIn = (...kinds) => ["in", KIND, ["literal", kinds]];

export const byKind = (values, fallback) => ["match", KIND, ...Object.entries(values).flat(), fallback];

/** `stops` maps whole zoom levels to values; a `base` above 1 grows them faster towards the closer one. */
export const byZoom = (stops, base = 1) => [
  "interpolate",
  ["exponential", base],
  ["zoom"],
  ...Object.entries(stops).flatMap(([zoom, value]) => [Number(zoom), value]),
];

export const tileLayer = (id, type, sourceLayer, rest) => ({
  id,
  type,
  source: SOURCE,
  "source-layer": sourceLayer,
  ...rest,
});
