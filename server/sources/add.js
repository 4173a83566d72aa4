import fs from "node:fs";
import path from "node:path";
import { UserError } from "../UserError.js";
import { importerFor } from "./importers.js";
import { chooseName, isUrl, namesFor, safeName } from "./names.js";
import { listSources, publishSource, withStaging } from "./store.js";

/** Makes a source with `importer`, as importers.js describes one. Only the same `name`, or the same `origin`, replaces. */
export function importSource(config, { kind, build }, { input, origin = input, name, progress = () => {} }) {
  const nameNow = () => (name ? safeName(name) : chooseName(origin, listSources(config.dataDir)));
  return publishSource(config.dataDir, nameNow, async (directory) => ({
    ...(await build({ input, name: nameNow(), directory, config, progress })),
    kind,
    origin,
  }));
}

async function addPath(config, input, options) {
  const stats = fs.statSync(input, { throwIfNoEntry: false });
  if (!stats) throw new UserError(`There is no file or folder at ${input}.`);
  return importSource(config, await importerFor(input, stats), { ...options, input });
}

/** Adds a file, folder or URL under its file name (or `options.name`), and resolves to the new source. */
export async function addSource(config, input, options = {}) {
  if (!isUrl(input)) return addPath(config, path.resolve(input), options);
  if (!URL.canParse(input)) throw new UserError(`${input} is not a valid address.`);
  const { download } = await import("./download.js");
  return withStaging(config.dataDir, async (directory) => {
    const file = path.join(directory, namesFor(input)[0]);
    await download(config, input, file, options.progress);
    return addPath(config, file, { ...options, origin: input });
  });
}
