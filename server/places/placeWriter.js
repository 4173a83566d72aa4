// Writes a region's places and addresses. A place's address needs all the streets and towns, so places wait as drafts.
import { metersBetween } from "../../src/utils/geo/geodesic.js";
import { boxOf } from "../regions/geometry.js";
import { packLines } from "../regions/packedLines.js";
import { townKind } from "../regions/tags.js";
import { countryAt } from "../world/countries.js";
import { boxesAround } from "../world/nearest.js";
import { plainWords } from "../world/words.js";
import { ADDRESS_SCHEMA, openAddresses } from "./addresses.js";
import { localityAt } from "./findAddress.js";
import { addressLines } from "./formatAddress.js";
import { placeOf } from "./osmPlaces.js";
import { CATEGORIES, PLACE_SCHEMA, SAME_TOWN_M, wordForUse } from "./places.js";

const TOWN_REACH_M = { city: 9000, town: 5000, village: 3000, hamlet: 1000 };
const OWN_STREET_M = 80;
// Short pieces have tight boxes, so a look-up measures few of them.
const STREET_PIECE = 12;
const REPORTED_AS = { street: "streets", town: "towns" };

function createSurroundingsWriter(db) {
  const insertStreet = db.prepare("INSERT INTO streets VALUES (NULL, @west, @east, @south, @north, @name, @line)");
  const insertTown = db.prepare(
    "INSERT INTO towns VALUES (NULL, @west, @east, @south, @north, @name, @countryCode, @reachM, @lat, @lng)",
  );
  return {
    street({ name }, { lines }) {
      for (const line of lines) {
        for (let start = 0; start < line.length - 1; start += STREET_PIECE) {
          const piece = line.slice(start, start + STREET_PIECE + 1);
          insertStreet.run({ ...boxOf(piece), name, line: packLines([piece]) });
        }
      }
    },
    town(town, { tags }) {
      const reachM = TOWN_REACH_M[townKind(tags)];
      if (!reachM) return;
      for (const box of boxesAround(town, reachM))
        insertTown.run({ ...town, ...box, reachM, countryCode: countryAt(town) });
    },
  };
}

function withAddress(place, addresses, towns) {
  const { kind, number, postcode } = place;
  const { town, countryCode } = localityAt(place, [addresses], towns);
  const isOnStreet = kind !== "street" && kind !== "town";
  const street = isOnStreet ? (place.street ?? addresses.streetNear(place, OWN_STREET_M)?.name) : undefined;
  const own = { town: kind === "town" ? undefined : (place.town ?? town), street };
  const lines = addressLines({ ...own, countryCode, ...(isOnStreet && { number, postcode }) });
  // A house, and a fuel pump or a car park with no name, go by where they are.
  const name = place.name ?? lines.find((line) => line.includes(street)) ?? lines[0];
  return { ...place, ...own, name, isUnnamed: !place.name, countryCode, address: lines.join(", ") || null };
}

function wordsFor({ kind, name, isUnnamed, uses = [], otherNames, number, street, town, postcode }) {
  const names = isUnnamed ? [] : [name, ...otherNames, CATEGORIES.includes(kind) ? kind : ""];
  const join = (texts) => plainWords(texts.filter(Boolean).join(" "));
  return [
    join(names),
    kind === "town" ? join(names) : "",
    join([number]),
    join([street, town, postcode, ...uses.map(wordForUse)]),
  ];
}

/** A street is mapped in many pieces, and is listed once in each town. Gives `isListed(street)`, which also lists it. */
function createStreetList() {
  const listed = new Map();
  return function isListed({ name, town, lat, lng }) {
    const key = `${name}\n${town}`;
    const points = listed.get(key) ?? [];
    // Towns share names too.
    if (points.some((point) => metersBetween(point, { lat, lng }) < SAME_TOWN_M)) return true;
    listed.set(key, [...points, { lat, lng }]);
    return false;
  };
}

/** `db` has a database called `scratch` attached, for the drafts. */
export function createPlaceWriter(db) {
  db.exec(`${ADDRESS_SCHEMA} ${PLACE_SCHEMA}
    CREATE TABLE scratch.drafts (lat, place);
    CREATE TABLE scratch.draft_words (id INTEGER PRIMARY KEY, name, town, number, area);`);
  const insertDraft = db.prepare("INSERT INTO drafts VALUES (?, ?)");
  const surroundings = createSurroundingsWriter(db);
  let [drafted, unnamed] = [0, 0];

  function createIndexer() {
    const insert = db.prepare(
      "INSERT INTO places VALUES (NULL, @placeId, @kind, @name, @address, @countryCode, @lat, @lng)",
    );
    const insertWords = db.prepare("INSERT INTO draft_words VALUES (?, ?, ?, ?, ?)");
    const insertHouse = db.prepare(
      "INSERT INTO houses VALUES (NULL, @west, @east, @south, @north, @address, @lat, @lng)",
    );
    const boxFor = (category) => db.prepare(`INSERT INTO ${category}_boxes VALUES (@id, @lng, @lng, @lat, @lat)`);
    const insertBox = Object.fromEntries(CATEGORIES.map((category) => [category, boxFor(category)]));
    return (place) => {
      const id = insert.run(place).lastInsertRowid;
      insertWords.run(id, ...wordsFor(place));
      insertBox[place.kind]?.run({ ...place, id });
      if (place.number && place.street) insertHouse.run({ ...place, ...place.box });
    };
  }

  return {
    /** Says whether the shape holds a place. */
    add(shape) {
      const place = placeOf(shape);
      if (!place) return false;
      const needsNoName = place.kind === "gas_station" || Boolean(place.uses);
      if (!place.name && !place.number && !needsNoName) {
        if (CATEGORIES.includes(place.kind)) unnamed++;
        return false;
      }
      if (place.name) surroundings[place.kind]?.(place, shape);
      const kind = place.name || needsNoName ? place.kind : "address";
      insertDraft.run(place.lat, JSON.stringify({ ...place, kind }));
      drafted++;
      return true;
    },

    async finish(towns, progress) {
      const [addresses, index] = [openAddresses(db), createIndexer()];
      const kept = { places: 0, addresses: 0, streets: 0, towns: 0 };
      const isListed = createStreetList();
      let done = 0;
      // Sorting the drafts themselves would write them all again, to the system's temporary folder.
      db.exec("CREATE INDEX scratch.drafts_by_lat ON drafts (lat)");
      for (const draft of db.prepare("SELECT place FROM drafts ORDER BY lat").pluck().iterate()) {
        if (done++ % 1000 === 0) await progress(done / drafted);
        const place = withAddress(JSON.parse(draft), addresses, towns);
        if (!place.name || (place.kind === "street" && isListed(place))) continue;
        index(place);
        if (place.number) kept.addresses++;
        if (place.kind !== "address") kept[REPORTED_AS[place.kind] ?? "places"]++;
      }
      // The word index writes a segment for each statement, so it is filled by one.
      db.exec(`
        INSERT INTO place_words (rowid, name, town, number, area) SELECT * FROM draft_words;
        INSERT INTO place_words (place_words) VALUES ('optimize');`);
      return { ...kept, unnamed };
    },
  };
}
