// Makes one source of the open photos. Neither a photo that it already has nor a finished download is fetched again.
import { createHash } from "node:crypto";
import fs from "node:fs";
import path from "node:path";
import { importSource } from "../sources/add.js";
import { createPoliteDownloads } from "../sources/politeDownloads.js";
import { wholeSources } from "../sources/store.js";
import { UserError } from "../UserError.js";
import { addPhoto, fillPanoramas } from "./addPhotos.js";
import { DATABASE_FILE, openPanoramas } from "./database.js";
import { OPEN_PHOTOS } from "./openPhotos.js";

const KIND = "panoramas";
const ORIGIN = "landmarks";

/** Gives `{ copy, close }`. `copy(url, panoramas)` carries a photo over from the last run, and gives its id. */
function openEarlier(dataDir) {
  const source = wholeSources(dataDir, KIND, () => {}).find(({ origin }) => origin === ORIGIN);
  const earlier = source && openPanoramas(path.join(source.directory, DATABASE_FILE));
  return {
    copy(url, panoramas) {
      const { panoId } = source?.landmarks.find((landmark) => landmark.url === url) ?? {};
      if (panoId) panoramas.add(earlier.find(panoId), earlier.images(panoId));
      return panoId;
    },
    close: () => earlier?.close(),
  };
}

export async function getLandmarks(config, { photos = OPEN_PHOTOS, pauseMs, progress = () => {} } = {}) {
  const downloads = path.join(config.dataDir, "downloads");
  fs.mkdirSync(downloads, { recursive: true });
  const [save, earlier] = [createPoliteDownloads(config, { pauseMs }), openEarlier(config.dataDir)];
  const landmarks = [];

  async function fetchPhoto(panoramas, { url, lat, lng, credit }, report) {
    const file = path.join(downloads, createHash("sha1").update(url).digest("hex"));
    try {
      if (!fs.existsSync(file)) await save(url, file, report);
    } catch (error) {
      if (!(error instanceof UserError)) throw error;
      return { skipped: `not downloaded: ${(error.cause ?? error).message}` };
    }
    const outcome = await addPhoto(panoramas, file, { position: { lat, lng }, credit });
    if (outcome.skipped) fs.rmSync(file);
    return outcome;
  }

  async function addLandmark(panoramas, photo, report) {
    const copied = earlier.copy(photo.url, panoramas);
    const { id, skipped } = copied ? { id: copied } : await fetchPhoto(panoramas, photo, report);
    if (skipped) return { skipped };
    landmarks.push({ ...photo, panoId: id });
    return { kept: "landmarks" };
  }

  async function build({ directory }) {
    const report = await fillPanoramas({ directory, progress }, photos, addLandmark).finally(earlier.close);
    return { ...report, landmarks };
  }

  const source = await importSource(config, { kind: KIND, build }, { input: ORIGIN });
  fs.rmSync(downloads, { recursive: true, force: true });
  return source;
}
