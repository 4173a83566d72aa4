// `npm test` runs every stage; `npm test -- jest backend` runs some.
import { spawn } from "node:child_process";
import { once } from "node:events";
import { availableParallelism, constants, setPriority } from "node:os";
import { buildWeb, exportApp, generateAssets } from "./lib/build.js";
import { installChromium } from "./lib/chromium.js";
import { installPackages } from "./lib/install.js";
import { run, runTool } from "./lib/run.js";
import { filesIn } from "./lib/stale.js";

const coresBy = (share) => Math.max(1, Math.floor(availableParallelism() * share));

// Lanes run side by side. The last two have no time limits, so they take the CPU that the tests leave.
const LANES = [["browser"], ["backend", "jest"], ["lint", "format", "unused"], ["phones"]];
const SPARE_TIME = LANES.slice(2).flat();

function nodeTests(folders, workers) {
  const files = filesIn(...folders).filter((file) => file.endsWith(".test.js"));
  const args = ["--test", "--test-reporter=spec", `--test-concurrency=${workers}`, ...files];
  run(process.execPath, args, { env: { LOCAL_ONLY: "1" } });
}

const STAGES = {
  lint: () => runTool("eslint", [".", "--max-warnings", "0"]),
  format: () => runTool("prettier", ["--check", "."]),
  unused: () => runTool("knip", []),
  jest: () => runTool("jest", [`--maxWorkers=${coresBy(1 / 2)}`]),
  backend: () => nodeTests(["server", "bin"], coresBy(1 / 2)),
  async browser() {
    await installChromium();
    await buildWeb();
    // These tests spend about a third of their time waiting.
    nodeTests(["e2e"], coresBy(3 / 4));
  },
  phones: () => ["ios", "android"].forEach((platform) => exportApp(platform)),
};

/** Runs the stages one after another, each in a process of its own, and gives the names of those that failed. */
async function runLane(names) {
  const failed = [];
  for (const name of names) {
    const [startedAt, output] = [Date.now(), []];
    const stage = spawn(process.execPath, [import.meta.filename, name], { stdio: ["ignore", "pipe", "pipe"] });
    if (SPARE_TIME.includes(name)) setPriority(stage.pid, constants.priority.PRIORITY_LOW);
    for (const stream of [stage.stdout, stage.stderr]) stream.on("data", (bytes) => output.push(bytes));
    const [code] = await once(stage, "close");
    const seconds = Math.round((Date.now() - startedAt) / 1000);
    console.log(`\n== ${name}: ${code === 0 ? "passed" : "FAILED"} in ${seconds} s ==\n${Buffer.concat(output)}`);
    if (code !== 0) failed.push(name);
  }
  return failed;
}

const wanted = process.argv.length > 2 ? process.argv.slice(2) : Object.keys(STAGES);
const unknown = wanted.find((name) => !STAGES[name]);
if (unknown) {
  console.error(`There is no stage "${unknown}". The stages are: ${Object.keys(STAGES).join(", ")}.`);
  process.exit(1);
}

installPackages();
await generateAssets();
if (wanted.length === 1) {
  await STAGES[wanted[0]]();
} else {
  console.log(`Running ${wanted.join(", ")}. Each stage prints when it ends.`);
  const lanes = LANES.map((lane) => lane.filter((name) => wanted.includes(name)));
  const failed = (await Promise.all(lanes.map(runLane))).flat();
  console.log(failed.length > 0 ? `Failed: ${failed.join(", ")}` : "Every stage passed.");
  process.exitCode = failed.length > 0 ? 1 : 0;
}
