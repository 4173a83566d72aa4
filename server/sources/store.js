// Everything that was added lives in DATA_DIR/sources/NAME@STAMP/, and never changes there. It is built in
// DATA_DIR/staging/ and moved in with one rename, so a reader sees the whole of a source or none of it.
import fs from "node:fs";
import path from "node:path";
import { filesIn, findDamage, writeChecksums } from "./checksums.js";

const MANIFEST = "manifest.json";
const RETIRED = ".retired";
const sourcesDir = (dataDir) => path.join(dataDir, "sources");
const stagingDir = (dataDir) => path.join(dataDir, "staging");
const discard = (directory) => fs.rmSync(directory, { recursive: true, force: true });
const entriesOf = (directory) => (fs.existsSync(directory) ? fs.readdirSync(directory).sort() : []);

function versionsIn(dataDir) {
  return entriesOf(sourcesDir(dataDir))
    .filter((entry) => /@\d+$/.test(entry))
    .map((entry) => ({ name: entry.replace(/@\d+$/, ""), directory: path.join(sourcesDir(dataDir), entry) }));
}

function readManifest(directory) {
  try {
    const manifest = JSON.parse(fs.readFileSync(path.join(directory, MANIFEST), "utf8"));
    if (typeof manifest.kind === "string" && typeof manifest.addedAt === "string") return manifest;
  } catch (error) {
    if (error.syscall) return { damage: `${MANIFEST} cannot be read (${error.code})` };
  }
  return { damage: `${MANIFEST} is damaged` };
}

/** The newest version of each source, as `{ ...manifest, name, directory }`, by name. `damage` stands for a bad manifest. */
export function listSources(dataDir) {
  const newest = new Map(versionsIn(dataDir).map((version) => [version.name, version]));
  return [...newest.values()].map((version) => ({ ...readManifest(version.directory), ...version }));
}

/** The sources of one kind that can be served. A subfolder holds a part that a source can do without. */
export function wholeSources(dataDir, kind, onDamaged) {
  return listSources(dataDir).filter((source) => {
    if (source.kind && source.kind !== kind) return false;
    const damage = source.damage ?? findDamage(source.directory, (file) => path.dirname(file) === ".");
    if (damage) onDamaged(source, new Error(damage));
    return !damage;
  });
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
  retire(dataDir, []);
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

// Renaming a version first means that a kill never leaves half of one among the sources. It needs no room on the disk.
function retire(dataDir, versions) {
  for (const { directory } of versions) fs.renameSync(directory, `${directory}${RETIRED}`);
  for (const entry of entriesOf(sourcesDir(dataDir)))
    if (entry.endsWith(RETIRED)) discard(path.join(sourcesDir(dataDir), entry));
}

/** `build(directory)` fills a folder and resolves to its manifest; it then replaces any source called `nameNow()`. */
export function publishSource(dataDir, nameNow, build) {
  return withStaging(dataDir, async (staging) => {
    const draft = path.join(staging, "source");
    fs.mkdirSync(draft);
    // A process in another container cannot see ours, and may clear the draft. Opening this file again then fails.
    fs.writeFileSync(path.join(draft, MANIFEST), "");
    const manifest = { ...(await build(draft)), addedAt: new Date().toISOString() };
    writeChecksums(
      draft,
      filesIn(draft).filter((file) => file !== MANIFEST),
    );
    fs.writeFileSync(path.join(draft, MANIFEST), JSON.stringify(manifest), { flag: "r+", flush: true });
    // It is asked last, since another import may have taken a name meanwhile.
    const name = nameNow();
    const older = versionsIn(dataDir).filter((version) => version.name === name);
    const directory = path.join(sourcesDir(dataDir), `${name}@${Date.now()}`);
    fs.mkdirSync(sourcesDir(dataDir), { recursive: true });
    fs.renameSync(draft, directory);
    retire(dataDir, older);
    return { ...manifest, name, directory };
  });
}

/** Says whether there was such a source. */
export function removeSource(dataDir, name) {
  const versions = versionsIn(dataDir).filter((version) => version.name === name);
  retire(dataDir, versions);
  return versions.length > 0;
}
