import { createFeatureWriter } from "./featureTable.js";
import { featuresOf } from "./osmFeatures.js";
import { shoreFeatures } from "./shore.js";

const REPORTED_AS = { roads: "roads", buildings: "buildings", ground: "land areas", water: "water areas" };

/** Writes a region's base map. `add(shape)` says whether the shape is drawn, and `finish()` counts what was. */
export function createMapWriter(db) {
  const write = createFeatureWriter(db);
  const counts = Object.fromEntries(Object.values(REPORTED_AS).map((label) => [label, 0]));
  const coastlines = [];
  return {
    add(shape) {
      if (shape.tags.natural === "coastline") coastlines.push(...shape.lines);
      const features = featuresOf(shape);
      for (const feature of features) {
        write(feature);
        const label = REPORTED_AS[feature.layer];
        if (label && (label !== "roads" || shape.tags.highway)) counts[label]++;
      }
      return features.length > 0;
    },
    finish() {
      for (const feature of shoreFeatures(coastlines)) write(feature);
      return counts;
    },
  };
}
