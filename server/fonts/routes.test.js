import assert from "node:assert/strict";
import { test } from "node:test";
import { create } from "fontkit";
import { PLAN_FONTS } from "../../src/utils/plan/fonts.js";
import { createApp } from "../http/app.js";
import { scratchConfig } from "../testing/scratch.js";

test("each of the plan's fonts is served, and no other name", async (t) => {
  const app = await createApp(scratchConfig());
  t.after(() => app.close());
  for (const family of Object.keys(PLAN_FONTS)) {
    const { headers, rawPayload } = await app.inject(`/v1/fonts/${family}`);
    assert.equal(headers["content-type"], "font/ttf");
    assert.equal(create(rawPayload).postscriptName, family.replace(/_\d+/, "-"));
  }
  assert.equal((await app.inject("/v1/fonts/Arial")).statusCode, 400);
});
