import { createHash } from "node:crypto";
import fs from "node:fs";
import path from "node:path";
import { wrapHeading } from "../../src/utils/gps/heading.js";
import { UserError } from "../UserError.js";
import { createPanoramas, DATABASE_FILE } from "./database.js";
import { PHOTO_ENDING, readPhotoTables } from "./photoTable.js";
import { readPhotoTags } from "./photoTags.js";
import { GRID, tilePhoto } from "./tiling.js";

const MAX_PHOTO_MB = 200;
const NAMES_SHOWN = 3;

/** Adds one photo, and resolves to `{ kept: label }` or `{ skipped: reason }`. `row` overrides its tags. */
async function addPhoto(panoramas, file, row = {}) {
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
  return { kept: heading === null ? "panoramas with no heading, and so no arrows" : "panoramas" };
}

const listed = (names) => `${names.slice(0, NAMES_SHOWN).join(", ")}${names.length > NAMES_SHOWN ? ", …" : ""}`;

async function build({ input, directory, progress }) {
  // Names that start with a dot are a system's own, such as the "._" twins that macOS leaves on memory cards.
  const files = fs
    .readdirSync(input, { recursive: true })
    .filter((file) => !/(^|[\\/])\./.test(file))
    .sort();
  const photos = files.filter((file) => PHOTO_ENDING.test(file));
  if (photos.length === 0) throw new UserError(`There are no JPEG, PNG, WebP or TIFF photos in ${input}.`);
  const rows = readPhotoTables(input, files, photos);

  const [kept, skippedNames] = [{}, {}];
  const panoramas = createPanoramas(path.join(directory, DATABASE_FILE));
  try {
    for (const [index, photo] of photos.entries()) {
      progress(`Photo ${index + 1} of ${photos.length}`);
      const outcome = await addPhoto(panoramas, path.join(input, photo), rows.get(photo));
      if (outcome.kept) kept[outcome.kept] = (kept[outcome.kept] ?? 0) + 1;
      else (skippedNames[outcome.skipped] ??= []).push(photo);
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

export default { kind: "panoramas", build };
