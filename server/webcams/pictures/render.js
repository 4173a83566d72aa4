import { decodePicture, MAX_PICTURE_BYTES } from "./decode.js";
import { loadVideoFrame } from "./videoFrame.js";

// Showing a dead camera in a list must not undo the checker's back-off. A frozen still has a last picture to show.
const isWorthAsking = ({ host, isPage, check }) =>
  host &&
  !isPage &&
  (!check || (check.holdUntil <= Date.now() && (!check.checkedAt || check.isLive || check.seenAt === check.triedAt)));

/** Resolves to a camera's present picture in the given size, or to null. */
export async function renderPicture(client, camera, { priority, ...size }) {
  const { url, posterUrl } = camera.record;
  // A picture that is too large for us to decode goes to the player as it came.
  const digest = async ({ bytes }) => (await decodePicture(bytes, size)) ?? (size.fit === "inside" ? bytes : null);
  const load = (address) => client.get(address, { priority, maxBytes: MAX_PICTURE_BYTES }, digest);
  const ownPicture = async () => {
    if (!camera.isVideo) return load(url);
    const frame = await loadVideoFrame(client, url, priority);
    return frame && decodePicture(frame, size);
  };
  const own = isWorthAsking(camera) ? await ownPicture().catch(() => null) : null;
  return own ?? (camera.isVideo && posterUrl ? load(posterUrl).catch(() => null) : null);
}
