import fs from "node:fs";
import os from "node:os";
import path from "node:path";
import { UserError } from "../UserError.js";
import { engineConfig, loadEngine } from "./engine.js";
import { runTool } from "./runTool.js";

const MAX_THREADS = 4;
const NOTHING_TO_ROUTE = /edge_shapes\.bin: No such file|GraphId/;

/** Builds the road graph of an extract in `directory`. Resolves to null, or to the reason that there can be none. */
export async function buildGraph({ input, directory, progress, signal }) {
  const engine = loadEngine();
  if (!engine) return "the routing engine does not run on this system";
  const work = fs.mkdtempSync(path.join(directory, "work-"));
  const [configFile, extract] = [path.join(work, "config.json"), path.join(work, "extract.osm.pbf")];
  const config = engineConfig(directory);
  const mjolnir = {
    ...config.mjolnir,
    admin: path.join(work, "countries.sqlite"),
    concurrency: Math.min(MAX_THREADS, os.availableParallelism()),
  };
  fs.writeFileSync(configFile, JSON.stringify({ ...config, mjolnir, logging: { type: "std_err", color: false } }));
  // The tools tell a file's format by its name.
  fs.symlinkSync(input, extract);

  const startedAt = Date.now();
  const onLine = () => progress(`Building the road network: ${Math.round((Date.now() - startedAt) / 1000)} s`);
  const run = (tool) => runTool(path.join(engine.toolsDir, tool), ["-c", configFile, extract], { signal, onLine });
  // Countries give each road its driving side and default access rules.
  const complaint = (await run("valhalla_build_admins")) ?? (await run("valhalla_build_tiles"));
  fs.rmSync(work, { recursive: true });
  if (!complaint) return null;

  // The engine gives up on some scraps of road, such as a lone racetrack, and the rest of the region is still of use.
  if (NOTHING_TO_ROUTE.test(complaint)) {
    fs.rmSync(mjolnir.tile_dir, { recursive: true, force: true });
    return "the routing engine finds no usable roads in it";
  }
  const advice = /sorted/i.test(complaint) ? ' Sort it with "osmium sort", and add it again.' : "";
  const cause = complaint.replace(/^what\(\):\s*/, "");
  throw new UserError(`Could not build the road network of ${path.basename(input)}: ${cause}.${advice}`);
}
