import { MAX_PICTURE_BYTES, withPicture } from "./decode.js";
import { loadVideoFrame } from "./videoFrame.js";

// Showing a dead camera in a list must not undo the checker's back-off. A frozen still has a last picture to show.
const isWorthAsking = ({ host, check }) =>
  host &&
  (!check || (check.holdUntil <= Date.now() && (!check.checkedAt || check.isLive || check.seenAt === check.triedAt)));

/** Resolves to a camera's present picture in the given size, or to null. */
export async function renderPicture(client, camera, { width, height, fit, priority }) {
  const { url, posterUrl } = camera.record;
  const resize = (picture) =>
    picture.rotate().resize({ width, height, fit, withoutEnlargement: true }).jpeg({ quality: 78 }).toBuffer();
  // A picture that is too large for us to decode goes to the player as it came.
  const digest = async ({ bytes }) => (await withPicture(bytes, resize)) ?? (fit === "inside" ? bytes : null);
  const load = (address) => client.get(address, { priority, maxBytes: MAX_PICTURE_BYTES }, digest);
  const ownPicture = async () => {
    if (!camera.isVideo) return load(url);
    const frame = await loadVideoFrame(client, url, priority);
    return frame && withPicture(frame, resize);
  };
  const own = isWorthAsking(camera) ? await ownPicture().catch(() => null) : null;
  return own ?? (camera.isVideo && posterUrl ? load(posterUrl).catch(() => null) : null);
}
