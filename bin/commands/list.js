import { readConfig } from "../../server/config.js";
import { findDamage } from "../../server/sources/checksums.js";
import { listSources } from "../../server/sources/store.js";
import { keptSummary } from "../report.js";

export default function list() {
  const sources = listSources(readConfig().dataDir);
  if (sources.length === 0) console.log('Nothing was added yet. See "map-explorer get" and "map-explorer add --help".');
  for (const source of sources) {
    const damage = source.damage ?? findDamage(source.directory, () => true);
    if (damage) console.log(`${source.name}  (set aside: ${damage}. Add it again, or remove it.)`);
    else console.log(`${source.name}  (${source.kind}, added ${source.addedAt.slice(0, 10)})  ${keptSummary(source)}`);
  }
}
