import assert from "node:assert/strict";
import { after, test } from "node:test";
import { metersBetween } from "../../src/utils/geo/geodesic.js";
import { scratchDir } from "../testing/scratch.js";
import { countryAt } from "./countries.js";
import { findPlaces, guessPlaces } from "./findPlace.js";
import { openGazetteer } from "./gazetteer/gazetteer.js";
import { openTowns } from "./towns.js";

const atlas = { towns: openTowns(scratchDir()), gazetteer: openGazetteer(scratchDir()), regions: [] };
after(atlas.towns.close);
after(atlas.gazetteer.close);

const MEANT = {
  "town Innsbruck AT": [
    "Innsbruck, Austria",
    "innsbruck österreich",
    "Innsbruck, Tirol",
    "Innsbruck Tirol",
    "Innsbruck, Tirol, Austria",
  ],
  "town Munich DE": ["München", "Muenchen", "Monaco di Baviera", "ミュンヘン", "뮌헨"],
  "town London GB": ["Londres", "London, England", "Лондон", "London UK"],
  "town London CA": ["London, Canada", "London, Ontario, Canada"],
  "town Moscow RU": ["Москва", "Moskau"],
  "town New York City US": ["New York", "NYC", "Nueva York", "New York, NY, USA"],
  "town Paris US": ["Paris, Texas", "paris tx"],
  "town York GB": ["York"],
  "town Tokyo JP": ["東京"],
  "town Chamonix-Mont-Blanc FR": ["Chamonix", "Chamonix webcam", "live cams in Chamonix, France"],
  "town Cam Ranh VN": ["Cam Ranh"],
  "region California US": ["California", "Kalifornien"],
  "region Scotland GB": ["Scotland", "Écosse", "Шотландия"],
  "region Tuscany IT": ["Toscana", "Toskana", "Tuscany, Italy"],
  "town Vitória BR": ["Vitória"],
  "town Genève CH": ["Geneva"],
  "town Salzburg AT": ["Salzburg"],
  "town Banff CA": ["Banff", "Banff Alberta", "Banff, AB"],
  "town Perth GB": ["Perth Scotland"],
  "town Garmisch-Partenkirchen DE": ["Garmisch", "Garmisch Bayern"],
  "lake Lago di Garda IT": ["Lake Garda", "Gardasee", "lac de Garde", "озеро Гарда", "ガルダ湖", "Lake Garda webcams"],
  "island Mallorca ES": ["Mallorca", "Majorca", "마요르카섬"],
  "range Dolomites IT": ["the Dolomites", "Dolomiten", "Dolomiti"],
  "park Yellowstone National Park US": ["Yellowstone", "Parque Nacional de Yellowstone"],
  "town Washington, D.C. US": ["Washington"],
  "mountain Mount Etna IT": ["Etna", "Mt. Etna"],
  "mountain Mount Fuji JP": ["Mt Fuji", "富士山"],
  "country United States US": ["USA", "the USA", "U.S.", "États-Unis", "США"],
  "country United Kingdom GB": ["UK", "Great Britain"],
  "country Switzerland CH": ["Schweiz", "スイス"],
  "landmark Eiffel Tower FR": ["Eiffel Tower", "the eiffel tower", "Tour Eiffel, France", "Eiffel Tower Paris"],
};

test("a typed place is found by any of its names, with or without where it lies", () => {
  for (const [expected, texts] of Object.entries(MEANT)) {
    for (const text of texts) {
      const { kind, name, countryCode, ...point } = findPlaces(text, atlas)[0] ?? {};
      assert.equal(`${kind} ${name} ${countryCode}`, expected, text);
      assert.equal(countryAt(point), countryCode, text);
    }
  }
});

test("half a name, a code or a town in another country is no place", () => {
  for (const text of [
    "",
    ",",
    "Innsbr",
    "harbour view",
    "webcams",
    "ch",

    "lake north",
    "Innsbruck Bretagne",
    "Innsbruck, Japan",
  ])
    assert.deepEqual(findPlaces(text, atlas), [], text);
});

const SPOTS = [
  [51.47, -0.455, "Heathrow", "LHR", "London Heathrow Airport"],
  [36.016, -114.738, "Hoover Dam"],
  [47.249, 9.343, "Säntis"],
  [45.374, -121.696, "Mt Hood", "Mount Hood, Oregon"],
  [53.228, -4.129, "Bangor Wales"],
  [39.114, -94.627, "Kansas City, Kansas"],
];

test("a spot is found where it is", () => {
  for (const [lat, lng, ...texts] of SPOTS)
    for (const text of texts) assert.ok(metersBetween(findPlaces(text, atlas)[0], { lat, lng }) < 3000, text);
});

test("an area covers its own ground and its shores, across the antimeridian too", () => {
  const AREAS = {
    Scotland: {
      inside: [
        [55.95, -3.19],
        [60.15, -1.15],
      ],
      outside: [
        [54.97, -1.61],
        [54.6, -5.93],
      ],
    },
    Alps: {
      inside: [
        [46.02, 7.75],
        [47.27, 11.39],
      ],
      outside: [
        [45.13, 10.02],
        [48.78, 9.18],
      ],
    },
    "Lake Superior": {
      inside: [
        [46.78, -92.1],
        [48.38, -89.25],
      ],
      outside: [[44.51, -88.01]],
    },
    "Bering Sea": {
      inside: [
        [58, 175],
        [58, -175],
      ],
      outside: [
        [58, -150],
        [58, 150],
      ],
    },
  };
  for (const [text, { inside, outside }] of Object.entries(AREAS)) {
    const [{ covers }] = findPlaces(text, atlas);
    for (const point of [...inside, ...outside])
      assert.equal(covers(...point), inside.includes(point), `${text} ${point}`);
  }
});

test("a code in lower case, and a town with a word for a kind, are only guesses", () => {
  for (const [text, name] of [
    ["ams", /Schiphol/],
    ["Zermatt ski resort", /^Zermatt$/],
  ]) {
    assert.ok(
      findPlaces(text, atlas).every((place) => !name.test(place.name)),
      text,
    );
    assert.match(guessPlaces(text, atlas)[0].name, name);
  }
});
