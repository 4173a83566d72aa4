// The cameras of one source, as the importer leaves them in its folder. They are always read whole.
import fs from "node:fs";
import path from "node:path";
import { UserError } from "../UserError.js";

export const SOURCE_KIND = "webcams";
const VERSION = 1;
const fileIn = (directory) => path.join(directory, "cameras.json");

export const writeCameras = (directory, cameras) =>
  fs.writeFileSync(fileIn(directory), JSON.stringify({ version: VERSION, cameras }), { flush: true });

export function readCameras({ name, directory }) {
  const { version, cameras } = JSON.parse(fs.readFileSync(fileIn(directory), "utf8"));
  if (version > VERSION) throw new UserError(`${name} was added by a newer Map Explorer. Update, or add it again.`);
  return cameras;
}
