// One frame of a stream, by ffmpeg where it is installed. It may open nothing but its pipes and is told the container,
// so that a segment cannot pose as a playlist and make it fetch something.
import PQueue from "p-queue";
import { loadSegment, withPlaylist } from "../checker/hls.js";
import { pipeThrough } from "./pipeThrough.js";

const SEGMENT_START_BYTES = 600_000;
const decoders = new PQueue({ concurrency: 2 });
let isInstalled;

const runFfmpeg = (args, input) => pipeThrough("ffmpeg", args, input, 10_000);

export function firstFrame(bytes, container) {
  const args = `-v quiet -protocol_whitelist pipe -threads 1 -max_pixels 9000000 -f ${container} -i pipe:0
    -an -frames:v 1 -q:v 3 -f mjpeg pipe:1`;
  return decoders.add(() => runFfmpeg(args.split(/\s+/), bytes));
}

export const hasFfmpeg = () => (isInstalled ??= runFfmpeg(["-version"]).then(Boolean));

/** A JPEG from the stream's newest segment, or null. */
export async function loadVideoFrame(client, url, priority) {
  if (!(await hasFfmpeg())) return null;
  return withPlaylist(client, url, priority, async ({ init, segment }, viewer) => {
    const pieces = [init, segment]
      .filter(Boolean)
      .map((piece) => loadSegment(viewer, piece, SEGMENT_START_BYTES, priority));
    return firstFrame(Buffer.concat(await Promise.all(pieces)), init ? "mp4" : "mpegts");
  });
}
