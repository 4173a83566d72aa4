// What the backend does for its cameras, done on the device for the user's own.
import { Image } from "expo-image";
import { judgeAnswer, problemOfAddress, readPlaylist } from "../../utils/webcams/ownWebcam";
import { askCamera } from "./askCamera";

/** Resolves to the `media` at `url`, or to the `problem` that keeps it from playing. */
export async function examineAddress(url) {
  // Phones and https pages refuse what comes in the clear.
  const problem = problemOfAddress(url, { allowsPlainHttp: globalThis.location?.protocol === "http:" });
  if (problem) return { problem };
  const verdict = judgeAnswer(url, (await askCamera(url, { mode: "cors" })) ?? (await askCamera(url)));
  if (verdict.problem || verdict.media) return verdict;
  return { media: (await Image.prefetch(url, "memory")) ? "still" : "video" };
}

/** Resolves to a number that grows while the stream at `url` advances. */
export async function streamPosition(url, signal) {
  async function read(address) {
    const response = await fetch(address, { signal, cache: "no-store", credentials: "omit" });
    return { ...readPlaylist(await response.text()), base: response.url || address };
  }
  const first = await read(url);
  const { position } = first.variant ? await read(new URL(first.variant, first.base).href) : first;
  if (position === undefined) throw new Error("The camera's answer is no playlist");
  return position;
}
