import assert from "node:assert/strict";
import { eventually } from "./suite.js";

// V8 caches the first getter that react-native-web gives a layout event, and so may keep the elements of one closed screen.
const MAX_EMPTIED_PLAYERS = 2;

// For `addInitScript`. Every hls.js instance makes one MediaSource.
export function recordPlayers(hasOwnHls) {
  const made = (window.made = { videos: [], sources: [] });
  if (!hasOwnHls) HTMLMediaElement.prototype.canPlayType = () => "";
  const { play } = HTMLMediaElement.prototype;
  HTMLMediaElement.prototype.play = function () {
    made.videos.push(new WeakRef(this));
    return play.call(this);
  };
  window.MediaSource = class extends MediaSource {
    constructor() {
      super();
      made.sources.push(new WeakRef(this));
    }
  };
}

/** What the page still holds after collecting its garbage. `emptied` counts players that have let go of their stream. */
export async function countHeld(page, session) {
  await session.send("HeapProfiler.collectGarbage");
  return page.evaluate(() => {
    const { made, usage } = window;
    const alive = (references) => [...new Set(references.map((each) => each.deref()).filter(Boolean))];
    const [videos, sources] = [alive(made.videos), alive(made.sources)];
    const inUse = {
      videos: videos.filter((video) => video.isConnected || video.networkState !== video.NETWORK_EMPTY).length,
      hlsPlayers: sources.filter((source) => source.readyState !== "closed").length,
    };
    const emptied = Math.max(videos.length - inUse.videos, sources.length - inUse.hlsPlayers);
    const contexts = usage.contexts.filter((gl) => !gl.isContextLost()).length;
    return { ...inUse, emptied, contexts, timers: usage.timers.size };
  });
}

/** Waits until the page holds no player, and no more contexts or timers than `before`, an earlier `countHeld`. */
export const seeNothingLeft = (page, session, before) =>
  eventually(async () => {
    const { timers, emptied, ...held } = await countHeld(page, session);
    assert.deepEqual(held, { videos: 0, hlsPlayers: 0, contexts: before.contexts });
    assert.ok(emptied <= MAX_EMPTIED_PLAYERS, `${emptied} emptied players`);
    assert.ok(timers <= before.timers, `${timers} timers, and ${before.timers} before`);
  });
