import assert from "node:assert/strict";
import fs from "node:fs";
import { test } from "node:test";
import { metersBetween } from "../../../src/utils/geo/geodesic.js";
import { partsOf } from "../../sources/offers.js";
import { catalogueIn } from "../../testing/cameraCatalogue.js";
import { realData, scratchConfig } from "../../testing/scratch.js";
import { UNLISTED_ROWS } from "./unlisted.js";

async function added() {
  const config = scratchConfig();
  const [{ add }] = partsOf("observatories-and-cities");
  // The second run replaces the first.
  for (let run = 0; run < 2; run++) await add(config);
  return catalogueIn(config).cameras.map(({ record }) => record);
}

test("every unlisted camera is added with no download, under a name of its own, and with its licence and credit", async () => {
  const records = await added();
  assert.equal(new Set(records.map(({ title }) => title)).size, UNLISTED_ROWS.length);
  for (const { url, credit, licence, tags } of records) {
    const row = UNLISTED_ROWS.find((other) => other.url === url);
    assert.deepEqual([credit, licence, tags], [row.credit, row.licence, []], url);
  }
});

const real = realData("webcams/publishers/observatories-volcanoes-cities.json");
test("the table has the addresses, positions and licences of its source", { skip: real.skip }, async () => {
  const records = await added();
  const facts = JSON.parse(fs.readFileSync(real.file, "utf8"));
  assert.equal(records.length, facts.length);
  for (const fact of facts) {
    const record = records.find(({ url }) => url === fact.url);
    assert.ok(record && metersBetween(record, fact) < 10, fact.url);
    assert.deepEqual([record.media, record.countryCode], [fact.media, fact.country], fact.url);
    assert.equal(record.licence.startsWith("CC") && record.licence, fact.licence.startsWith("CC") && fact.licence);
  }
});
