// The summits and lakes that the globe names. Its closest view stops short of the zoom at which a map names every peak.
import { SUMMITS } from "../world/summits.js";
import { PLACE_ZOOMS } from "./osmFeatures.js";

const FIRST_ZOOM = 8;
const MOST_PEAKS_IN_TILE = 40;
const FAMOUS_WEIGHT = 1e9;

const landformAt = ({ name, kind, rank }, coordinates) => ({
  type: "Feature",
  layer: "landforms",
  properties: { name, kind, rank },
  geometry: { type: "Point", coordinates },
});

const FAMOUS = Object.values(SUMMITS)
  .flat()
  .map(([name, lat, lng]) => ({ name, lat, lng, weight: FAMOUS_WEIGHT }));

/** Gives `landformsIn(box, zoom)`: a tile's lakes and the highest peaks of `regions`, or elsewhere the world's known ones. */
export function openLandforms(gazetteer, regions) {
  const known = Object.entries({ peak: [...FAMOUS, ...gazetteer.ofKind("mountain")], lake: gazetteer.ofKind("lake") });

  return (box, zoom) => {
    if (zoom < FIRST_ZOOM || zoom >= PLACE_ZOOMS.peak) return [];
    const isInBox = ({ lat, lng }) => lat >= box.south && lat <= box.north && lng >= box.west && lng <= box.east;
    const worldwide = known.flatMap(([kind, places]) =>
      places
        .filter((place) => isInBox(place) && (kind === "lake" || !regions.some((region) => region.covers(place))))
        .map(({ name, lat, lng, weight }) => landformAt({ name, kind, rank: -weight }, [lng, lat])),
    );
    const mapped = regions
      .flatMap((region) => region.pointsFrom(box, PLACE_ZOOMS.peak))
      .filter(({ properties }) => properties.kind === "peak")
      .sort((a, b) => a.properties.rank - b.properties.rank)
      .slice(0, MOST_PEAKS_IN_TILE);
    return [...worldwide, ...mapped.map(({ properties, geometry }) => landformAt(properties, geometry.coordinates))];
  };
}
