import { createFeatureWriter } from "./featureTable.js";
import { featuresOf } from "./osmFeatures.js";
import { shoreFeatures } from "./shore.js";

/** Writes a region's base map. `add(shape)` says whether the shape is drawn, and `finish()` counts features by layer. */
export function createMapWriter(db) {
  const write = createFeatureWriter(db);
  const counts = {};
  const coastlines = [];
  return {
    add(shape) {
      if (shape.tags.natural === "coastline") coastlines.push(...shape.lines);
      const features = featuresOf(shape);
      for (const feature of features) {
        write(feature);
        // Railways and lifts share the roads' layer, but make no road network.
        if (feature.layer !== "roads" || shape.tags.highway) counts[feature.layer] = (counts[feature.layer] ?? 0) + 1;
      }
      return features.length > 0;
    },
    finish() {
      for (const feature of shoreFeatures(coastlines)) write(feature);
      return counts;
    },
  };
}
