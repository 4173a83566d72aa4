// The files that `measure` reads and writes.
import fs from "node:fs";
import path from "node:path";
import { buffer } from "node:stream/consumers";
import { UserError } from "../server/UserError.js";
import { sharedGridOf } from "../src/utils/files/fields.js";
import { LAYER_FILE, stemOf } from "../src/utils/files/read/shapefile/layers.js";
import { FileRefusal, MAX_FILE_MB } from "../src/utils/files/refusal.js";
import { REFUSALS } from "./measureText.js";

/** Runs `work`, and words a refusal as being about `file`. */
export async function about(file, work) {
  try {
    return await work();
  } catch (error) {
    throw error instanceof FileRefusal ? new UserError(`${file}: ${REFUSALS[error.reason](error.details)}`) : error;
  }
}

/** The paths that make up `file`: itself, or all the siblings of a Shapefile. */
function pathsOf(file) {
  if (fs.statSync(file).isDirectory()) throw new UserError(`${file} is a folder. Give one map file.`);
  if (!LAYER_FILE.test(file)) return [file];
  const { dir, base } = path.parse(file);
  const isSibling = (name) => LAYER_FILE.test(name) && stemOf(name) === stemOf(base);
  return fs
    .readdirSync(dir || ".")
    .filter(isSibling)
    .map((name) => path.join(dir, name));
}

/** Resolves to a list of `{ name, bytes }`. One byte past the limit is enough to refuse a file of any size. */
export const readInput = (file) =>
  Promise.all(
    pathsOf(file).map(async (one) => ({
      name: path.basename(one),
      bytes: await buffer(fs.createReadStream(one, { end: MAX_FILE_MB * 2 ** 20, highWaterMark: 2 ** 20 })),
    })),
  );

const isSameFile = (a, b) => {
  const [one, other] = [a, b].map((file) => fs.statSync(file, { throwIfNoEntry: false }));
  return one && other && one.dev === other.dev && one.ino === other.ino;
};

/** Checks `target` before any work is done, and resolves to `save(measurements, originals, points)`. */
export async function prepareOutput(target, { input, keepGrid, paper }) {
  const { FORMATS } = await import("../src/utils/files/write/formats.js");
  const endings = Object.keys(FORMATS).map((key) => `.${key}`);
  const [ending] = endings.filter((one) => target.toLowerCase().endsWith(one)).sort((a, b) => b.length - a.length);
  if (!ending) throw new UserError(`--to needs a name that ends in one of ${endings.join(", ")}.`);
  if (keepGrid && ending !== ".zip") throw new UserError("--keep-grid is for a Shapefile: give --to FILE.zip.");
  if (paper && ending !== ".pdf") throw new UserError("--paper is for a plan: give --to FILE.pdf.");
  if (isSameFile(target, input)) throw new UserError(`--to would overwrite ${input}. Give another name.`);

  return async (measurements, originals, points) => {
    if (measurements.length === 0) throw new UserError(`No shape is left to write to ${target}.`);
    const grid = sharedGridOf(originals);
    if (keepGrid && !grid && originals.some((one) => one.grid)) {
      throw new UserError(`${input} has layers in several grids, so --keep-grid cannot choose one.`);
    }
    const options = {
      title: path.basename(target).slice(0, -ending.length),
      grid: keepGrid ? grid : undefined,
      points,
    };
    if (ending === ".pdf")
      Object.assign(options, await (await import("./planOptions.js")).planOptions(measurements, paper));
    const { write } = FORMATS[ending.slice(1)];
    const shapes = grid ? measurements.map((measurement) => ({ ...measurement, grid })) : measurements;
    fs.writeFileSync(target, await about(target, () => write(shapes, options)));
  };
}
