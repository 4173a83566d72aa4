// Where a table keeps its shapes: whole in one column, or a corner a row.
import { parseAmount } from "../../../tables/cells.js";
import { foldText } from "../../../text/foldText.js";
import { isNote } from "./remarks.js";
import { rateShapeCell } from "./shapeCells.js";

const namesOf = (text) => text.split(" ").map(foldText);

// The best kind first. `isGrid` is undefined where only the values can tell.
const AXES = [
  {
    isDegrees: true,
    x: namesOf(
      "lon lng long longitude longitud longitudine länge laenge längengrad lengtegraad długość boylam долгота довгота 経度 경도 देशांतर kinhđộ",
    ),
    y: namesOf(
      "lat latitude latitud latitudine breite breitengrad breedtegraad szerokość enlem широта 緯度 위도 अक्षांश vĩđộ",
    ),
  },
  {
    isGrid: true,
    x: namesOf("easting eastings rechtswert ostwert rechts rw sağa"),
    y: namesOf("northing northings hochwert nordwert hoch hw yukarı"),
  },
  { hasPlainAxes: true, x: namesOf("x х"), y: namesOf("y у") },
  { x: namesOf("e east ost est este leste oost"), y: namesOf("n north nord norte noord") },
];
const POSITION = namesOf(
  "coordinates coordinate coords position latlng latlon latlong latitudelongitude location gps koordinaten coordonnées coordenadas",
);
const FILLER =
  /^(coord\w*|koord\w*|gps|gnss|wgs|etrs|utm|dd|dms|deg\w*|decimal|dec|point|vertex|corner|grid|geo\w*|m|meters|metres|ft|feet|座標)$/;

/** What is left of a column's name without its unit and such words: "GPS_Latitude (°)" and "POINT_X" give an axis. */
function axisName(name) {
  const spaced = name
    .slice(0, 80)
    .replace(/(\p{Ll})(\p{Lu})/gu, "$1 $2")
    .replace(/[([].*?[)\]]|座標|°\s*[NESW]\b/g, " ");
  const words = foldText(spaced).split(/[^\p{L}\p{M}]+/u);
  return words.filter((word) => !FILLER.test(word)).join("") || words.join("");
}

const filledCount = (cells) => cells.filter(Boolean).length;

function shapeHeader(rows) {
  const ratings = [];
  for (const cells of rows)
    cells.forEach((cell, at) => (ratings[at] = Math.max(ratings[at] ?? 0, rateShapeCell(cell))));
  const best = ratings.reduce((most, rating) => Math.max(most, rating), 0);
  if (best === 0) return null;
  const shapeAt = ratings.indexOf(best);
  const firstShape = rows.findIndex((cells) => rateShapeCell(cells[shapeAt]) > 0);
  // A title fills fewer cells than the header does, or in a table of one column stands above it.
  const widths = rows.slice(0, firstShape).map((cells) => (cells[shapeAt] ? filledCount(cells) : 0));
  const width = Math.max(1, ...widths);
  const index = width > 1 ? widths.indexOf(width) : widths.lastIndexOf(width);
  const isWhole = rows.every((cells, at) => at <= index || rateShapeCell(cells[shapeAt]) !== 1);
  return { index, shapeAt, isNote, score: 1000 * best + (isWhole ? 500 : 0) + width };
}

const MAX_TWIN_COLUMNS = 255;
const X_LETTER = /[xх]/g;
const OTHER_PAIR = /min|max|cent|sigma|delta|std|err|acc|offset|^d.$/;

/** Offices add any word to X and Y, as in "X_L93" or "Współrzędna X". Two names that differ only there are axes. */
function twinHeader(cells, index, rows) {
  const names = cells.slice(0, MAX_TWIN_COLUMNS).map((cell) => foldText(cell.slice(0, 80)));
  const asY = (name) => name.replace(X_LETTER, (letter) => (letter === "x" ? "y" : "у"));
  const twinOf = (name) => (asY(name) === name || OTHER_PAIR.test(name) ? -1 : names.indexOf(asY(name)));
  const holdsNumbers = (at) => rows.slice(index + 1).some((row) => parseAmount(row[at] ?? "") > -Infinity);
  const xAt = names.findIndex((name, at) => twinOf(name) >= 0 && holdsNumbers(at));
  if (xAt < 0) return null;
  return { index, isNote, score: 500 + filledCount(cells), xAt, yAt: twinOf(names[xAt]), hasPlainAxes: true };
}

function cornerHeader(cells, index, rows) {
  const names = cells.map(axisName);
  const placeOf = (wanted) => names.findIndex((name) => wanted.includes(name));
  const axes = AXES.find(({ x, y }) => placeOf(x) >= 0 && placeOf(y) >= 0);
  const header = { index, isNote, score: 1600 + filledCount(cells) };
  if (axes)
    return {
      ...header,
      xAt: placeOf(axes.x),
      yAt: placeOf(axes.y),
      isDegrees: axes.isDegrees,
      isGrid: axes.isGrid,
      hasPlainAxes: axes.hasPlainAxes,
    };
  const at = placeOf(POSITION);
  const holdsPairs =
    at >= 0 && rows.slice(index + 1).some((row) => /\d[.,°].*[\s,;].*\d[.,°]/.test(row[at]?.slice(0, 120)));
  return holdsPairs ? { ...header, score: filledCount(cells), xAt: at, yAt: at, isDegrees: true } : null;
}

/** For rows.js: a header with `shapeAt`, or with `xAt` and `yAt`, which are the same where one cell holds both. */
export function findMapHeader(rows) {
  const headers = [shapeHeader(rows), ...rows.map(cornerHeader), ...rows.map(twinHeader)].filter(Boolean);
  return headers.sort((a, b) => b.score - a.score)[0] ?? null;
}
