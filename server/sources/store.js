// Everything that was added lives in DATA_DIR/sources/NAME@STAMP/, and never changes there. It is built in
// DATA_DIR/staging/ and moved in with one rename, so a reader sees the whole of a source or none of it.
import fs from "node:fs";
import path from "node:path";

const MANIFEST = "manifest.json";
const sourcesDir = (dataDir) => path.join(dataDir, "sources");
const stagingDir = (dataDir) => path.join(dataDir, "staging");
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

/** Removes what killed imports left behind. */
export function clearStaging(dataDir) {
  const root = stagingDir(dataDir);
  for (const entry of entriesOf(root)) if (!isRunning(parseInt(entry, 10))) discard(path.join(root, entry));
}

/** Runs `work(directory)` in an empty folder that is removed afterwards. */
export async function withStaging(dataDir, work) {
  const root = stagingDir(dataDir);
  clearStaging(dataDir);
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
    // A process in another container cannot see ours, and may clear the draft. Opening this file again then fails.
    fs.writeFileSync(path.join(draft, MANIFEST), "");
    const manifest = { ...(await build(draft)), addedAt: new Date().toISOString() };
    fs.writeFileSync(path.join(draft, MANIFEST), JSON.stringify(manifest), { flag: "r+", flush: true });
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
