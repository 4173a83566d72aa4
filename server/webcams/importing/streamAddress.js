// Decides from an address alone whether it is a camera that we may list, and gives it an id.
import { createHash } from "node:crypto";
import { isLoopbackHost, literalAddress } from "../../net/addresses.js";

const YOUTUBE = /(^|\.)(youtube(-nocookie)?\.com|youtu\.be|googlevideo\.com|ytimg\.com)$/;
const WINDY = /(^|\.)(windy\.com|webcams\.travel|lookr\.com)$/;
const SECRET_PARAMETER =
  /token|auth(?!or\b)|passw|secret|signature|credential|expir|session|api_?-?key|^(sig|key|pwd?|pass|user(name)?|usr|login|exp|md5|jwt|policy|hmac|hdnts|hdnea|hdntl)$/i;
const SECRET_IN_PATH = /eyJ[\w-]{8,}\.[\w-]{8,}|\b(\w*token|exp|expires?|hmac|password|pwd|jsessionid)=/i;
const DYNAMIC_DNS =
  /(^|[.-])(dyndns\w*|ddns\w*|myddns|no-?ip|duckdns|myfritz|hopto|zapto|sytes|selfhost|spdns|dynv6|dynu|dnsalias|homeip|myftp|serve(http|ftp)|myqnapcloud|tplinkdns|synology|mynetname)[.-]/;
const HOME_NETWORK = /^[^.]+\.?$|\.(local|localhost|lan|home|internal|arpa)\.?$|(^|\D)\d{1,3}([.-]\d{1,3}){3}\D/;
const CAMERA_FIRMWARE =
  /axis-cgi|\.cgi$|mjpe?g|\/isapi\/|\/onvif|snapshotjpeg|\/record\/current\.jpg|\/jpg\/(\d\/)?image\.jpg|\/tmpfs\/|\/streaming\/channels\//i;
const PICTURE = /\.(jpe?g|png|gif|webp)(\.(ashx|php))?$/i;
const PICTURE_SCRIPT = /(image|snapshot)\w*\.(php|cfm|ashx)$/i;
const OTHER_VIDEO = /\.(mp4|webm|mov|flv|mpd|ts|swf)$/i;
const CACHE_BUSTER = /^((rand|random|rnd|nocache|cb|_)=[\d.]+|((t|ts|v|time|timestamp)=)?\d{10,13}=?)$/i;

function parseAddress(text) {
  const bare = text.replace(/^view-source:/i, "");
  const hasScheme = /^[a-z][a-z+]*:(?!\d)/i.test(bare);
  if (!hasScheme && !/^(\/\/)?[\w-]+(\.[\w-]+)+([:/]|$)/.test(bare)) return null;
  return URL.parse(hasScheme ? bare : `https://${bare}`);
}

const holdsSecret = (url) =>
  Boolean(url.username || url.password) ||
  SECRET_IN_PATH.test(url.pathname) ||
  [...url.searchParams.keys()].some((name) => SECRET_PARAMETER.test(name));

function mediaOf({ pathname, searchParams }, declared) {
  if (/\.m3u8$|\(format=m3u8/i.test(pathname)) return "video";
  if (PICTURE.test(pathname) || PICTURE_SCRIPT.test(pathname)) return "still";
  if (/\.s?html?$/i.test(pathname) || OTHER_VIDEO.test(pathname)) return null;
  return PICTURE.test(searchParams.get("filename") ?? "") ? "still" : declared;
}

// Only the checker can tell what such an address gives. Phones block video over plain http, so that is worth no guess.
function guessedMedia({ protocol, hostname, pathname, search }, guess) {
  if (!guess || /\.s?html?$/i.test(pathname) || OTHER_VIDEO.test(pathname) || pathname + search === "/") return null;
  return protocol === "http:" && !isLoopbackHost(hostname) ? "still" : guess;
}

// Streaming servers often listen on a port of their own; a picture on one comes from the camera itself.
const isBareDevice = ({ hostname, port }, media) =>
  Boolean(literalAddress(hostname)) ||
  DYNAMIC_DNS.test(hostname) ||
  HOME_NETWORK.test(hostname) ||
  (port !== "" && media !== "video");

function reasonToSkip(url, media, isLocalOnly) {
  const isOurs = isLocalOnly && isLoopbackHost(url.hostname);
  if (YOUTUBE.test(url.hostname)) return "YouTube links";
  if (holdsSecret(url)) return "addresses with credentials or expiring tokens";
  if (/^rt[sm]ps?:$/.test(url.protocol)) return "bare devices";
  if (!/^https?:$/.test(url.protocol)) return "unreadable addresses";
  if (CAMERA_FIRMWARE.test(url.pathname) || (!isOurs && isBareDevice(url, media))) return "bare devices";
  if (!media && WINDY.test(url.hostname)) return "Windy links";
  if (!media) return OTHER_VIDEO.test(url.pathname) ? "videos that are not HLS" : "web pages";
  return media === "video" && url.protocol === "http:" && !isOurs ? "plain-http videos" : null;
}

const idOf = (identity) => createHash("sha256").update(identity).digest("hex").slice(0, 16);

/** One page may show cameras that stand far apart, so the position, to about a kilometre, is part of a link's id. */
export const linkId = (url, { lat, lng }) =>
  idOf(`${url.replace(/^https?:\/\/(www\.)?|\/$/g, "")} ${lat.toFixed(2)} ${lng.toFixed(2)}`);

/** An address that a browser may be sent to, or undefined. */
export function pageAddress(text) {
  const url = text?.length <= 2000 && parseAddress(text);
  return url && /^https?:$/.test(url.protocol) && !holdsSecret(url) ? url.href : undefined;
}

/**
 * `{ url, media, isMediaGuessed, id }`, or `{ skipped: reason }`. `declared` is the media that the list claims, if any.
 * With a `guess` at the media, an address that does not tell is kept.
 */
export function judgeAddress(text, declared, isLocalOnly, guess) {
  if (!text) return { skipped: "rows with no address" };
  const url = text.length <= 2000 && parseAddress(text);
  if (!url) return { skipped: "unreadable addresses" };
  const known = mediaOf(url, declared);
  const media = known ?? guessedMedia(url, guess);
  const skipped = reasonToSkip(url, media, isLocalOnly);
  if (skipped) return { skipped };

  const parameters = url.search.slice(1).split("&");
  const lasting = parameters.filter((pair) => pair && !(PICTURE.test(url.pathname) && CACHE_BUSTER.test(pair)));
  url.search = lasting.length > 0 ? `?${lasting.join("&")}` : "";
  url.hash = "";
  // People's favorites hold these ids, so what goes into one must never change.
  const identity = `${url.host.replace(/^www\./, "")}${url.pathname}?${lasting.sort().join("&")}`;
  return { url: url.href, media, isMediaGuessed: known ? undefined : true, id: idOf(identity) };
}
