// One SQLite file a source, pictures included. Image 0 of a panorama is its preview; its tiles follow, row by row.
import Database from "better-sqlite3";
import { metersBetween, pointAt } from "../../src/utils/geo/geodesic.js";
import { RADIANS } from "../../src/utils/math.js";

export const DATABASE_FILE = "panoramas.sqlite";

const SCHEMA = `
  PRAGMA user_version = 1;
  CREATE TABLE panoramas (
    id TEXT PRIMARY KEY, lat REAL, lng REAL, heading REAL, pitch REAL, roll REAL, credit TEXT,
    columns INTEGER, rows INTEGER
  );
  CREATE INDEX panoramas_by_position ON panoramas (lat, lng);
  CREATE TABLE images (panoId TEXT, position INTEGER, jpeg BLOB, PRIMARY KEY (panoId, position));`;

function accessTo(db) {
  const byId = db.prepare("SELECT * FROM panoramas WHERE id = ?");
  const inBox = db.prepare(`
    SELECT * FROM panoramas WHERE lat BETWEEN :lat - :latSpan AND :lat + :latSpan
    AND min(abs(lng - :lng), 360 - abs(lng - :lng)) <= :lngSpan`);
  const image = db.prepare("SELECT jpeg FROM images WHERE panoId = ? AND position = ?").pluck();
  const images = db.prepare("SELECT jpeg FROM images WHERE panoId = ? ORDER BY position").pluck();
  return {
    find: (id) => byId.get(id),
    image: (id, position) => image.get(id, position),
    images: (id) => images.all(id),
    /** The panoramas within `radiusM`, each with its `distanceM`. */
    around({ lat, lng }, radiusM) {
      const latSpan = pointAt({ lat: 0, lng: 0 }, 0, radiusM).lat;
      return inBox
        .all({ lat, lng, latSpan, lngSpan: latSpan / Math.cos(lat * RADIANS) })
        .map((panorama) => ({ ...panorama, distanceM: metersBetween({ lat, lng }, panorama) }))
        .filter(({ distanceM }) => distanceM <= radiusM);
    },
    close: () => db.close(),
  };
}

export const openPanoramas = (file) => accessTo(new Database(file, { readonly: true, fileMustExist: true }));

export function createPanoramas(file) {
  const db = new Database(file).exec(SCHEMA);
  const addRow = db.prepare(
    "INSERT INTO panoramas VALUES (:id, :lat, :lng, :heading, :pitch, :roll, :credit, :columns, :rows)",
  );
  const addImage = db.prepare("INSERT INTO images VALUES (?, ?, ?)");
  const add = db.transaction((panorama, images) => {
    addRow.run(panorama);
    images.forEach((jpeg, position) => addImage.run(panorama.id, position, jpeg));
  });
  return { ...accessTo(db), add };
}
