const MINUTE_MS = 60_000;
const AGE_UNITS = [
  ["days", 24 * 60 * MINUTE_MS],
  ["hours", 60 * MINUTE_MS],
  ["minutes", MINUTE_MS],
];

/** What the backend knows of a camera: "link", "unchecked", "offline", "still" or "live". A still is never called live. */
export function standingOf({ checkedAt, status, media }) {
  if (media === "page") return "link";
  if (checkedAt === null) return "unchecked";
  if (status !== "live") return "offline";
  return media === "still" ? "still" : "live";
}

/** `{ unit, count }` in the largest whole unit, or null under a minute. */
export function ageOf(isoTime, now) {
  const elapsed = now - Date.parse(isoTime);
  const [unit, size] = AGE_UNITS.find(([, ms]) => elapsed >= ms) ?? [];
  return unit ? { unit, count: Math.floor(elapsed / size) } : null;
}

/** The time of day in a camera's zone, or null where the device does not know that zone. */
export function clockAt(time, timeZone, format) {
  try {
    return timeZone ? format.clock(time, timeZone) : null;
  } catch {
    return null;
  }
}

/** "example.org", for an address on that site. */
export const siteOf = (address) => /^https?:\/\/(?:www\.)?([^/?#]+)/i.exec(address)[1];
