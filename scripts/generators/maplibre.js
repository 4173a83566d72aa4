// The browser loads MapLibre as it ships, beside the app's bundle, so that the two download and parse in parallel.
import fs from "node:fs";
import path from "node:path";
import { ROOT } from "../lib/run.js";

const FILES = ["dist/maplibre-gl.mjs", "dist/maplibre-gl-worker.mjs", "LICENSE.txt"];

export const inputs = [];

export default function copyMapLibre() {
  for (const file of FILES) {
    fs.cpSync(
      path.join(ROOT, "node_modules/maplibre-gl", file),
      path.join(ROOT, "public/maplibre", path.basename(file)),
    );
  }
}
