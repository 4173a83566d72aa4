import { OutgoingError } from "../../net/OutgoingError.js";
import { isPlaylist } from "./hls.js";
import { isPicture } from "../pictures/decode.js";

const LIMITS = { keepBytes: 1024, maxBytes: 32e6 };

/** Whether an address that does not say gives "video" or a "still", by the start of its answer. */
export async function probeMedia({ client, url, priority }) {
  const { bytes } = await client.get(url, { priority, ...LIMITS });
  if (isPlaylist(bytes)) return "video";
  if (isPicture(bytes)) return "still";
  throw new OutgoingError("content", "the answer is neither a stream nor a picture");
}
