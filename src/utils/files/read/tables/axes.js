// The names that people give to columns of coordinates.
import { foldText } from "../../../text/foldText.js";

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

/** The columns `xAt` and `yAt` that a header's `cells` name, and what kind of axes they are. Else null. */
export function findAxes(cells) {
  const names = cells.map(axisName);
  const placeOf = (wanted) => names.findIndex((name) => wanted.includes(name));
  const { x, y, ...kind } = AXES.find((own) => placeOf(own.x) >= 0 && placeOf(own.y) >= 0) ?? {};
  return x ? { xAt: placeOf(x), yAt: placeOf(y), ...kind } : null;
}

/** The column whose name says that it holds both coordinates, or -1. */
export const findPositionColumn = (cells) => cells.findIndex((cell) => POSITION.includes(axisName(cell)));
