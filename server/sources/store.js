// Everything that was added lives in DATA_DIR/sources/NAME@STAMP/, and never changes there. It is built in
// DATA_DIR/staging/ and moved in with one rename, so a reader sees the whole of a source or none of it.
import fs from "node:fs";
import path from "node:path";

const MANIFEST = "manifest.json";
const sourcesDir = (dataDir) => path.join(dataDir, "sources");
const discard = (directory) => fs.rmSync(directory, { recursive: true, force: true });
const entriesOf = (directory) => (fs.existsSync(directory) ? fs.readdirSync(directory).sort() : []);

function versionsIn(dataDir) {
  return entriesOf(sourcesDir(dataDir))
    .filter((entry) => /@\d+$/.test(entry))
    .map((entry) => ({ name: entry.replace(/@\d+$/, ""), directory: path.join(sourcesDir(dataDir), entry) }));
}

/** The newest version of each source, as `{ ...manifest, name, directory }`, by name. */
export function listSources(dataDir) {
  const newest = new Map(versionsIn(dataDir).map((version) => [version.name, version]));
  return [...newest.values()].map((version) => ({
    ...JSON.parse(fs.readFileSync(path.join(version.directory, MANIFEST), "utf8")),
    ...version,
  }));
}

function isRunning(pid) {
  try {
    return process.kill(pid, 0);
  } catch (error) {
    return error.code === "EPERM";
  }
}

/** Runs `work(directory)` in an empty folder that is removed afterwards, like those that killed imports left. */
export async function withStaging(dataDir, work) {
  const root = path.join(dataDir, "staging");
  for (const entry of entriesOf(root)) if (!isRunning(parseInt(entry, 10))) discard(path.join(root, entry));
  fs.mkdirSync(root, { recursive: true });
  const directory = fs.mkdtempSync(path.join(root, `${process.pid}-`));
  try {
    return await work(directory);
  } finally {
    discard(directory);
  }
}

// Moving a version out first means that a kill never leaves half of one among the sources.
const retire = (dataDir, versions) =>
  withStaging(dataDir, (bin) =>
    versions.forEach(({ directory }, index) => fs.renameSync(directory, path.join(bin, `${index}`))),
  );

/** `build(directory)` fills a folder and resolves to its manifest; the folder then replaces any source of that name. */
export function publishSource(dataDir, name, build) {
  return withStaging(dataDir, async (staging) => {
    const draft = path.join(staging, "source");
    fs.mkdirSync(draft);
    const manifest = { ...(await build(draft)), addedAt: new Date().toISOString() };
    fs.writeFileSync(path.join(draft, MANIFEST), JSON.stringify(manifest), { flush: true });
    const older = versionsIn(dataDir).filter((version) => version.name === name);
    const directory = path.join(sourcesDir(dataDir), `${name}@${Date.now()}`);
    fs.mkdirSync(sourcesDir(dataDir), { recursive: true });
    fs.renameSync(draft, directory);
    await retire(dataDir, older);
    return { ...manifest, name, directory };
  });
}

/** Resolves to whether there was such a source. */
export async function removeSource(dataDir, name) {
  const versions = versionsIn(dataDir).filter((version) => version.name === name);
  await retire(dataDir, versions);
  return versions.length > 0;
}
