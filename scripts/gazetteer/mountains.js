// Ranges from the GMBA Mountain Inventory, and peaks from Open Peaks.
import { readSheet } from "read-excel-file/node";
import { inputPath, readFeatures } from "./inputs.js";

const RANGE_KINDS = {
  "Mountain range with well-recognized name": "range",
  "Highland or plateau": "range",
  Island: "island",
  Archipelago: "island",
  Peninsula: "area",
};
const LOCAL_NAME = /([^;]+) \((?:Italian|Ukrainian|Polish|Dutch|Turkish|Japanese|Korean|Hindi|Vietnamese)\)/g;
// The inventory gives the area of the steep ground alone, and few ranges are round.
const RADIUS_STRETCH = 1.5;
const WEIGHTS = { perName: 15_000, peak: 1000 };

export async function ranges() {
  const [header, ...rows] = await readSheet(inputPath("gmba.xlsx"));
  return rows
    .map((cells) => Object.fromEntries(header.map((name, at) => [name, cells[at]])))
    .filter((row) => RANGE_KINDS[row.Feature] && row.Area && (row.Name_DE || row.Name_FR || row.Name_ES || row.Name_RU))
    .map((row) => {
      const translations = ["DE", "ES", "FR", "PT", "RU"].map((language) => row[`Name_${language}`]).filter(Boolean);
      const local = [...(row.Names_Local ?? "").matchAll(LOCAL_NAME)].map(([, name]) => name);
      return {
        kind: RANGE_KINDS[row.Feature],
        names: [row.Name_EN, row.MapName, ...translations, ...local],
        lat: Number(row.Lat_Centr),
        lng: Number(row.Lon_Centr),
        radiusKm: RADIUS_STRETCH * Math.sqrt(row.Area / Math.PI),
        weight: WEIGHTS.perName * translations.length,
      };
    });
}

/** Of namesakes, the higher counts as the better known. */
export const peaks = () =>
  readFeatures("open-peaks").map(({ name, meters, latitude, longitude }) => ({
    kind: "mountain",
    names: name.split(" / "),
    lat: latitude,
    lng: longitude,
    weight: WEIGHTS.peak * (1 + Math.round((meters ?? 0) / 1000)),
  }));
