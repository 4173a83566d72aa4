import assert from "node:assert/strict";
import { after, test } from "node:test";
import { metersBetween } from "../../src/utils/geo/geodesic.js";
import { scratchDir } from "../testing/scratch.js";
import { countryAt } from "./countries.js";
import { FAMOUS_SPOTS } from "./famousSpots.js";
import { findPlaces } from "./findPlace.js";
import { openGazetteer } from "./gazetteer/gazetteer.js";
import { guessPlaces } from "./guessPlace.js";
import { NAMES_ABROAD } from "./landmarkNames.js";
import { landmarksBegunBy, landmarksNamed } from "./landmarks.js";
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
    "Austria, Innsbruck",
    "Tirol Innsbruck",
    "Webcams bei Innsbruck live",
    "kamery internetowe Innsbruck",
  ],
  "town Munich DE": ["München", "Muenchen", "Monaco di Baviera", "ミュンヘン", "뮌헨"],
  "town London GB": ["Londres", "London, England", "Лондон", "London UK"],
  "town London CA": ["London, Canada", "London, Ontario, Canada"],
  "town Moscow RU": ["Москва", "Moskau", "Россия, Москва", "веб-камеры Москва онлайн"],
  "town New York City US": ["New York", "NYC", "Nueva York", "New York, NY, USA"],
  "town Paris US": ["Paris, Texas", "paris tx"],
  "town York GB": ["York"],
  "town Tokyo JP": ["東京", "日本 東京", "東京のライブカメラ"],
  "town Saint Petersburg RU": ["サンクトペテルブルク"],
  "town Val-d'Isère FR": ["val disere", "webcam de Val d’Isère"],
  "town La Paz BO": ["webcam La Paz"],
  "town Santander ES": ["Santander"],
  "town Granada ES": ["Granada"],
  "town Berg AT": ["Berg, Austria"],
  "town Fgura MT": ["Fgura"],
  "country Grenada GD": ["Grenada"],
  "country France FR": ["Franca"],
  "region Santander CO": ["Santander, Colombia"],
  "region Valais CH": ["Wallis"],
  "region Grisons CH": ["Graubünden", "Graubuenden"],
  "island Hawaii US": ["Big Island"],
  "landmark Copacabana BR": ["Copacabana"],
  "landmark Times Square US": ["Times Square", "NYC Times Square", "タイムズスクエア"],
  "landmark St Mark's Square IT": ["St Marks Square", "Saint Mark’s Square, Venice", "Markusplatz"],
  "landmark Red Square RU": ["Красная площадь", "Plac Czerwony"],
  "town Chamonix-Mont-Blanc FR": ["Chamonix", "Chamonix webcam", "live cams in Chamonix, France"],
  "town Cam Ranh VN": ["Cam Ranh", "Cam Ranh webcam"],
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
  "town Washington, D.C. US": ["Washington", "Washington, D.C."],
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
    Pacific: {
      inside: [
        [21.3, -157.9],
        [-29.3, -177.9],
      ],
      outside: [[39, -98]],
    },
    Atlantic: {
      inside: [
        [38.5, -28.6],
        [-15.9, -5.7],
      ],
      outside: [[20, 10]],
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

test("a code in lower case, a slip, and a town among other words, are only guesses", () => {
  for (const [text, name] of [
    ["ams", /Schiphol/],
    ["Zermatt ski resort", /^Zermatt$/],
    ["Innsbruk", /^Innsbruck$/],
    ["Barcleona webcam", /^Barcelona$/],
    ["6020 Innsbruck", /^Innsbruck$/],
    ["Dover harbour", /^Dover$/],
  ]) {
    assert.ok(
      findPlaces(text, atlas).every((place) => !name.test(place.name)),
      text,
    );
    assert.match(guessPlaces(text, atlas)[0].name, name);
  }
});

test("everyday words are no guess", () => {
  for (const text of ["church tower", "sunset view", "beach bar", "mountain hut", "traffic", "live webcam"])
    assert.deepEqual(guessPlaces(text, atlas), [], text);
});

test("a town is found in its country though a province has the country's name", () => {
  assert.ok(findPlaces("San Luis, Mexico", atlas).some(({ kind, lat }) => kind === "town" && lat > 32));
});

test("each famous spot is in its country, and every name of a landmark leads to it", () => {
  const names = Object.entries(NAMES_ABROAD);
  for (const [countryCode, spots] of Object.entries(FAMOUS_SPOTS))
    for (const [name, lat, lng, others = name] of spots) {
      assert.equal(countryAt({ lat, lng }), countryCode, name);
      names.push([name, others]);
    }
  for (const [name, others] of names)
    for (const text of [name, ...others.split(",")])
      assert.ok(metersBetween(findPlaces(text, atlas)[0], landmarksNamed(name)[0]) < 30_000, text);
});

test("an everyday word is not the start of a landmark", () => {
  assert.equal(landmarksBegunBy("Eiffel")[0].name, "Eiffel Tower");
  for (const text of ["Plaza", "Canal", "Ocean"]) assert.deepEqual(landmarksBegunBy(text), [], text);
});

test("a small town is not found by a former name that a city has", () => {
  const names = findPlaces("Portland", atlas).map(({ name }) => name);
  assert.ok(names.filter((name) => name === "Portland").length > 3 && !names.includes("Blue Island"));
});
