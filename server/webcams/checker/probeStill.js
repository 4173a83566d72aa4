import { createHash } from "node:crypto";
import { loadPicture } from "../pictures/decode.js";

// Some cameras send one picture an hour.
const MAX_AGE_MS = 90 * 60_000;
const SECOND_LOOK_MS = 6000;
// Servers that take turns at serving old copies do not make a camera live.
const REMEMBERED_PICTURES = 4;

// The fingerprint is of the pixels, since a frozen picture may be saved again with new metadata.
const look = (client, url, priority) =>
  loadPicture(client, url, priority, async (picture, headers) => {
    const pixels = await picture.resize(96, 54, { fit: "fill" }).raw().toBuffer();
    const modifiedAt = Date.parse(headers["last-modified"]);
    return {
      fingerprint: createHash("sha256").update(pixels).digest("hex").slice(0, 12),
      modifiedAt: modifiedAt <= Date.now() ? modifiedAt : null,
      seenAt: Date.now(),
    };
  });

/** When the picture changed between two looks: as the server says if that fits, or else as early as it can have. */
const changeTime = (earlier, { modifiedAt }) => Math.max(earlier.seenAt, modifiedAt ?? 0);

function verdict(changedAt, fingerprints, isNews) {
  const isLive = changedAt !== null && Date.now() - changedAt < MAX_AGE_MS;
  const pictures = [...new Set(fingerprints)].slice(0, REMEMBERED_PICTURES).join(" ");
  return { isLive, reason: isLive ? null : "the picture is not changing", picture: { changedAt, pictures }, isNews };
}

/** A still is live while its picture keeps changing. `previous` is its last check, if any. */
export async function probeStill({ client, url, priority, wait, previous }) {
  const known = previous?.pictures?.split(" ") ?? [];
  const first = await look(client, url, priority);
  if (known.includes(first.fingerprint)) {
    // A date that moves on while the only picture ever seen does not, as on an "offline" card, was worth nothing.
    const wasMisdated = known.length === 1 && first.modifiedAt > previous.changedAt;
    return verdict(wasMisdated ? null : previous.changedAt, known, false);
  }
  if (first.seenAt - previous?.seenAt < MAX_AGE_MS) {
    return verdict(changeTime(previous, first), [first.fingerprint, ...known], true);
  }

  // With nothing recent to compare, look again. The server's date counts only if it holds still.
  await wait(SECOND_LOOK_MS);
  const second = await look(client, url, priority + 1);
  const statedAt = second.modifiedAt === first.modifiedAt ? first.modifiedAt : null;
  const changedAt = second.fingerprint === first.fingerprint ? statedAt : changeTime(first, second);
  return verdict(changedAt, [second.fingerprint, first.fingerprint], true);
}
