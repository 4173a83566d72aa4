// Sample map files, written as other programs write them, for Jest, the browser tests and the benchmarks.
import { pointAt } from "../src/utils/geo/geodesic.js";
import { SAMPLE_ORIGIN, squareAt } from "./sampleMeasurements.js";

const closed = (ring) => [...ring, ring[0]];
const kmlRing = (ring) =>
  `<LinearRing><coordinates>\n${closed(ring)
    .map(({ lat, lng }) => `${lng},${lat},0`)
    .join(" ")}\n</coordinates></LinearRing>`;

/** A ring of `count` corners that wavers around a circle. */
export const wavyRing = (center, radiusM, count) =>
  Array.from({ length: count }, (_, step) => {
    const turn = step / count;
    return pointAt(
      center,
      360 * turn,
      radiusM * (1 + 0.12 * Math.sin(6 * Math.PI * turn) + 0.02 * Math.sin(80 * turn)),
    );
  });

export const kmlParcel = ({ name, points, holes = [], declaredM2 }) => `<Placemark><name>${name}</name>
<ExtendedData><SchemaData schemaUrl="#parcels"><SimpleData name="AREA">${declaredM2}</SimpleData></SchemaData></ExtendedData>
<Polygon><outerBoundaryIs>${kmlRing(points)}</outerBoundaryIs>
${holes.map((hole) => `<innerBoundaryIs>${kmlRing(hole)}</innerBoundaryIs>`).join("")}</Polygon></Placemark>`;

export const kmlDocument = (body) => `<?xml version="1.0" encoding="UTF-8"?>
<kml xmlns="http://www.opengis.net/kml/2.2"><Document><name>Sample</name><Folder>${body}</Folder></Document></kml>`;

/** Parcel 12/3 (4 ha less a pond of 0.25 ha), parcel 12/4 (240 corners) and a boundary stone. */
export const SAMPLE_REGISTRY_KML = kmlDocument(
  [
    kmlParcel({
      name: "Parcel 12/3",
      points: squareAt(SAMPLE_ORIGIN, 200),
      holes: [squareAt(pointAt(SAMPLE_ORIGIN, 45, 60), 50)],
      declaredM2: 37480,
    }),
    kmlParcel({ name: "Parcel 12/4", points: wavyRing(pointAt(SAMPLE_ORIGIN, 75, 370), 130, 240), declaredM2: 53500 }),
    "<Placemark><name>Boundary stone</name><Point><coordinates>1.52,42.5</coordinates></Point></Placemark>",
  ].join("\n"),
);

const trackPoint = ({ lat, lng }, second) => `   <trkpt lat="${lat.toFixed(7)}" lon="${lng.toFixed(7)}">
    <ele>${(1000 + second / 50).toFixed(1)}</ele>
    <time>${new Date(1.7e12 + second * 1000).toISOString()}</time>
   </trkpt>\n`;

/** A recording with a height and a time at each point. `tracks` are { name, points }. */
export const gpxDocument = (tracks) => `<?xml version="1.0" encoding="UTF-8"?>
<gpx creator="Sample" version="1.1" xmlns="http://www.topografix.com/GPX/1/1">
${tracks.map(({ name, points }) => ` <trk><name>${name}</name><trkseg>\n${points.map(trackPoint).join("")}</trkseg></trk>`).join("\n")}
</gpx>`;

export const geoJsonDocument = (parcels) =>
  JSON.stringify({
    type: "FeatureCollection",
    features: parcels.map(({ name, points, declaredM2 }) => ({
      type: "Feature",
      properties: { name, area: declaredM2 },
      geometry: { type: "Polygon", coordinates: [closed(points).map(({ lat, lng }) => [lng, lat])] },
    })),
  });
