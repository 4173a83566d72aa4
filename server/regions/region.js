import path from "node:path";
import { openAddresses } from "../places/addresses.js";
import { openPlaces } from "../places/places.js";
import { openToRead } from "../world/cachedDatabase.js";
import { openCoverage } from "./coverage.js";

export const REGION_FILE = "region.sqlite";
export const REGION_FORMAT = 1;

/** Everything that answers for one added extract. */
export function openRegion(source) {
  if (source.format !== REGION_FORMAT) throw new Error("a later release added it");
  const file = path.join(source.directory, REGION_FILE);
  const db = openToRead(file);
  try {
    return {
      ...source,
      file,
      covers: openCoverage(db),
      addresses: openAddresses(db),
      places: openPlaces(db),
      close: () => db.close(),
    };
  } catch (error) {
    db.close();
    throw error;
  }
}
