/** Android guesses the format from the address, and many streams have no ".m3u8" in theirs. */
export const streamSource = (uri) => ({ uri, contentType: "hls" });

/** Starts a mounted player, and returns what to do when it unmounts. On phones, expo-video's hook releases it. */
export function startStream({ player }) {
  player.play();
}
