import assert from "node:assert/strict";
import { test } from "node:test";
import { openApi } from "../../testing/cameraCatalogue.js";
import { scratchConfig } from "../../testing/scratch.js";
import { atEdgeOfNight } from "./edgeOfNight.js";

// At the equinox the sun then sets on the equator at about 2.7° east, and rises at 179° west.
const NOW = Date.parse("2026-03-20T18:00Z");

function found(event, lng, { dead = [], lat = lng.map(() => 0) } = {}) {
  const liveUntil = lng.map((own) => (dead.includes(own) ? -Infinity : Infinity));
  return atEdgeOfNight(lng.keys(), event, { lat, lng, liveUntil }, NOW).map((at) => lng[at]);
}

test("working cameras along the edge of night come in the order of their sunset's nearness", () => {
  assert.deepEqual(found("sunset", [-30, -10, -5, 0, 2, 3, 6, 8, 12, 180], { dead: [2] }), [3, 0, 6, 8, -5, -10]);
  assert.deepEqual(found("sunset", [100, 0, 3]), [3, 0]);
});

test("with none there, those whose turn comes next are given, but none where the sun stays down", () => {
  assert.deepEqual(found("sunrise", [20, 100, 140, 7], { lat: [0, 0, 0, 89.99] }), [140, 100, 20]);
});

test("the list takes a sunset or a sunrise, and nothing else", async (t) => {
  const { app, get } = await openApi(t, scratchConfig());
  const [all, sunsets] = [await get("?sun=sunset"), await get("?sun=sunset&offset=1&limit=1")];
  assert.deepEqual(
    sunsets.map(({ id }) => id),
    all.slice(1, 2).map(({ id }) => id),
  );
  assert.notDeepEqual(
    (await get("?sun=sunrise")).map(({ id }) => id),
    all.map(({ id }) => id),
  );
  assert.equal((await app.inject("/v1/webcams?sun=noon")).statusCode, 400);
});
