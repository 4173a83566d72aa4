import { isLive } from "./catalogue.js";
import { isCurrent } from "./checker/verdicts.js";

// Phones cache a picture by its address alone, so the address changes when the picture is due to.
const THUMBNAIL_PERIOD_MS = 10 * 60_000;

// This publisher asks that the credit open the camera's page, which is the start of its picture's address.
const FOTO_WEBCAM_PAGE = /^https?:\/\/(www\.)?foto-webcam\.eu\/webcam\/[^/]+\//;

const isoOf = (time) => (time ? new Date(time).toISOString() : null);

// A result that has grown too old says nothing about the camera now, so it reads as not checked.
function checkedAtOf(camera, now) {
  if (camera.isSample) return now;
  return camera.check && isCurrent(camera.check, now) ? camera.check.checkedAt : null;
}

function streamUrlOf({ isSample, isVideo, record, check }, base) {
  if (isSample) return `${base}/hls/live.m3u8`;
  return isVideo ? record.url : `${base}/still.jpg?v=${check?.changedAt ?? 0}`;
}

// A camera with no page of its own is credited to the site that it comes from.
function pageUrlOf({ isSample, record: { url, pageUrl } }) {
  if (isSample) return null;
  return pageUrl ?? FOTO_WEBCAM_PAGE.exec(url)?.[0] ?? `${new URL(url).origin}/`;
}

/** A catalogue entry as the API's Webcam record. `origin` is the address that the client reached us by. */
export function presentCamera(camera, origin, now) {
  const { id, title, countryCode, category, lat, lng, tags, credit, place, timeZone } = camera.record;
  const base = `${origin}/v1/webcams/${id}`;
  const period = Math.floor((camera.check?.checkedAt ?? 0) / THUMBNAIL_PERIOD_MS);
  return {
    id,
    title,
    countryCode,
    category,
    lat,
    lng,
    streamUrl: streamUrlOf(camera, base),
    thumbnailUrl: `${base}/thumbnail.jpg?v=${period}.${camera.lateThumbnails}`,
    status: isLive(camera, now) ? "live" : "offline",
    media: camera.isVideo ? "video" : "still",
    checkedAt: isoOf(checkedAtOf(camera, now)),
    changedAt: isoOf(camera.check?.changedAt),
    tags,
    credit,
    pageUrl: pageUrlOf(camera),
    place,
    timeZone,
  };
}
