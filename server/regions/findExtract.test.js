import assert from "node:assert/strict";
import { test } from "node:test";
import { startFileServer } from "../testing/fileServer.js";
import { scratchConfig } from "../testing/scratch.js";
import { findExtract } from "./findExtract.js";

test("a region is found by its full name or its last part, and a doubtful one says why", async (t) => {
  const files = {};
  const site = await startFileServer(t, files);
  const urlOf = (name) => `${site.url}/${name}-latest.osm.pbf`;
  const names = ["europe/andorra", "europe/georgia", "north-america/us/georgia", "australia-oceania/new-zealand"];
  const features = names.map((name) => ({ properties: { urls: { pbf: urlOf(name) } } }));
  files["index-v1-nogeom.json"] = JSON.stringify({ features });
  const find = (typed) => findExtract(scratchConfig(), typed, site.url);

  assert.equal(await find(" Europe / Andorra "), urlOf("europe/andorra"));
  assert.equal(await find("russia"), urlOf("russia"));
  assert.deepEqual(site.asked, []);
  assert.equal(await find("New Zealand"), urlOf("australia-oceania/new-zealand"));
  assert.equal(await find("us/georgia"), urlOf("north-america/us/georgia"));
  await assert.rejects(find("georgia"), /may be europe\/georgia or north-america\/us\/georgia/);
  await assert.rejects(find("atlantis"), /no region called "atlantis"/);
  await assert.rejects(find("../secret"), /no region's name/);
});
