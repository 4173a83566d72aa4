import { buildWeb, generateAssets } from "./lib/build.js";

await (process.argv.includes("--assets") ? generateAssets() : buildWeb());
