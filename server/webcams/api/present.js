import { isLive } from "../catalogue/catalogue.js";
import { isCurrent } from "../checker/verdicts.js";

// Phones cache a picture by its address alone, so the address changes when the picture is due to.
const THUMBNAIL_PERIOD_MS = 10 * 60_000;

// This publisher asks that the credit open the camera's page, which is the start of its picture's address.
const FOTO_WEBCAM_PAGE = /^https?:\/\/(www\.)?foto-webcam\.eu\/webcam\/[^/]+\//;

const isoOf = (time) => (time ? new Date(time).toISOString() : null);

// A result that has grown too old says nothing about the camera now, so it reads as not checked.
function checkedAtOf(camera, now) {
  if (camera.isSample) return now;
  return !camera.isPage && camera.check && isCurrent(camera.check, now) ? camera.check.checkedAt : null;
}

function streamUrlOf(camera, base) {
  const { isSample, isVideo, isPage, record, check } = camera;
  if (isPage) return pageUrlOf(camera);
  if (isSample) return `${base}/hls/live.m3u8`;
  return isVideo ? record.url : `${base}/still.jpg?v=${check?.changedAt ?? 0}`;
}

// A camera with no page of its own is credited to the site that it comes from.
function pageUrlOf({ isSample, isPage, record: { url, pageUrl, media } }) {
  if (isSample) return null;
  if (media === "page") return url;
  return pageUrl ?? FOTO_WEBCAM_PAGE.exec(url)?.[0] ?? (isPage && media === "still" ? url : `${new URL(url).origin}/`);
}

export function thumbnailUrlOf({ id, check, lateThumbnails }, origin) {
  const period = Math.floor((check?.checkedAt ?? 0) / THUMBNAIL_PERIOD_MS);
  return `${origin}/v1/webcams/${id}/thumbnail.jpg?v=${period}.${lateThumbnails}`;
}

/** A catalogue entry as the API's Webcam record. `origin` is the address that the client reached us by. */
export function presentCamera(camera, origin, now) {
  const { id, title, countryCode, category, lat, lng, tags, credit, licence = null, place, timeZone } = camera.record;
  const base = `${origin}/v1/webcams/${id}`;
  return {
    id,
    title,
    countryCode,
    category,
    lat,
    lng,
    streamUrl: streamUrlOf(camera, base),
    thumbnailUrl: thumbnailUrlOf(camera, origin),
    status: isLive(camera, now) ? "live" : "offline",
    media: camera.isPage ? "page" : camera.isVideo ? "video" : "still",
    checkedAt: isoOf(checkedAtOf(camera, now)),
    changedAt: isoOf(camera.check?.changedAt),
    tags,
    credit,
    licence,
    pageUrl: pageUrlOf(camera),
    place,
    timeZone,
  };
}
