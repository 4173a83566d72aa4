// The globe's page in WebKit: from a file, as in the iPhone app, and from a server, as in Safari.
import assert from "node:assert/strict";
import fs from "node:fs";
import { after, before, describe, test } from "node:test";
import { pathToFileURL } from "node:url";
import sharp from "sharp";
import { generateAssets } from "../scripts/lib/build.js";
import { startBackend } from "../server/testing/commandLine.js";
import { startFileServer } from "../server/testing/fileServer.js";
import { GLOBE_COLORS, GLOBE_FILE, markersOf } from "./support/globe.js";
import { eventually } from "./support/suite.js";
import { NO_WEBKIT, openInWebKit } from "./support/webKit.js";

const TOWN = { lat: 46.7228, lng: 2.5049 };
const SAHARA = { lat: 23, lng: 10 };

function showAtNoon(messages) {
  window.ReactNativeWebView = { postMessage() {} };
  window.Date = Date.bind(null, "2027-06-21T12:00Z");
  for (const message of messages) window.dispatchEvent(new MessageEvent("message", { data: JSON.stringify(message) }));
}

/** The colours at these heights above the page's middle. */
async function colorsAt(page, heights) {
  const { data, info } = await sharp(await page.screenshot())
    .raw()
    .toBuffer({ resolveWithObject: true });
  return heights.map((height) => {
    const at = info.channels * (((info.height >> 1) - height) * info.width + (info.width >> 1));
    return { red: data[at], green: data[at + 1], blue: data[at + 2] };
  });
}

describe("in WebKit", { skip: NO_WEBKIT }, () => {
  let backend;
  before(async () => {
    await generateAssets();
    backend = await startBackend({ env: { CHECKER: "0" } });
  });
  after(() => backend.stop());

  async function open(t, url, view, cameras) {
    const page = await openInWebKit(t, url);
    await page.evaluate(showAtNoon, [
      { type: "start", colors: GLOBE_COLORS, view, tilesUrl: `${backend.url}/v1/tiles` },
      { type: "markers", markers: markersOf(cameras) },
    ]);
    return page;
  }

  test("a page from a file draws a marker, and a town's soft glow on the ground", async (t) => {
    const page = await open(t, pathToFileURL(GLOBE_FILE).href, { ...TOWN, radius: 81_920 }, [
      { ...TOWN, category: "beach" },
    ]);
    await eventually(async () => {
      const [marker, glow, ground] = await colorsAt(page, [0, 17, 30]);
      assert.deepEqual(marker, { red: 0x22, green: 0xd3, blue: 0xee });
      assert.ok(glow.red > ground.red + 5 && glow.red < ground.red + 60, `${glow.red} beside ${ground.red}`);
    });
  });

  test("a page from a server shows the Earth's picture", async (t) => {
    const { url } = await startFileServer(t, { "globe.html": fs.readFileSync(GLOBE_FILE) });
    const page = await open(t, `${url}/globe.html`, { ...SAHARA, radius: 180 }, []);
    await eventually(async () => assert.ok((await colorsAt(page, [0]))[0].red > 170));
  });
});
