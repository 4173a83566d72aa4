import * as v from "valibot";
import { POINT } from "../geo/point.js";
import { defineFormat, MOMENT, TEXT } from "../saved/format.js";

const WEB_ADDRESS = /^https?:\/\/[^\s/?#]+\S*$/i;
const SIGNED = /[?&]([\w-]*(signature|hmac)|sig)=/i;

/** A camera that the user added. Nothing of it may reach the backend: not its address, its id or its position. */
export const OWN_WEBCAM_FORMAT = defineFormat(
  v.looseObject({
    id: TEXT,
    name: TEXT,
    url: v.pipe(v.string(), v.regex(WEB_ADDRESS)),
    media: v.picklist(["video", "still"]),
    ...POINT,
    createdAt: MOMENT,
  }),
);

export const isOwn = (camera) => camera.tags.includes("own");

/** The record in the shape of the backend's cameras. It has no country, time zone or verdict. */
export const asWebcam = ({ id, name, url, media, lat, lng }) => ({
  id,
  title: name,
  category: "landmark",
  lat,
  lng,
  streamUrl: url,
  thumbnailUrl: media === "still" ? url : null,
  media,
  checkedAt: null,
  tags: ["own"],
});

/** An address as pasted, without what surrounds it, and with a scheme where it had none. */
export function tidyAddress(text) {
  const bare = text
    .trim()
    .replace(/^["'<](.*)["'>]$/, "$1")
    .replaceAll(" ", "%20");
  return /^[^:/]+\.[^:/]+(:\d+)?\//.test(bare) ? `https://${bare}` : bare;
}

/** Why no player could take `url`, whatever it answers, or undefined. */
export function problemOfAddress(url, { allowsPlainHttp }) {
  if (/^(rtsps?|rtmps?|srt):/i.test(url)) return "format";
  if (!WEB_ADDRESS.test(url)) return "address";
  if (/^\w+:\/\/[^/?#]*@/.test(url)) return "login";
  return /^http:/i.test(url) && !allowsPlainHttp ? "insecure" : undefined;
}

export function mediaByEnding(url) {
  if (/\.m3u8?($|[?#])/i.test(url)) return "video";
  return /\.(jpe?g|png|webp|gif)($|[?#])/i.test(url) ? "still" : undefined;
}

/** `{ media }` or `{ problem }` for what `askCamera` gave. `media` is undefined where the answer does not tell. */
export function judgeAnswer(url, answer) {
  if (!answer) return { problem: "unreachable" };
  if ([401, 403].includes(answer.status)) return { problem: "login" };
  if (answer.status >= 400) return { problem: "refused", status: answer.status };
  const type = answer.type?.toLowerCase() ?? "";
  if (type.startsWith("image/")) return { media: "still" };
  if (type.includes("mpegurl")) return { media: "video" };
  if (type.includes("html")) return { problem: "page" };
  return /^(multipart|video|audio)\/|json|xml/.test(type) ? { problem: "format" } : { media: mediaByEnding(url) };
}

/**
 * A picture's address for one `turn`, which no cache answers. A signed query must stay whole, so it gets a fragment,
 * which is enough for phones. Browsers show the picture that they have.
 */
export function renewedAddress(url, turn) {
  const [bare] = url.split("#");
  if (!bare.includes("?")) return `${bare}?t=${turn}`;
  return `${bare}${SIGNED.test(bare) ? "#" : "&"}_=${turn}`;
}

/** The `variant` that a master playlist names first, or the `position` of a playlist's newest segment. */
export function readPlaylist(text) {
  const variant = /^#EXT-X-STREAM-INF.*\s+([^#\s]+)/m.exec(text)?.[1];
  if (variant) return { variant };
  const count = text.match(/^#EXTINF/gm)?.length;
  return count ? { position: Number(/^#EXT-X-MEDIA-SEQUENCE:(\d+)/m.exec(text)?.[1] ?? 0) + count } : {};
}
