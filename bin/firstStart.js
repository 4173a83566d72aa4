// The one time that the backend offers to download something. It asks only in a terminal, and no is the default.
import fs from "node:fs";
import path from "node:path";
import readline from "node:readline/promises";
import { listSources } from "../server/sources/store.js";

async function chooseDownloads(ask, describeOffer) {
  const { OFFERS } = await import("../server/sources/offers.js");
  const { EXTRACTS } = await import("../server/regions/findExtract.js");
  const names = [];
  for (const [name, offer] of Object.entries(OFFERS)) {
    console.log(`\n${describeOffer(offer)}`);
    if (/^y/i.test(await ask("Download them now? [y/N] "))) names.push(name);
  }
  console.log(`\nStreets, search and directions need an OpenStreetMap extract. ${EXTRACTS} lists them.`);
  const region = await ask("Region to download, such as Andorra or europe/andorra (Enter for none): ");
  return /^(no?|none)?$/i.test(region) ? names : [...names, region];
}

function canWrite(folder) {
  try {
    fs.mkdirSync(folder, { recursive: true });
    fs.accessSync(folder, fs.constants.W_OK);
    return true;
  } catch {
    return false;
  }
}

export async function offerFirstDownloads(config, { input = process.stdin, output = process.stdout } = {}) {
  const marker = path.join(config.dataDir, "downloads-offered");
  if (!input.isTTY || !output.isTTY || fs.existsSync(marker) || listSources(config.dataDir).length > 0) return;
  if (!canWrite(config.dataDir)) return;

  const { describeOffer, getAll } = await import("./downloads.js");
  const terminal = readline.createInterface({ input, output });
  terminal.on("SIGINT", () => process.exit(130));
  const names = await chooseDownloads(async (question) => (await terminal.question(question)).trim(), describeOffer);
  terminal.close();
  // On a full disk, the offer is simply made again.
  await fs.promises.writeFile(marker, "").catch(() => {});
  await getAll(config, names);
  console.log('"map-explorer get" downloads these at any time.\n');
}

const WHILE_MISSING = {
  webcams: 'The webcams are samples. "map-explorer get webcams" adds real ones.',
  panoramas: 'The only 360° view is a sample. "map-explorer get landmarks" adds real ones.',
  region: 'Streets and directions need a region, as from "map-explorer get europe/andorra".',
};

/** Says how to get each kind of data that has not been added. */
export function printMissingData({ dataDir }) {
  // A list of nothing but links leaves the samples in place.
  const hasContent = ({ kind, kept }) => kind !== "webcams" || kept["video cameras"] + kept["still cameras"] > 0;
  const kinds = new Set(
    listSources(dataDir)
      .filter(hasContent)
      .map(({ kind }) => kind),
  );
  for (const [kind, advice] of Object.entries(WHILE_MISSING)) if (!kinds.has(kind)) console.log(advice);
}
