import { installPackages } from "./lib/install.js";

installPackages();
