// Reads a camera's HLS playlists and segments through the polite client.
import { Parser } from "m3u8-parser";
import { isLoopbackHost } from "../../net/addresses.js";
import { OutgoingError } from "../../net/OutgoingError.js";

const MAX_PLAYLIST_BYTES = 2e6;
const MAX_SEGMENT_BYTES = 32e6;
const MAX_VARIANTS = 5;
const RANGE_REFUSALS = new Set([400, 416, 501]);
const unusable = (message) => new OutgoingError("content", message);

function requireSecure(url) {
  const { protocol, hostname } = new URL(url);
  if (protocol === "http:" && !isLoopbackHost(hostname)) throw unusable("it moves to plain http, which phones block");
}

const pieceAt = (base, { uri, byterange }) => ({ url: URL.parse(uri, base)?.href ?? "", byterange });

// A variant that states codecs but no video codec is sound only.
const hasPicture = ({ attributes: { CODECS } }) => !CODECS || /avc|hvc|hev|av01|vp0/.test(CODECS);

function lightestFirst(playlists) {
  const bandwidthOf = (variant) => variant.attributes.BANDWIDTH ?? 0;
  const variants = playlists.filter(hasPicture).sort((a, b) => bandwidthOf(a) - bandwidthOf(b));
  if (variants.length === 0) throw unusable("the stream has no picture");
  return variants;
}

export const isPlaylist = (bytes) => /^\s*#EXTM3U/.test(bytes.toString("utf8", 0, 256));

function summarize({ url, bytes }) {
  requireSecure(url);
  if (!isPlaylist(bytes)) throw unusable("the answer is not a playlist");
  const parser = new Parser();
  parser.push(String(bytes).trimStart());
  parser.end();
  const { playlists, segments, endList, playlistType, mediaSequence = 0, targetDuration } = parser.manifest;
  if (playlists?.length > 0) return { variants: lightestFirst(playlists).map((variant) => pieceAt(url, variant).url) };
  if (endList || playlistType === "VOD") throw unusable("the stream is a recording, or has ended");
  if (segments.length === 0) throw unusable("the playlist is empty");
  const newest = segments.at(-1);
  return {
    url,
    position: mediaSequence + segments.length,
    targetDuration: targetDuration || newest.duration,
    segment: pieceAt(url, newest),
    oldestSegment: pieceAt(url, segments[0]),
    init: newest.map && pieceAt(url, newest.map),
  };
}

const load = (client, url, priority) => client.get(url, { priority, maxBytes: MAX_PLAYLIST_BYTES }, summarize);

/** One variant's playlist, as `{ url, position, targetDuration, segment, oldestSegment, init }`. */
export async function loadVariant(client, url, priority) {
  const playlist = await load(client, url, priority);
  if (playlist.variants) throw unusable("the playlists lead only to each other");
  return playlist;
}

/** A client for one visit to a stream, which sends back the cookies that it is given, as a player does. */
function asViewer(client) {
  const cookies = {};
  return { get: (url, options, digest) => client.get(url, { ...options, cookies }, digest) };
}

/**
 * Resolves to `work(playlist, viewer)` for the lightest variant with which it succeeds, as players pass over a broken one.
 * `viewer` is the client for further requests.
 */
export async function withPlaylist(client, url, priority, work) {
  const viewer = asViewer(client);
  const first = await load(viewer, url, priority);
  if (!first.variants) return work(first, viewer);
  const { variants } = first;
  let failure;
  // A stream with many variants is most likely to work in its best.
  for (const variant of new Set([...variants.slice(0, MAX_VARIANTS - 1), variants.at(-1)])) {
    try {
      return await work(await loadVariant(viewer, variant, priority + 1), viewer);
    } catch (error) {
      if (!error.kind || error.kind === "withheld" || error.retryAt) throw error;
      failure ??= error;
    }
  }
  throw failure;
}

function videoIn({ url, bytes }) {
  requireSecure(url);
  const isText = /^\s*(<[!?a-z]{4}|<h1|\{\s*"|#EXTM3U)/i.test(bytes.toString("utf8", 0, 64));
  if (isText || bytes.length === 0) throw unusable("the segment is not video");
  return bytes;
}

/** At least the first `keepBytes` of a segment. */
export function loadSegment(client, { url, byterange = {} }, keepBytes, priority) {
  const { offset = 0, length = keepBytes } = byterange;
  const get = (headers) => client.get(url, { headers, priority, keepBytes, maxBytes: MAX_SEGMENT_BYTES }, videoIn);
  // Players ask for a whole segment, so a server that refuses ranges still works for them.
  return get({ range: `bytes=${offset}-${offset + Math.min(length, keepBytes) - 1}` }).catch((error) =>
    offset === 0 && RANGE_REFUSALS.has(error.statusCode) ? get() : Promise.reject(error),
  );
}
