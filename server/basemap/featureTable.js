// What the map draws, as rows in SQLite. Added regions and the world share this layout.
import { boxOf } from "../regions/geometry.js";
import { packLines, unpackLines } from "../regions/packedLines.js";
import { IN_BOX } from "../world/nearest.js";

export const MAX_TILE_ZOOM = 18;

// A feature's `lines` are the rings of one polygon, one line, or a line of one position.
const COORDINATES = { Polygon: (lines) => lines, LineString: (lines) => lines[0], Point: (lines) => lines[0][0] };

/** Gives `write(feature)`. A feature has the same `key` in every extract that holds it. */
export function createFeatureWriter(db) {
  db.exec(`
    CREATE TABLE features (id INTEGER PRIMARY KEY, key, layer, type, properties, lines);
    CREATE VIRTUAL TABLE feature_boxes USING rtree(id, west, east, south, north, fromZoom, beforeZoom);`);
  const insert = db.prepare("INSERT INTO features VALUES (NULL, ?, ?, ?, ?, ?)");
  const insertBox = db.prepare("INSERT INTO feature_boxes VALUES (?, ?, ?, ?, ?, ?, ?)");
  return function write({ key = null, layer, type, properties = {}, lines, minZoom, maxZoom = MAX_TILE_ZOOM }) {
    const { lastInsertRowid } = insert.run(key, layer, type, JSON.stringify(properties), packLines(lines));
    const { west, east, south, north } = boxOf(lines[0]);
    insertBox.run(lastInsertRowid, west, east, south, north, Math.min(minZoom, maxZoom), maxZoom + 1);
  };
}

const asFeature = ({ key, layer, type, properties, lines }, minStep) => ({
  type: "Feature",
  key,
  layer,
  properties: JSON.parse(properties),
  geometry: { type, coordinates: COORDINATES[type](unpackLines(lines, minStep)) },
});

const selectWhere = (db, condition) =>
  db.prepare(`SELECT key, layer, type, properties, lines FROM feature_boxes CROSS JOIN features USING (id)
    WHERE ${IN_BOX} AND ${condition}`);

/** Gives `featuresIn(box, zoom, minStep)`: GeoJSON features, each with its `key` and `layer`. */
export function openFeatures(db) {
  const select = selectWhere(db, "fromZoom <= @zoom AND beforeZoom > @zoom");
  return (box, zoom, minStep) => select.all({ ...box, zoom }).map((row) => asFeature(row, minStep));
}

/** Gives `pointsFrom(box, zoom)`: the points that are first drawn at that zoom. Their boxes alone tell them from lines. */
export function openPoints(db) {
  const select = selectWhere(db, "fromZoom = @zoom AND north - south + east - west < 1e-4 AND type = 'Point'");
  return (box, zoom) => select.all({ ...box, zoom }).map((row) => asFeature(row, 0));
}
