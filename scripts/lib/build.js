import path from "node:path";
import { pathToFileURL } from "node:url";
import settings from "./inlinedSettings.cjs";
import { writeServiceWorker } from "./offlineShell.js";
import { precompress } from "./precompress.js";
import { ROOT, runTool } from "./run.js";
import { filesIn, whenStale } from "./stale.js";

const CONFIG = ["package-lock.json", "app.config.js", "babel.config.cjs", "metro.config.cjs", "tailwind.config.js"];
const shipped = (...inputs) => filesIn(...inputs).filter((file) => !file.endsWith(".test.js"));

/** Each file in scripts/generators exports its `inputs`, and by default writes into generated/ or public/. */
export async function generateAssets() {
  for (const file of shipped("scripts/generators")) {
    const { default: generate, inputs } = await import(pathToFileURL(path.join(ROOT, file)));
    const stamp = `generated/.${path.basename(file, ".js")}`;
    await whenStale({ stamp, files: shipped(file, "package-lock.json", ...inputs) }, generate);
  }
}

export function exportApp(platform) {
  const args = ["export", "--platform", platform, "--output-dir", `dist/${platform}`];
  // The Hermes compiler has no build for Arm Linux.
  if (process.platform === "linux" && process.arch === "arm64") args.push("--no-bytecode");
  runTool("expo", args, { stdio: ["ignore", 2, 2] });
}

export async function buildWeb() {
  await generateAssets();
  const files = shipped("App.js", "index.js", "src", "assets", "generated", "public", ...CONFIG);
  await whenStale({ stamp: "dist/web/.built", files, settings }, async () => {
    exportApp("web");
    await writeServiceWorker("dist/web");
    await precompress("dist/web");
  });
}
