import assert from "node:assert/strict";
import { test } from "node:test";
import { LANGUAGES } from "../../src/utils/languages.js";
import { encodeOsm } from "../testing/osmFile.js";
import { NO_ENGINE, openRegionBackend, writeExtract } from "../testing/regionBackend.js";
import { samplePoint, sketchRegion } from "../testing/sampleRegion.js";
import { realData } from "../testing/scratch.js";
import { wordingOf } from "./wording.js";

// The words of the engine's English that are no word in another of the languages.
const ENGLISH =
  `the onto toward at then take turn enter exit bear make merge keep stay walk drive left right straight sharp
  roundabout crosswalk walkway cycleway stairs elevator building level your you arrived north south east west
  1st 2nd 3rd meters kilometers feet quarter`.split(/\s+/);

async function assertNoEnglish(backend, trips) {
  const english = [];
  for (const lang of Object.keys(LANGUAGES)) {
    for (const [origin, dest, query] of trips) {
      const routes = await backend.routes(origin, dest, { ...query, lang });
      assert.ok(routes.length > 0);
      for (const text of routes.flatMap(({ steps }) => steps.flatMap((step) => [step.instruction, step.spoken]))) {
        const words = text.toLowerCase().match(/[\p{L}\p{M}\p{N}]+/gu);
        if (lang === "en") english.push(text);
        else assert.ok(!words.some((word) => ENGLISH.includes(word)), `${lang}: ${text}`);
      }
    }
  }
  return english.join("\n");
}

const inBothModes = (ends) => [{ mode: "drive" }, { mode: "walk", units: "imperial" }].map((query) => [...ends, query]);

function sketchTrack() {
  const { elements, way } = sketchRegion();
  const road = (points, tags) =>
    way(
      points.split(" ").map((point) => point.split(",").map(Number)),
      tags,
    );
  road("-500,0 -20,0", { highway: "secondary", name: "Alfa" });
  road("-20,0 -14,-14 0,-20 14,-14 20,0 14,14 0,20 -14,14 -20,0", { highway: "secondary", junction: "roundabout" });
  road("0,-20 0,-300", { highway: "secondary", name: "Bravo" });
  road("20,0 400,0 500,0", { highway: "secondary", name: "Delta" });
  road("400,0 400,12", { highway: "footway", footway: "crossing", crossing: "marked" });
  road("300,12 400,12 460,12", { highway: "footway" });
  road("460,12 460,50", { highway: "steps" });
  road("460,50 520,50", { highway: "steps", conveying: "yes" });
  road("520,50 520,120", { highway: "cycleway", foot: "yes" });
  return elements;
}

test("no English is left in the other 14 languages, by road or on foot", { skip: NO_ENGINE }, async (t) => {
  const backend = await openRegionBackend([writeExtract(encodeOsm(sketchTrack()))]);
  t.after(backend.close);
  const [start, end] = [samplePoint(-450, 0), samplePoint(520, 110)];
  const english = await assertNoEnglish(backend, [...inBothModes([start, end]), ...inBothModes([end, start])]);
  for (const word of ["roundabout", "crosswalk", "stairs", "escalator"]) assert.ok(english.includes(word), word);
  const [{ steps }] = await backend.routes(start, end, { lang: "pt-BR" });
  assert.equal(steps[1].instruction, "Na rotatória, pegue a 2ª saída: Delta");
});

test("a street's own English name is no gap in a translation", () => {
  const step = { type: 10, instruction: "Rechts auf Under the Limes abbiegen.", street_names: ["Under the Limes"] };
  assert.equal(wordingOf(step, undefined, "right", "de").instruction, step.instruction);
});

test("rare steps have a phrase too", () => {
  const worded = (type, instruction, maneuver, lang) =>
    wordingOf({ type, instruction }, undefined, maneuver, lang).spoken;
  assert.equal(worded(44, "Continue to Level 2.", "straight", "de"), "Die Etage wechseln");
  assert.equal(worded(28, "Ferry लें.", "ferry", "hi"), "फ़ेरी लें");
});

const andorra = realData("osm/andorra-2025.osm.pbf");
test("Andorra's routes", { skip: andorra.skip || NO_ENGINE }, async (t) => {
  const backend = await openRegionBackend([andorra.file]);
  t.after(backend.close);
  const [ordino, elTarter, capital] = [
    [42.5563, 1.5332],
    [42.578, 1.65],
    [42.5075, 1.5218],
  ].map(([lat, lng]) => ({ lat, lng }));
  await assertNoEnglish(backend, [...inBothModes([ordino, elTarter]), ...inBothModes([capital, ordino])]);

  // A car has left Ordino's roundabout by the wrong exit, 62 m back.
  const firstTurnM = async (query) =>
    (await backend.routes({ lat: 42.554986, lng: 1.532696 }, elTarter, query))[0].steps[0].distanceM;
  assert.ok((await firstTurnM({})) < 70 && (await firstTurnM({ heading: 218 })) > 70);
});
