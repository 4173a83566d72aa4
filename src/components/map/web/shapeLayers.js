import { SHAPE_FILL_OPACITY } from "../../../theme/tokens";
import { drawnOutline } from "../../../utils/geo/drawnOutline";
import { strokesOf } from "../mapStyling";

export const SHAPE_SOURCE = "shapes";

const feature = (type, coordinates, properties) => ({ type: "Feature", properties, geometry: { type, coordinates } });
const featuresByShape = new WeakMap();

function featuresOf(shape) {
  if (!featuresByShape.has(shape)) {
    const { lines, fill } = drawnOutline(shape);
    const { color } = shape;
    featuresByShape.set(shape, [
      ...(fill.length > 0 ? [feature("Polygon", fill, { color })] : []),
      ...(lines.length > 0 ? strokesOf(shape) : []).map((stroke) =>
        feature("MultiLineString", lines, { color, ...stroke }),
      ),
    ]);
  }
  return featuresByShape.get(shape);
}

export const shapeFeatures = (shapes) => ({ type: "FeatureCollection", features: shapes.flatMap(featuresOf) });

const LAYERS = [
  {
    id: "shape-fills",
    type: "fill",
    source: SHAPE_SOURCE,
    filter: ["!", ["has", "width"]],
    paint: { "fill-color": ["get", "color"], "fill-opacity": SHAPE_FILL_OPACITY, "fill-antialias": false },
  },
  {
    id: "shape-lines",
    type: "line",
    source: SHAPE_SOURCE,
    filter: ["has", "width"],
    layout: { "line-cap": "round", "line-join": "round" },
    paint: { "line-color": ["get", "color"], "line-width": ["get", "width"], "line-opacity": ["get", "opacity"] },
  },
];

/** A MapLibre style with `shapes` drawn over it. */
export const withShapes = (style, shapes) => ({
  ...style,
  sources: { ...style.sources, [SHAPE_SOURCE]: { type: "geojson", data: shapeFeatures(shapes), maxzoom: 20 } },
  layers: [...style.layers, ...LAYERS],
});
