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

/** What the page still holds after collecting its garbage. */
export async function countHeld(page, session) {
  await session.send("HeapProfiler.collectGarbage");
  return page.evaluate(() => {
    const alive = (references) => new Set(references.map((each) => each.deref()).filter(Boolean)).size;
    const { made, usage } = window;
    const contexts = usage.contexts.filter((gl) => !gl.isContextLost()).length;
    return { videos: alive(made.videos), hlsPlayers: alive(made.sources), contexts, timers: usage.timers.size };
  });
}
