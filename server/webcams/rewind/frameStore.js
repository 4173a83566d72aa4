// Kept pictures, as DATA_DIR/rewind/CAMERA/TIME.jpg, beside a note of when the camera was last watched. It is a cache
// that every process shares, so what cannot be read counts as missing.
import fs from "node:fs/promises";
import path from "node:path";

export const KEPT_MS = 24 * 3_600_000;
const WATCHED = "watched";

const namesIn = (directory) => fs.readdir(directory).catch(() => []);

export function openFrameStore(dataDir) {
  const root = path.join(dataDir, "rewind");
  const fileOf = (id, time) => path.join(root, id, `${time}.jpg`);
  const timesOf = async (id) =>
    (await namesIn(path.join(root, id)))
      .flatMap((name) => (/^\d+\.jpg$/.test(name) ? parseInt(name) : []))
      .sort((a, b) => a - b);

  async function write(id, name, content) {
    const file = path.join(root, id, name);
    const draft = `${file}.${crypto.randomUUID()}`;
    await fs.mkdir(path.dirname(file), { recursive: true });
    try {
      await fs.writeFile(draft, content);
      await fs.rename(draft, file);
    } finally {
      await fs.rm(draft, { force: true });
    }
  }

  return {
    ids: () => namesIn(root),
    /** The times of a camera's frames in the 24 hours up to `now`, oldest first. */
    times: async (id, now) => (await timesOf(id)).filter((time) => time > now - KEPT_MS && time <= now),
    read: (id, time) => fs.readFile(fileOf(id, time)).catch(() => null),
    add: (id, time, bytes) => write(id, `${time}.jpg`, bytes),
    noteWatched: (id, now) => write(id, WATCHED, String(now)),
    watchedAt: (id) => fs.readFile(path.join(root, id, WATCHED), "utf8").then(Number, () => 0),
    remove: (id) => fs.rm(path.join(root, id), { recursive: true, force: true }),
    /** Keeps the newest of the last 24 hours' frames that fit in `roomBytes`, and resolves to their size. */
    async trim(id, now, roomBytes) {
      let [kept, room] = [0, roomBytes];
      for (const time of (await timesOf(id)).reverse()) {
        const { size } = await fs.stat(fileOf(id, time));
        room -= size;
        if (room >= 0 && time > now - KEPT_MS) kept += size;
        else await fs.rm(fileOf(id, time));
      }
      return kept;
    },
  };
}
