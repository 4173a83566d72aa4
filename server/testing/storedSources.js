import fs from "node:fs";
import path from "node:path";
import { unzipSync } from "fflate";
import { scratchConfig } from "./scratch.js";

/** Settings for a data folder whose sources/ is unpacked from `zip`. Such a zip must never be made again. */
export function configWithStored(zip) {
  const config = scratchConfig({ CHECKER: "0" });
  for (const [name, bytes] of Object.entries(unzipSync(fs.readFileSync(zip)))) {
    const target = path.join(config.dataDir, "sources", name);
    fs.mkdirSync(path.dirname(target), { recursive: true });
    if (!name.endsWith("/")) fs.writeFileSync(target, bytes);
  }
  return config;
}
