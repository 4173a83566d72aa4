const hasOwnHls = () => document.createElement("video").canPlayType("application/vnd.apple.mpegurl") !== "";

export const streamSource = (uri) => (hasOwnHls() ? { uri } : null);

/**
 * Starts a mounted player, and returns what to do when it unmounts. It works on the video element, because expo-video's
 * web player leaves a refused `play()` uncaught and releases nothing.
 */
export function startStream({ player, view, uri, onError, onBlocked }) {
  const video = view.nativeRef.current;
  let isStopped = false;
  let hls;

  async function start() {
    if (!hasOwnHls()) {
      const { default: Hls } = await import("hls.js/light");
      if (isStopped) return;
      hls = new Hls({ liveDurationInfinity: true, backBufferLength: 0 });
      hls.on(Hls.Events.ERROR, (_event, { fatal }) => fatal && onError());
      hls.loadSource(uri);
      hls.attachMedia(video);
    }
    await video.play();
  }

  start().catch(({ name }) => {
    if (isStopped || name === "AbortError") return;
    if (name === "NotAllowedError") onBlocked();
    else onError();
  });

  return () => {
    isStopped = true;
    player.timeUpdateEventInterval = 0;
    hls?.destroy();
    video.removeAttribute("src");
    video.load();
  };
}
