// The cameras of one source, as the importer leaves them in its folder.
import fs from "node:fs";
import path from "node:path";
import { UserError } from "../../UserError.js";

export const SOURCE_KIND = "webcams";
const VERSION = 1;
const FILE_NAME = "cameras.json";
// Quotation marks within a text are escaped, so this occurs only between two cameras.
const BETWEEN_CAMERAS = '},{"id":"';
const PIECE_BYTES = 250_000;

export const writeCameras = (directory, cameras) =>
  fs.writeFileSync(path.join(directory, FILE_NAME), JSON.stringify({ version: VERSION, cameras }), { flush: true });

function* parseInPieces(bytes, name) {
  const [head, version] = /^\{"version":(\d+),"cameras":\[/.exec(bytes.toString("latin1", 0, 40)) ?? [];
  if (version > VERSION) throw new UserError(`${name} was added by a newer Map Explorer. Update, or add it again.`);
  if (!head) throw new SyntaxError("it is not a camera list");
  const cameras = [];
  let start = head.length;
  for (let end; (end = bytes.indexOf(BETWEEN_CAMERAS, start + PIECE_BYTES) + 1) > 0; start = end + 1) {
    cameras.push(...JSON.parse(`[${bytes.toString("utf8", start, end)}]`));
    yield;
  }
  return cameras.concat(JSON.parse(`{"rest":[${bytes.toString("utf8", start)}`).rest);
}

/** Work for `slices.js`, which gives the records. */
export function* readCameras({ name, directory }) {
  try {
    return yield* parseInPieces(fs.readFileSync(path.join(directory, FILE_NAME)), name);
  } catch (error) {
    throw error instanceof SyntaxError ? new UserError(`${FILE_NAME} is damaged`) : error;
  }
}
