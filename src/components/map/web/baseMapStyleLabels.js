import { FONTS } from "../../../theme/tokens";
import { baseLanguage } from "../../../utils/languages";
import { byKind, byZoom, kindIn, tileLayer } from "./baseMapStyleExpressions";

const LETTERS = [..."ABCDEFGHIJKLMNOPQRSTUVWXYZ"];
const RANK = ["get", "rank"];

// Tiles carry a country's code, and the browser knows its name in every language.
function countryName(language) {
  const names = new Intl.DisplayNames(language, { type: "region", fallback: "none" });
  const codes = LETTERS.flatMap((first) => LETTERS.map((second) => first + second)).filter((code) => names.of(code));
  return ["match", ["get", "code"], ...codes.flatMap((code) => [code, names.of(code)]), ""];
}

/** MapLibre places the last layer's labels first, so these run from the least important to the most. */
export function labelLayers(colors, language) {
  const { strong, plain, country, water, halo } = colors.text;
  const name = ["coalesce", ["get", `name:${baseLanguage(language)}`], ["get", "name"]];
  const label = (id, sourceLayer, { color = plain, font = FONTS.regular, size, layout, ...rest }) =>
    tileLayer(id, "symbol", sourceLayer, {
      layout: {
        "text-field": name,
        "text-font": [font, "sans-serif"],
        "text-size": size,
        "text-max-width": 8,
        ...layout,
      },
      paint: { "text-color": color, "text-halo-color": halo, "text-halo-width": 1.3, "text-halo-blur": 0.3 },
      ...rest,
    });
  const alongLine = { "symbol-placement": "line", "symbol-spacing": 320, "text-max-angle": 30 };
  // A mark in the text stays with its name, where a separate dot would outlive a label that has no room.
  const marked = (mark) => ({
    "text-field": ["format", mark, { "font-scale": 0.8 }, "\n", {}, name, {}],
    "text-anchor": "top",
    "text-offset": [0, -0.55],
    "text-line-height": 1.15,
    "text-padding": 12,
    "symbol-sort-key": RANK,
  });
  const ranked = { "symbol-sort-key": RANK, "text-padding": 8 };
  // From afar a dot shows where a town is; close by, the town is all around its name.
  const untilClose = (far, close) => ["step", ["zoom"], far, 9, close];
  const town = {
    ...ranked,
    "text-field": untilClose(["format", name, {}, "\n", {}, "•", {}], ["format", name, {}]),
    "text-anchor": untilClose("bottom", "center"),
    "text-offset": untilClose(["literal", [0, 0.5]], ["literal", [0, 0]]),
    "text-line-height": untilClose(1, 1.2),
    "text-max-width": untilClose(20, 8),
    "text-padding": 4,
  };

  return [
    label("house-numbers", "numbers", { minzoom: 17.5, size: 11 }),
    label("waterway-names", "waterways", { minzoom: 13, color: water, size: 12, layout: alongLine }),
    label("road-names", "roads", {
      minzoom: 13,
      filter: ["all", ["!", kindIn("rail")], ["!=", ["get", "level"], "tunnel"]],
      size: byZoom({ 13: 11, 18: 13.5 }),
      layout: alongLine,
    }),
    label("lake-names", "places", { filter: kindIn("water"), color: water, size: 12 }),
    label("peak-names", "places", { filter: kindIn("peak"), size: 11, layout: marked("▲") }),
    label("place-names", "places", {
      filter: ["!", kindIn("water", "peak")],
      color: byKind(colors.places, plain),
      size: byZoom({ 15: 11, 18: 12.5 }),
      layout: marked("●"),
    }),
    label("district-names", "towns", {
      filter: kindIn("district", "hamlet"),
      maxzoom: 16.5,
      size: byZoom({ 11: 11, 15: 13 }),
      layout: { ...ranked, "text-letter-spacing": 0.04 },
    }),
    label("village-names", "towns", {
      filter: kindIn("village", "town"),
      maxzoom: 16,
      color: strong,
      size: byZoom({ 6: 11, 10: byKind({ town: 13.5 }, 11.5), 14: byKind({ town: 17 }, 15) }),
      layout: town,
    }),
    label("country-names", "countries", {
      maxzoom: 7,
      color: country,
      font: FONTS.semibold,
      size: byZoom({ 1: 11, 3: 11.5, 6: 15 }),
      layout: {
        ...ranked,
        "text-field": countryName(language),
        "text-transform": "uppercase",
        "text-letter-spacing": 0.08,
        "text-max-width": 7,
        "text-padding": 2,
        "text-variable-anchor": ["center", "top", "bottom"],
        "text-radial-offset": 0.5,
      },
    }),
    label("city-names", "towns", {
      filter: kindIn("city", "capital"),
      maxzoom: 15,
      color: strong,
      font: FONTS.semibold,
      size: byZoom({ 2: 11, 6: byKind({ capital: 14.5 }, 13), 12: byKind({ capital: 23 }, 18) }),
      layout: town,
    }),
  ];
}
