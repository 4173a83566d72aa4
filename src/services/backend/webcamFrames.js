import * as v from "valibot";
import { getJson } from "./client";

const Frames = v.array(v.object({ at: v.pipe(v.string(), v.isoTimestamp()), url: v.pipe(v.string(), v.url()) }));

/** A camera's pictures of the last 24 hours, oldest first. Asking makes the backend keep them, where it may. */
export const listWebcamFrames = (id, signal) =>
  getJson(`/v1/webcams/${encodeURIComponent(id)}/frames`, { schema: Frames, signal });
