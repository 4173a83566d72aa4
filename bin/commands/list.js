import { readConfig } from "../../server/config.js";
import { listSources } from "../../server/sources/store.js";
import { keptSummary } from "../report.js";

export default function list() {
  const sources = listSources(readConfig().dataDir);
  if (sources.length === 0) console.log('Nothing was added yet. See "map-explorer add --help".');
  for (const source of sources) {
    console.log(`${source.name}  (${source.kind}, added ${source.addedAt.slice(0, 10)})  ${keptSummary(source)}`);
  }
}
