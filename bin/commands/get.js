import { readConfig } from "../../server/config.js";
import { EXTRACTS } from "../../server/regions/findExtract.js";
import { OFFERS } from "../../server/sources/offers.js";
import { describeOffer, getAll } from "../downloads.js";

function printOffers() {
  for (const [name, offer] of Object.entries(OFFERS))
    console.log(`map-explorer get ${name}\n${describeOffer(offer)}\n`);
  console.log("map-explorer get REGION, such as europe/andorra\nStreets, search and directions:");
  console.log(`  © OpenStreetMap contributors (ODbL 1.0). ${EXTRACTS} lists the regions\n`);
  console.log("Getting one again refreshes it.");
}

export default async function get(names) {
  if (names.length === 0) printOffers();
  else if (!(await getAll(readConfig(), names))) process.exitCode = 1;
}
