// Which attribute names a shape.
import { fitName } from "../../../measurements/names.js";
import { plainName } from "../../../tables/columns.js";
import { isAreaKey } from "./declaredAreas.js";

// In order of preference. Registries often give a parcel only a number.
const NAME_KEYS = [
  ...["name", "title", "label", "field name", "plot name", "nom", "nombre", "nome", "naam", "nazwa", "bezeichnung"],
  ...["schlagname", "название", "назва", "isim", "名前", "名称", "이름", "नाम", "tên"],
  ...["national cadastral reference", "parcel id", "apn", "flik"],
].map(plainName);

/** What a piece of land is called, as the start of a column's plain name. */
export const PLOT_KEY =
  /^(plot|field|parcel|par[cs]el|lote?|block|paddock|polygon?|poligono|shape(id|name|no|$)|tract|schlag|feld|flurst|perceel|dzialk|pole$|campo|talhao|gleba|tarla|ilot|поле|участ|ділянк|圃場|区画|地番|필지|지번|खेत|thua)/;
const ID_KEY = /(name|id|ref|code|nr|no|number|nummer)$/;
const MAX_NAME_LENGTH = 32;

const isDistinct = ({ samples }) => new Set(samples).size > 0.8 * samples.length;
// A column that is called just "plot" or "field" holds names, however long.
const isShort = ({ name, samples }) =>
  PLOT_KEY.exec(name)?.[0] === name || samples.every((value) => value.length <= MAX_NAME_LENGTH);
const hasDecimals = ({ samples }) => samples.some((value) => /^-?\d+[.,]\d+$/.test(value));
// A row's number says less than the file's name with that number.
const isCounter = ({ samples }) => samples.every((value) => /^(\d{1,3}|.*\.\d+|uuid:.*|[\dA-F]{20})$/.test(value));

/** The keys of the columns to take a name from, best first: a feature may lack the best. */
export function guessNameColumns(columns) {
  const plain = columns.map((column) => ({ ...column, name: plainName(column.key) }));
  const telling = plain.filter(
    (column) => isDistinct(column) && isShort(column) && !hasDecimals(column) && !isAreaKey(column.key),
  );
  const ranked = [
    ...NAME_KEYS.flatMap((wanted) => plain.filter(({ name }) => name === wanted)),
    ...telling.filter(({ name }) => PLOT_KEY.test(name)),
    ...telling.filter((column) => column.name.includes("name") && !isCounter(column)),
    ...telling.filter((column) => ID_KEY.test(column.name) && !isCounter(column)),
  ];
  return [...new Set(ranked.map(({ key }) => key))];
}

/** A measurement's `{ name, notes, attributes }`. A "name" is not listed again, unless it is cut short. */
export function withName({ notes, attributes }, nameColumns) {
  const column = nameColumns.find((key) => attributes.has(key));
  const name = attributes.get(column);
  const isPlainName = column?.toLowerCase() === "name" && fitName(name) === name;
  const listed = [...attributes].filter(([key]) => !(isPlainName && key === column));
  return { name, notes, ...(listed.length > 0 && { attributes: listed }) };
}
