// The one time that the backend offers to download something. It asks only in a terminal, and no is the default.
import fs from "node:fs";
import path from "node:path";
import readline from "node:readline/promises";
import { addSource } from "../server/sources/add.js";
import { listSources } from "../server/sources/store.js";
import { OPEN_LISTS } from "../server/webcams/openLists.js";
import { printAdded, withProgress } from "./report.js";

const EXTRACTS = "https://download.geofabrik.de";

async function chooseDownloads(ask) {
  console.log(
    ["These openly licensed camera lists can be downloaded:", ...OPEN_LISTS.map((list) => list.description)].join(
      "\n  ",
    ),
  );
  console.log("Checking all of their cameras downloads tens of gigabytes a day.");
  const lists = /^y/i.test(await ask("Download them now? [y/N] ")) ? OPEN_LISTS : [];
  console.log(`\nStreets, search and directions need an OpenStreetMap extract. ${EXTRACTS} lists them.`);
  const region = (await ask("Region to download, such as europe/andorra (Enter for none): ")).toLowerCase();
  const isRegion = /^[a-z-]+(\/[a-z0-9-]+)+$/.test(region);
  if (!isRegion && !/^(no?)?$/.test(region))
    console.log(`"${region}" is not of the form continent/region, so no map is downloaded.`);
  return [...lists, ...(isRegion ? [{ url: `${EXTRACTS}/${region}-latest.osm.pbf` }] : [])];
}

export async function offerFirstDownloads(config, { input = process.stdin, output = process.stdout } = {}) {
  const marker = path.join(config.dataDir, "downloads-offered");
  if (!input.isTTY || !output.isTTY || fs.existsSync(marker) || listSources(config.dataDir).length > 0) return;

  const terminal = readline.createInterface({ input, output });
  terminal.on("SIGINT", () => process.exit(130));
  const downloads = await chooseDownloads(async (question) => (await terminal.question(question)).trim());
  terminal.close();
  fs.mkdirSync(config.dataDir, { recursive: true });
  fs.writeFileSync(marker, "");

  for (const { url, name } of downloads) {
    try {
      printAdded(await withProgress((progress) => addSource(config, url, { name, progress })));
    } catch (error) {
      console.error(`Could not add ${url}: ${error.message}`);
    }
  }
  console.log('Add more at any time with "map-explorer add FILE|FOLDER|URL".\n');
}
