import { loadPlaylist, loadSegment } from "../hls.js";

// In target durations. They add up to 3.5, which is where Android's player gives up on a playlist.
const WAITS = [1, 1, 1.5];
const MAX_TARGET_S = 20;
const SEGMENT_START_BYTES = 32_768;

/** A stream is live if its playlist advances and its newest segment downloads. */
export async function probeVideo({ client, url, priority, wait }) {
  const first = await loadPlaylist(client, url, priority);
  const targetMs = 1000 * Math.min(Math.max(first.targetDuration || 0, 1), MAX_TARGET_S);
  for (const share of WAITS) {
    await wait(share * targetMs);
    const { position, segment } = await loadPlaylist(client, first.url, priority + 1);
    if (position > first.position) {
      await loadSegment(client, segment, SEGMENT_START_BYTES, priority + 1);
      return { isLive: true };
    }
  }
  return { isLive: false, reason: "the stream is frozen" };
}
