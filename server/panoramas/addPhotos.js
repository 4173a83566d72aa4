import { createHash } from "node:crypto";
import fs from "node:fs";
import path from "node:path";
import { wrapHeading } from "../../src/utils/math.js";
import { UserError } from "../UserError.js";
import { createPanoramas, DATABASE_FILE } from "./database.js";
import { readPhotoTags } from "./photoTags.js";
import { GRID, tilePhoto } from "./tiling.js";

const MAX_PHOTO_MB = 200;
const NAMES_SHOWN = 3;

/** Adds one photo, and resolves to `{ id, kept: label }` or `{ skipped: reason }`. `row` overrides its tags. */
export async function addPhoto(panoramas, file, row = {}) {
  if (fs.statSync(file).size > MAX_PHOTO_MB * 2 ** 20) return { skipped: `over ${MAX_PHOTO_MB} MB` };
  const bytes = fs.readFileSync(file);
  const tags = await readPhotoTags(bytes).catch(() => null);
  if (!tags) return { skipped: "not readable as a picture" };
  if (!tags.band) return { skipped: "flat, not a 360° equirectangular photo" };
  const { position, heading, pitch, roll, credit } = { ...tags, ...row };
  if (!position) return { skipped: "with no position in its GPS tags or in a table" };

  const id = createHash("sha256").update(bytes).update(JSON.stringify(position)).digest("hex").slice(0, 16);
  if (panoramas.find(id)) return { skipped: "the same as another photo" };
  const images = await tilePhoto(bytes, tags).catch(() => null);
  if (!images) return { skipped: "not readable as a picture" };
  panoramas.add(
    { id, ...position, heading: heading === null ? null : wrapHeading(heading), pitch, roll, credit, ...GRID },
    images,
  );
  return { id, kept: heading === null ? "panoramas with no heading, and so no arrows" : "panoramas" };
}

const listed = (names) => `${names.slice(0, NAMES_SHOWN).join(", ")}${names.length > NAMES_SHOWN ? ", …" : ""}`;

/** Fills a source's folder by `add(panoramas, photo, progress)` for each `{ name }` of `photos`, and counts the outcomes. */
export async function fillPanoramas({ directory, progress }, photos, add) {
  const [kept, skippedNames] = [{}, {}];
  const panoramas = createPanoramas(path.join(directory, DATABASE_FILE));
  try {
    for (const [index, photo] of photos.entries()) {
      const count = `Photo ${index + 1} of ${photos.length}`;
      progress(count);
      const outcome = await add(panoramas, photo, (line) => progress(`${count}. ${line}`));
      if (outcome.kept) kept[outcome.kept] = (kept[outcome.kept] ?? 0) + 1;
      else (skippedNames[outcome.skipped] ??= []).push(photo.name);
    }
  } finally {
    panoramas.close();
  }

  const skipped = Object.entries(skippedNames).map(([reason, names]) => [`${reason} (${listed(names)})`, names.length]);
  if (Object.keys(kept).length === 0) {
    throw new UserError(
      `No photo could be used: ${skipped.map(([reason, count]) => `${count} ${reason}`).join("; ")}.`,
    );
  }
  return { kept, skipped: Object.fromEntries(skipped) };
}
