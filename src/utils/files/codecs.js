// The app loads all of these on first use, as one bundle: Metro moves whatever two lazy bundles share into start-up.
export { readBackup, writeBackup } from "./backup.js";
export { inspectMapFile } from "./read/inspectMapFile.js";
export { FORMATS } from "./write/formats.js";
