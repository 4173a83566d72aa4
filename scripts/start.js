import { buildWeb } from "./lib/build.js";
import { installPackages } from "./lib/install.js";

installPackages();
await buildWeb();
await import("../bin/map-explorer.js");
