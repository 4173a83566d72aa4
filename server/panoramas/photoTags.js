import exifr from "exifr";
import sharp from "sharp";
import { isOnEarth } from "../../src/utils/geo/point.js";

const RATIO_TOLERANCE = 0.02;
const WHOLE_HEIGHT = { top: 0, height: 1 };

// Which part of the sphere's height a photo covers, or null unless it goes all the way round.
function bandOf(width, height, tags) {
  if (tags.ProjectionType && tags.ProjectionType !== "equirectangular") return null;
  if (tags.CroppedAreaImageWidthPixels < tags.FullPanoWidthPixels * (1 - RATIO_TOLERANCE)) return null;
  if (Math.abs(width / height / 2 - 1) <= RATIO_TOLERANCE) return WHOLE_HEIGHT;
  // Phones leave out the sky and the ground, and say so in their GPano tags.
  const band = { top: tags.CroppedAreaTopPixels / tags.FullPanoHeightPixels, height: (2 * height) / width };
  return band.top >= 0 && band.top + band.height <= 1 + RATIO_TOLERANCE ? band : null;
}

const finiteOr = (value, fallback) => (Number.isFinite(value) ? value : fallback);

/** What a photo says of itself. Rejects where the bytes are no picture. */
export async function readPhotoTags(bytes) {
  const { width, height } = await sharp(bytes).metadata();
  const tags = (await exifr.parse(bytes, { xmp: true }).catch(() => null)) ?? {};
  // Cameras with no GPS fix write zeros.
  const hasPosition =
    isOnEarth({ lat: tags.latitude, lng: tags.longitude }) && Boolean(tags.latitude || tags.longitude);
  return {
    width,
    band: bandOf(width, height, tags),
    position: hasPosition ? { lat: tags.latitude, lng: tags.longitude } : null,
    heading: finiteOr(tags.PoseHeadingDegrees, finiteOr(tags.GPSImgDirection, null)),
    pitch: finiteOr(tags.PosePitchDegrees, 0),
    roll: finiteOr(tags.PoseRollDegrees, 0),
    credit: [tags.Copyright, tags.Artist].find((text) => typeof text === "string" && text.trim())?.trim() ?? null,
  };
}
