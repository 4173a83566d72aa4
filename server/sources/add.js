import fs from "node:fs";
import path from "node:path";
import { UserError } from "../UserError.js";
import { importerFor } from "./importers.js";
import { publishSource, withStaging } from "./store.js";

const safeName = (text) => text.replace(/[^\p{L}\p{N}._-]+/gu, "-").slice(0, 100);

async function addPath(config, input, { name = path.basename(input), origin = input, progress = () => {} }) {
  const stats = fs.statSync(input, { throwIfNoEntry: false });
  if (!stats) throw new UserError(`There is no file or folder at ${input}.`);
  const { kind, build } = await importerFor(input, stats);
  return publishSource(config.dataDir, safeName(name), async (directory) => ({
    ...(await build({ input, name: safeName(name), directory, config, progress })),
    kind,
    origin,
  }));
}

/** Adds a file, folder or URL under its file name (or `options.name`), and resolves to the new source. */
export async function addSource(config, input, options = {}) {
  if (!/^https?:\/\//i.test(input)) return addPath(config, path.resolve(input), options);
  const { download } = await import("./download.js");
  return withStaging(config.dataDir, async (directory) => {
    const file = path.join(directory, safeName(path.basename(new URL(input).pathname)) || "download");
    await download(config, input, file, options.progress);
    return addPath(config, file, { ...options, origin: input });
  });
}
