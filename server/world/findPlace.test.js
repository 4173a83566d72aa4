import assert from "node:assert/strict";
import { after, test } from "node:test";
import { scratchDir } from "../testing/scratch.js";
import { countryAt } from "./countries.js";
import { findPlaces } from "./findPlace.js";
import { openTowns } from "./towns.js";

const towns = openTowns(scratchDir());
after(towns.close);

const MEANT = {
  "town Innsbruck AT": ["Innsbruck, Austria", "innsbruck österreich", "Innsbruck, Tirol", "Innsbruck, Tirol, Austria"],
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
  "town Los Angeles US": ["California"],
  "town Washington, D.C. US": ["Washington"],
  "landmark Mount Etna IT": ["Etna", "Mt. Etna"],
  "landmark Mount Fuji JP": ["Mt Fuji", "富士山"],
  "country United States US": ["USA", "the USA", "U.S.", "États-Unis", "США"],
  "country United Kingdom GB": ["UK", "Great Britain"],
  "country Switzerland CH": ["Schweiz", "スイス"],
  "landmark Eiffel Tower FR": ["Eiffel Tower", "the eiffel tower", "Tour Eiffel, France", "Eiffel Tower, Paris"],
};

test("a typed place is found by any of its names, with or without where it lies", () => {
  for (const [expected, texts] of Object.entries(MEANT)) {
    for (const text of texts) {
      const { kind, name, countryCode, ...point } = findPlaces(text, towns)[0] ?? {};
      assert.equal(`${kind} ${name} ${countryCode}`, expected, text);
      assert.equal(countryAt(point), countryCode, text);
    }
  }
});

test("half a name, a code or a town in another country is no place", () => {
  for (const text of ["", ",", "Innsbr", "harbour view", "webcams", "ch", "Innsbruck, Japan"])
    assert.deepEqual(findPlaces(text, towns), [], text);
});
