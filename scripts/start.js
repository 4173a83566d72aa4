import { buildWeb } from "./lib/build.js";
import { installPackages } from "./lib/install.js";

await installPackages();
await buildWeb();
await import("../bin/map-explorer.js");
