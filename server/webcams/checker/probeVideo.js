import { OutgoingError } from "../../net/OutgoingError.js";
import { loadSegment, loadVariant, withPlaylist } from "./hls.js";

// In target durations. They add up to 3.5, which is where Android's player gives up on a playlist.
const WAITS = [1, 1, 1.5];
const MAX_TARGET_S = 20;
const SEGMENT_START_BYTES = 4096;

/** A stream is live if its newest segment downloads and its playlist advances. */
export const probeVideo = ({ client, url, priority, wait }) =>
  withPlaylist(client, url, priority, async (first, viewer) => {
    const pull = (piece) => loadSegment(viewer, piece, SEGMENT_START_BYTES, priority + 1);
    const targetMs = 1000 * Math.min(Math.max(first.targetDuration || 0, 1), MAX_TARGET_S);
    // Some servers move a viewer's playlist on only as its segments are fetched, so those come first, as in a player.
    if (first.init) await pull(first.init);
    // Others list a segment a moment before it can be had, which players never notice, since they start further back.
    const isEarly = await pull(first.segment).then(
      () => false,
      (error) => error.statusCode === 404 || Promise.reject(error),
    );
    for (const [round, share] of WAITS.entries()) {
      await wait(share * targetMs);
      const { position, oldestSegment } = await loadVariant(viewer, first.url, priority + 1);
      if (position > first.position) {
        if (isEarly) await pull(first.segment);
        return { isLive: true };
      }
      if (round === WAITS.length - 2) await pull(oldestSegment).catch(() => {});
    }
    throw new OutgoingError("content", "the stream is frozen");
  });
