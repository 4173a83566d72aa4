import fs from "node:fs";
import path from "node:path";
import { UserError } from "../UserError.js";
import { addPhoto, fillPanoramas } from "./addPhotos.js";
import { PHOTO_ENDING, readPhotoTables } from "./photoTable.js";

async function build({ input, directory, progress }) {
  // Names that start with a dot are a system's own, such as the "._" twins that macOS leaves on memory cards.
  const files = fs
    .readdirSync(input, { recursive: true })
    .filter((file) => !/(^|[\\/])\./.test(file))
    .sort();
  const photos = files.filter((file) => PHOTO_ENDING.test(file));
  if (photos.length === 0) throw new UserError(`There are no JPEG, PNG, WebP or TIFF photos in ${input}.`);
  const rows = readPhotoTables(input, files, photos);
  return fillPanoramas(
    { directory, progress },
    photos.map((name) => ({ name })),
    (panoramas, { name }) => addPhoto(panoramas, path.join(input, name), rows.get(name)),
  );
}

export default { kind: "panoramas", build };
