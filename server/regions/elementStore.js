// An extract's elements wait in SQLite while their shapes are put together, so memory does not grow with the file.
import fs from "node:fs";
import Database from "better-sqlite3";
import { isOnEarth } from "../../src/utils/geo/point.js";
import { isClosed, joinLines, nestRings } from "./geometry.js";
import { createNodePositions, packSteps, unpackSteps } from "./nodePositions.js";

/** A database that is thrown away if anything fails, and so needs no journal. Everything is one transaction. */
export function createDraftDatabase(file, schema = "") {
  const db = new Database(file);
  db.unsafeMode(true);
  db.exec(`PRAGMA journal_mode = OFF; PRAGMA cache_size = -64000; BEGIN; ${schema}`);
  return db;
}

const SCHEMA = `
  CREATE TABLE nodes (id INTEGER PRIMARY KEY, lng, lat, tags);
  CREATE TABLE ways (id INTEGER PRIMARY KEY, refs, tags);
  CREATE TABLE relations (id INTEGER PRIMARY KEY, members, tags);`;

const isArea = (tags) => tags.type === "multipolygon" || ["national_park", "protected_area"].includes(tags.boundary);
const isCountry = (tags) => tags.boundary === "administrative" && tags.admin_level === "2";

export function createElementStore(file) {
  const db = createDraftDatabase(file, SCHEMA);
  const insertNode = db.prepare("REPLACE INTO nodes VALUES (?, ?, ?, ?)");
  const insertWay = db.prepare("REPLACE INTO ways VALUES (?, ?, ?)");
  const insertRelation = db.prepare("REPLACE INTO relations VALUES (?, ?, ?)");
  const positions = createNodePositions(db);
  const refsOfWay = db.prepare("SELECT refs FROM ways WHERE id = ?").pluck();
  const tagged = (table) => db.prepare(`SELECT * FROM ${table} WHERE tags NOT NULL`).iterate();

  /** A way is one line, or several where the extract leaves some of its nodes out. */
  function linesOf(refs) {
    const lines = [[]];
    for (const position of (refs ? unpackSteps(refs) : []).map(positions.positionOf)) {
      if (!position) lines.push([]);
      else lines.at(-1).push(position);
    }
    return { lines: lines.filter((line) => line.length > 1), isCut: lines.length > 1 };
  }

  const memberLines = (members) => members.flatMap(({ ref }) => linesOf(refsOfWay.get(ref)).lines);

  function polygonsOf(members) {
    const ringsOf = (isInner) =>
      joinLines(memberLines(members.filter(({ role }) => (role === "inner") === isInner))).filter(isClosed);
    return nestRings(ringsOf(false), ringsOf(true));
  }

  return {
    add(element) {
      const { type, id } = element;
      const tags = element.tags ? JSON.stringify(element.tags) : null;
      if (type === "node" && isOnEarth({ lat: element.lat, lng: element.lon })) {
        positions.add(element);
        if (tags) insertNode.run(id, element.lon, element.lat, tags);
      }
      if (type === "way") insertWay.run(id, packSteps(element.refs), tags);
      if (type === "relation" && tags && (isArea(element.tags) || isCountry(element.tags))) {
        insertRelation.run(id, JSON.stringify(element.members.filter((member) => member.type === "way")), tags);
      }
    },

    countShapes: () =>
      db
        .prepare(
          `SELECT ${["nodes", "ways", "relations"].map((table) => `(SELECT count(tags) FROM ${table})`).join("+")}`,
        )
        .pluck()
        .get(),

    /** Yields `{ key, tags }` with a `position`, or with `lines` and `polygons` (a closed way has both). */
    *shapes() {
      positions.finish();
      for (const { id, lng, lat, tags } of tagged("nodes")) {
        yield { key: `n${id}`, tags: JSON.parse(tags), position: [lng, lat], lines: [], polygons: [] };
      }
      for (const { id, refs, tags } of tagged("ways")) {
        const { lines, isCut } = linesOf(refs);
        const polygons = !isCut && lines.some(isClosed) ? [lines] : [];
        yield { key: `w${id}`, tags: JSON.parse(tags), lines, polygons, isCut };
      }
      for (const row of tagged("relations")) {
        const [tags, members] = [JSON.parse(row.tags), JSON.parse(row.members)];
        if (isCountry(tags)) {
          for (const way of members)
            yield { key: `w${way.ref}`, tags: { border: "yes" }, lines: memberLines([way]), polygons: [] };
        } else {
          const polygons = polygonsOf(members);
          yield { key: `r${row.id}`, tags, lines: [], polygons, isCut: polygons.length === 0 };
        }
      }
    },

    discard() {
      db.close();
      fs.rmSync(file, { force: true });
    },
  };
}
