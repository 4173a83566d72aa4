// What a file says about a feature, beside its shape.
import { KIND_NAMES } from "../../../geo/shape.js";
import { FIELDS } from "../../fields.js";
import { isAmount } from "./declaredAreas.js";
import { readHtml } from "./html.js";

const NOTES_KEYS = ["notes", "description", "desc"];
const STYLE_KEY =
  /^(_(?!id$)|(stroke|fill|icon|label)(-|color|opacity|width)|marker-|style(url|hash|maphash)$|(stroke|fill|icon|tessellate|extrude|visibility|altitudemode|draworder)$)/;
const MAX_COLUMNS = 200;
const SAMPLE_SIZE = 200;

/** A key as the readers compare it, written like "field_name". */
export const plainKey = (key) => key.trim().toLowerCase().replaceAll(" ", "_");

// GDAL writes 397415.98 as 397415.979999999981374.
const tidyValue = (value) => (value.length > 18 && /^-?\d+\.\d{15,}$/.test(value) ? String(Number(value)) : value);

function belongingIn(values) {
  const [group, color] = [values.get("group"), values.get("color")];
  return { ...(group && { group }), ...(/^#[\da-f]{6}$/i.test(color) && { color: color.toUpperCase() }) };
}

/**
 * `{ notes, attributes, values, belonging }`. `belonging` has the `group` and `color` that one of our exports gives.
 * `attributes` is a Map of all that is worth showing, a name and an id of the
 * feature's own included. `values` has every attribute, by its plain key.
 */
export function labelsOf({ name = "", id = "", description = "", html = "", attributes: listed }) {
  const page = readHtml(html);
  const pairs = [...listed, ...page.attributes]
    .map(([key, value]) => [key.trim(), String(value ?? "").trim()])
    .filter(([, value]) => value !== "" && value !== "<Null>");
  const values = new Map(pairs.map(([key, value]) => [plainKey(key), value]));
  const notesKey = NOTES_KEYS.find((key) => values.has(key));
  const isOwnExport = values.has("kind") && (values.has("length_m") || values.get("kind") === "favorite");
  const belonging = isOwnExport || KIND_NAMES.includes(values.get("kind")) ? belongingIn(values) : {};
  const isTaken = (key) => key === notesKey || Object.hasOwn(belonging, key) || (isOwnExport && FIELDS.includes(key));
  const isShown = (key) => !isTaken(key) && !STYLE_KEY.test(key);

  const attributes = new Map();
  function add(key, value) {
    if (value === "" || attributes.get(key) === value) return;
    let unique = key || "?";
    for (let number = 2; attributes.has(unique); number += attributes.size) unique = `${key} (${number})`;
    attributes.set(unique, value);
  }
  if (name.trim() !== values.get("name")) add("name", name.trim());
  for (const [key, value] of pairs) if (isShown(plainKey(key))) add(key, tidyValue(value));
  if (id !== values.get("id")) add("id", id);

  const texts = isOwnExport && notesKey ? [values.get(notesKey)] : [description, page.text, values.get(notesKey)];
  return { notes: [...new Set(texts)].filter(Boolean).join("\n").trim(), attributes, values, belonging };
}

/** The file's attributes as `{ key, samples, isNumeric }`, with the first of their values. */
export function columnsOf(allLabels) {
  const columns = new Map();
  for (const { attributes } of allLabels) {
    attributes.forEach((value, key) => {
      if (!columns.has(key) && columns.size < MAX_COLUMNS) columns.set(key, []);
      if (columns.get(key)?.length < SAMPLE_SIZE) columns.get(key).push(value);
    });
  }
  return [...columns].map(([key, samples]) => ({
    key,
    samples,
    isNumeric: samples.filter(isAmount).length >= samples.length / 2,
  }));
}
