// A feature's name and notes. Its other attributes go into the notes, where a registry's own figure for a parcel can
// be read beside the measured one.
import { Parser } from "htmlparser2";
import { FIELDS } from "../fields.js";

// In order of preference. Registries often give a parcel only a number.
const NAME_KEYS = [
  ...["name", "title", "label", "field_name", "fieldname", "nom", "nombre", "nome", "naam", "nazwa", "bezeichnung"],
  ...["nationalcadastralreference", "parcel_id", "parcelid", "apn", "flik"],
];
const NOTES_KEYS = ["notes", "description", "desc"];
const STYLE_KEY = /^(_|stroke|fill|marker-|icon|style(url|hash)|tessellate|extrude|visibility|altitudemode|draworder)/;
const LINE_TAGS = new Set(["br", "p", "div", "tr", "li", "h1", "h2", "h3"]);
const HIDDEN_TAGS = new Set(["script", "style", "title"]);

function htmlToText(html) {
  if (!/[<&]/.test(html)) return html.trim();
  let text = "";
  let isHidden = false;
  const isTable = /<table/i.test(html);
  new Parser({
    onopentagname(tag) {
      isHidden = HIDDEN_TAGS.has(tag);
      text += LINE_TAGS.has(tag) ? "\n" : tag === "td" ? " " : "";
    },
    onclosetag: () => (isHidden = false),
    ontext: (piece) => (text += isHidden ? "" : isTable ? piece.replace(/\s+/g, " ") : piece),
  }).end(html);
  const lines = text.split("\n").map((line) => line.replace(/\s+/g, " ").trim());
  return lines.filter(Boolean).join("\n");
}

const plainKey = (key) => key.toLowerCase().replaceAll(" ", "_");
const isShown = (value) => typeof value !== "object" && String(value).trim() !== "";

// GDAL writes 397415.98 as 397415.979999999981374.
const tidyValue = (value) => (/^-?\d+\.\d{12,}$/.test(value) ? Number(value) : value);

/** `{ name, notes, values }`, where `name` may be empty and `values` maps each attribute's key, written like "field_name". */
export function labelsOf({ name = "", description = "", html = "", attributes }) {
  const shown = attributes.filter(([, value]) => isShown(value));
  const values = new Map(shown.map(([key, value]) => [plainKey(key), String(value).trim()]));
  const nameKey = name.trim() === "" ? NAME_KEYS.find((key) => values.has(key)) : "name";
  const notesKey = NOTES_KEYS.find((key) => values.has(key));
  const isOwnExport = values.has("kind") && values.has("length_m");
  const isListed = (key) =>
    key !== nameKey && key !== notesKey && !STYLE_KEY.test(key) && !(isOwnExport && FIELDS.includes(key));

  const text = isOwnExport && notesKey ? [values.get(notesKey)] : [description, htmlToText(html), values.get(notesKey)];
  const lines = shown.filter(([key]) => isListed(plainKey(key))).map(([key, v]) => `${key}: ${tidyValue(v)}`);
  return {
    name: name.trim() || (values.get(nameKey) ?? ""),
    notes: [...new Set(text), ...lines].filter(Boolean).join("\n").trim(),
    values,
  };
}
