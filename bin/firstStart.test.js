import assert from "node:assert/strict";
import { PassThrough } from "node:stream";
import { test } from "node:test";
import { scratchConfig } from "../server/testing/scratch.js";
import { OPEN_LISTS } from "../server/webcams/importing/openLists.js";
import { offerFirstDownloads } from "./firstStart.js";

// LOCAL_ONLY refuses each download before any look-up, so its error shows what would have been fetched.
async function start(t, config, answers, isTTY = true) {
  const [input, output] = [new PassThrough(), new PassThrough()].map((stream) => Object.assign(stream, { isTTY }));
  t.mock.method(console, "log", () => {});
  const errors = t.mock.method(console, "error", () => {});
  let questions = 0;
  output.on(
    "data",
    (text) => /(\[y\/N\]|none\):) $/.test(text) && setImmediate(() => input.write(`${answers[questions++]}\n`)),
  );
  await offerFirstDownloads(config, { input, output });
  return {
    questions,
    tried: errors.mock.calls.map((call) => /Could not download (\S+):|$/.exec(call.arguments[0])[1]),
  };
}

test("Enter downloads nothing, and the offer is made once", async (t) => {
  const config = scratchConfig();
  assert.deepEqual(await start(t, config, ["", "", ""]), { questions: 3, tried: [] });
  assert.deepEqual(await start(t, config, ["y", ""]), { questions: 0, tried: [] });
});

test("outside a terminal nothing is asked", async (t) => {
  assert.deepEqual(await start(t, scratchConfig(), ["y", ""], false), { questions: 0, tried: [] });
});

test("what is accepted is fetched, and a failed download does not stop the start", async (t) => {
  const { tried } = await start(t, scratchConfig(), ["Yes", "n", "Europe/Andorra"]);
  assert.deepEqual(tried, [
    ...OPEN_LISTS.map(({ url }) => url),
    "https://download.geofabrik.de/europe/andorra-latest.osm.pbf",
  ]);
});

test("landmarks are offered, and a region's name may have one part", async (t) => {
  const { tried } = await start(t, scratchConfig(), ["", "y", "Antarctica"]);
  // The landmarks' error is about all of their photos.
  assert.deepEqual(tried, [undefined, "https://download.geofabrik.de/antarctica-latest.osm.pbf"]);
});
