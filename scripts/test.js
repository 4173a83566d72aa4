// `npm test` runs every stage; `npm test -- jest backend` runs some.
import { spawn } from "node:child_process";
import { once } from "node:events";
import { availableParallelism } from "node:os";
import { buildWeb, exportApp, generateAssets } from "./lib/build.js";
import { installChromium } from "./lib/chromium.js";
import { installPackages } from "./lib/install.js";
import { run, runTool } from "./lib/run.js";
import { filesIn } from "./lib/stale.js";

// The browser's stage has half of the cores, and the others take turns on the other half.
const WORKERS = Math.max(1, Math.floor(availableParallelism() / 2));

function nodeTests(...folders) {
  const files = filesIn(...folders).filter((file) => file.endsWith(".test.js"));
  const args = ["--test", "--test-reporter=spec", `--test-concurrency=${WORKERS}`, ...files];
  run(process.execPath, args, { env: { LOCAL_ONLY: "1" } });
}

const STAGES = {
  lint: () => runTool("eslint", [".", "--max-warnings", "0"]),
  format: () => runTool("prettier", ["--check", "."]),
  unused: () => runTool("knip", []),
  jest: () => runTool("jest", [`--maxWorkers=${WORKERS}`]),
  backend: () => nodeTests("server", "bin"),
  async browser() {
    await installChromium();
    await buildWeb();
    nodeTests("e2e");
  },
  phones: () => ["ios", "android"].forEach((platform) => exportApp(platform)),
};

/** Runs the stages one after another, each in a process of its own, and gives the names of those that failed. */
async function runLane(names) {
  const failed = [];
  for (const name of names) {
    const [startedAt, output] = [Date.now(), []];
    const stage = spawn(process.execPath, [import.meta.filename, name], { stdio: ["ignore", "pipe", "pipe"] });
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
  const lanes = [wanted.filter((name) => name === "browser"), wanted.filter((name) => name !== "browser")];
  const failed = (await Promise.all(lanes.map(runLane))).flat();
  console.log(failed.length > 0 ? `Failed: ${failed.join(", ")}` : "Every stage passed.");
  process.exitCode = failed.length > 0 ? 1 : 0;
}
