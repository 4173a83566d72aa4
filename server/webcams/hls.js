// Reads a camera's HLS playlists and segments through the polite client.
import { Parser } from "m3u8-parser";
import { isLoopbackHost } from "../net/addresses.js";
import { OutgoingError } from "../net/OutgoingError.js";

const MAX_PLAYLIST_BYTES = 2e6;
const MAX_SEGMENT_BYTES = 32e6;
const unusable = (message) => new OutgoingError("content", message);

function requireSecure(url) {
  const { protocol, hostname } = new URL(url);
  if (protocol === "http:" && !isLoopbackHost(hostname)) throw unusable("it moves to plain http, which phones block");
}

const pieceAt = (base, { uri, byterange }) => ({ url: URL.parse(uri, base)?.href ?? "", byterange });

// A variant that states codecs but no video codec is sound only.
const hasPicture = ({ attributes: { CODECS } }) => !CODECS || /avc|hvc|hev|av01|vp0/.test(CODECS);

function lightestVariant(playlists) {
  const bandwidthOf = (variant) => variant.attributes.BANDWIDTH ?? 0;
  const [variant] = playlists.filter(hasPicture).sort((a, b) => bandwidthOf(a) - bandwidthOf(b));
  if (!variant) throw unusable("the stream has no picture");
  return variant;
}

function summarize({ url, bytes }) {
  requireSecure(url);
  const text = new TextDecoder().decode(bytes).trimStart();
  if (!text.startsWith("#EXTM3U")) throw unusable("the answer is not a playlist");
  const parser = new Parser();
  parser.push(text);
  parser.end();
  const { playlists, segments, endList, playlistType, mediaSequence = 0, targetDuration } = parser.manifest;
  if (playlists?.length > 0) return { variantUrl: pieceAt(url, lightestVariant(playlists)).url };
  if (endList || playlistType === "VOD") throw unusable("the stream is a recording, or has ended");
  if (segments.length === 0) throw unusable("the playlist is empty");
  const newest = segments.at(-1);
  return {
    url,
    position: mediaSequence + segments.length,
    targetDuration: targetDuration || newest.duration,
    segment: pieceAt(url, newest),
    init: newest.map && pieceAt(url, newest.map),
  };
}

/** Follows a master playlist to one variant, and gives `{ url, position, targetDuration, segment, init }`. */
export async function loadPlaylist(client, url, priority) {
  const load = (address) => client.get(address, { priority, maxBytes: MAX_PLAYLIST_BYTES }, summarize);
  const first = await load(url);
  const playlist = "variantUrl" in first ? await load(first.variantUrl) : first;
  if ("variantUrl" in playlist) throw unusable("the playlists lead only to each other");
  return playlist;
}

/** At least the first `keepBytes` of a segment. A server that ignores the range must send it to its end. */
export function loadSegment(client, { url, byterange = {} }, keepBytes, priority) {
  const { offset = 0, length = keepBytes } = byterange;
  const headers = { range: `bytes=${offset}-${offset + Math.min(length, keepBytes) - 1}` };
  return client.get(url, { headers, priority, keepBytes, maxBytes: MAX_SEGMENT_BYTES }, (answer) => {
    requireSecure(answer.url);
    const isText = /^\s*(<[!?a-z]{4}|<h1|\{\s*"|#EXTM3U)/i.test(answer.bytes.toString("utf8", 0, 64));
    if (isText || answer.bytes.length === 0) throw unusable("the segment is not video");
    return answer.bytes;
  });
}
