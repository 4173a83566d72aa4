import assert from "node:assert/strict";
import { test } from "node:test";
import { strFromU8, unzipSync, zipSync } from "fflate";
import { PREMIUM_RECORDS } from "../test/premiumRecords.js";
import { layerFiles, sampleLayer } from "../test/sampleShapefiles.js";
import { download, importFile, openShare } from "./support/files.js";
import { openedAt } from "./support/map.js";
import { seeText, setUpSuite, tapControl } from "./support/suite.js";

const suite = setUpSuite();

test("job: open an office's Shapefile that names no grid, and send it back in that grid", async () => {
  const zip = zipSync(layerFiles({ ...sampleLayer(), prj: undefined }));
  const page = await suite.open({ records: { ...PREMIUM_RECORDS, ...openedAt({ lat: 56.5, lng: 9.9, zoom: 9 }) } });
  await importFile(page, "fields.zip", zip);
  await tapControl(page, /^Near Hobro, Denmark, ETRS89 \/ UTM zone 32N/);
  await tapControl(page, "Save 1 measurement");
  await seeText(page, "Saved 1 measurement");

  await page.reload();
  await openShare(page, "Field 1");
  const files = unzipSync((await download(page, "Shapefile, For offices, in ETRS89")).content);
  assert.match(strFromU8(files["Field 1.prj"]), /^PROJCS\["ETRS89_UTM_zone_32N"/);

  await page.reload();
  await importFile(page, "fields.zip", zip);
  await seeText(page, /Chosen before/);
});
