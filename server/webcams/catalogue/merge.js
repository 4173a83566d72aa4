import { each } from "./slices.js";

const CREDIT_SEPARATOR = " · ";

export const joinCredits = (credits) =>
  [...new Set(credits.flatMap((credit) => credit.split(CREDIT_SEPARATOR)))].filter(Boolean).join(CREDIT_SEPARATOR);

function mergePair(earlier, later) {
  const [best, other] = later.detail > earlier.detail ? [later, earlier] : [earlier, later];
  return {
    ...best,
    url: other.url.startsWith("https:") && !best.url.startsWith("https:") ? other.url : best.url,
    ...(best.isMediaGuessed && { media: other.media, isMediaGuessed: other.isMediaGuessed }),
    licence: best.licence ?? other.licence,
    keepsFrames: best.keepsFrames === false ? false : (other.keepsFrames ?? best.keepsFrames),
    pageUrl: best.pageUrl ?? other.pageUrl,
    posterUrl: best.posterUrl ?? other.posterUrl,
    tags: [...new Set([...best.tags, ...other.tags])],
    credit: joinCredits([best.credit, other.credit]),
  };
}

/** One camera for each id: the record with most `detail` (the first, among equals), with the credits of all. */
export function* mergeCameras(cameras) {
  const byId = new Map();
  yield* each(cameras, (camera) =>
    byId.set(camera.id, byId.has(camera.id) ? mergePair(byId.get(camera.id), camera) : camera),
  );
  return [...byId.values()];
}
