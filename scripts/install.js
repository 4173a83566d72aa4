import { installPackages } from "./lib/install.js";

await installPackages();
