const CREDIT_SEPARATOR = " · ";
const union = (a, b) => [...new Set([...a, ...b])];

function mergePair(earlier, later) {
  const [best, other] = later.detail > earlier.detail ? [later, earlier] : [earlier, later];
  const credits = union(best.credit.split(CREDIT_SEPARATOR), other.credit.split(CREDIT_SEPARATOR));
  return {
    ...best,
    // A web build served over https, and a phone, can use only the secure one of two spellings.
    url: other.url.startsWith("https:") && !best.url.startsWith("https:") ? other.url : best.url,
    posterUrl: best.posterUrl ?? other.posterUrl,
    tags: union(best.tags, other.tags),
    credit: credits.join(CREDIT_SEPARATOR),
  };
}

/** One camera for each id: the record with most `detail` (the first, among equals), with the credits of all. */
export function mergeCameras(cameras) {
  const byId = new Map();
  for (const camera of cameras)
    byId.set(camera.id, byId.has(camera.id) ? mergePair(byId.get(camera.id), camera) : camera);
  return [...byId.values()];
}
