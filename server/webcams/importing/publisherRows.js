import { plainName } from "../../../src/utils/tables/columns.js";
import { UserError } from "../../UserError.js";
import { isObject, textOf } from "./fields.js";
import { PUBLISHERS } from "./publishers.js";

const PLACEHOLDER = /\{(\w+)\}/g;
const TELLING_RECORDS = 20;

/** A record's values by their plain names. A GeoJSON feature's position is its `lat` and `lng`. */
function valuesOf(record) {
  const [lng, lat] = Array.isArray(record.geometry?.coordinates) ? record.geometry.coordinates : [];
  const flat = isObject(record.properties) ? { ...record.properties, lat, lng } : record;
  return new Map(Object.entries(flat).map(([name, value]) => [plainName(name), value]));
}

function toRow(values, { fields, skipIf = {}, video, credit, licence }) {
  const valueOf = (name) => values.get(plainName(name));
  if (Object.entries(skipIf).some(([name, value]) => valueOf(name) === value))
    return { skipped: "cameras that their publisher hides" };
  const fill = (pattern) => pattern.replace(PLACEHOLDER, (_, name) => textOf(valueOf(name))).trim();
  const row = Object.fromEntries(Object.entries(fields).map(([key, pattern]) => [key, fill(pattern)]));
  // Half an address would be one of our own making.
  const isWhole = (pattern) => [...pattern.matchAll(PLACEHOLDER)].every(([, name]) => textOf(valueOf(name)));
  const still = { ...row, url: isWhole(fields.url) ? row.url : "", media: "still", credit, licence, isOpenList: true };
  const hasVideo =
    video && isWhole(video.url) && Object.entries(video.if).every(([name, value]) => valueOf(name) === value);
  return hasVideo ? { ...still, url: fill(video.url), media: "video", poster: still.url } : still;
}

/** The rows of `data` if it is a publisher's list, or else null. One added under a publisher's `name` must be theirs. */
export function publisherRows(data, name) {
  const records = ([data, ...(isObject(data) ? Object.values(data) : [])].find(Array.isArray) ?? []).filter(isObject);
  const first = records.slice(0, TELLING_RECORDS).map(valuesOf);
  const publisher = PUBLISHERS.find(({ knownBy }) =>
    first.some((values) => knownBy.every((field) => values.has(plainName(field)))),
  );
  if (publisher) return records.map((record) => toRow(valuesOf(record), publisher));
  const expected = PUBLISHERS.find((other) => other.name === name);
  if (expected) throw new UserError(`The list has changed: its cameras lack ${expected.knownBy.join(" or ")}.`);
  return null;
}
