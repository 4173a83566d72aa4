import { spawn } from "node:child_process";
import { once } from "node:events";
import fs from "node:fs";
import os from "node:os";
import path from "node:path";
import { createInterface } from "node:readline";
import { UserError } from "../UserError.js";
import { engineConfig, loadEngine } from "./engine.js";

const MAX_THREADS = 4;

/** Resolves to the tool's last complaint if it fails, and to null if it succeeds. */
async function runTool(tool, args, onLine) {
  const child = spawn(tool, args, { stdio: ["ignore", "ignore", "pipe"] });
  let lastLine = "";
  createInterface(child.stderr).on("line", (line) => {
    lastLine = line.trim() || lastLine;
    onLine();
  });
  const [code, signal] = await once(child, "close");
  return code === 0 ? null : lastLine || signal;
}

/** Builds the road graph of an extract in `directory`. Resolves to false where the engine does not run. */
export async function buildGraph({ input, directory, progress }) {
  const engine = loadEngine();
  if (!engine) return false;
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
  const report = () => progress(`Building the road network: ${Math.round((Date.now() - startedAt) / 1000)} s`);
  // Countries give each road its driving side and default access rules.
  for (const tool of ["valhalla_build_admins", "valhalla_build_tiles"]) {
    const complaint = await runTool(path.join(engine.toolsDir, tool), ["-c", configFile, extract], report);
    if (!complaint) continue;
    const advice = /sorted/i.test(complaint) ? ' Sort it with "osmium sort", and add it again.' : "";
    throw new UserError(`Could not build the road network of ${path.basename(input)} (${complaint}).${advice}`);
  }
  fs.rmSync(work, { recursive: true });
  return true;
}
