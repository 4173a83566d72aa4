// `npm test` runs every stage; `npm test -- jest backend` runs some.
import { buildWeb, exportApp, generateAssets } from "./lib/build.js";
import { installChromium } from "./lib/chromium.js";
import { installPackages } from "./lib/install.js";
import { run, runTool } from "./lib/run.js";
import { filesIn } from "./lib/stale.js";

function nodeTests(concurrency, ...folders) {
  const files = filesIn(...folders).filter((file) => file.endsWith(".test.js"));
  const args = ["--test", "--test-reporter=spec", `--test-concurrency=${concurrency}`, ...files];
  run(process.execPath, args, { env: { LOCAL_ONLY: "1" } });
}

const STAGES = {
  lint: () => runTool("eslint", [".", "--max-warnings", "0"]),
  format: () => runTool("prettier", ["--check", "."]),
  jest: () => runTool("jest", []),
  backend: () => nodeTests(2, "server", "bin"),
  async browser() {
    await installChromium();
    await buildWeb();
    nodeTests(1, "e2e");
  },
  phones: () => ["ios", "android"].forEach((platform) => exportApp(platform)),
};

const wanted = process.argv.length > 2 ? process.argv.slice(2) : Object.keys(STAGES);
const unknown = wanted.find((name) => !STAGES[name]);
if (unknown) {
  console.error(`There is no stage "${unknown}". The stages are: ${Object.keys(STAGES).join(", ")}.`);
  process.exit(1);
}

installPackages();
await generateAssets();
for (const name of wanted) {
  console.log(`\n== ${name} ==`);
  await STAGES[name]();
}
