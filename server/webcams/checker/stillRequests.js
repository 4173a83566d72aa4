// The ways to ask for a still, from cheap to dear. An `edition` is what the headers say of a picture.
import { MAX_PICTURE_BYTES } from "../pictures/decode.js";
import { fingerprintOf } from "./fingerprint.js";

const NOT_MODIFIED = 304;

const editionOf = ({ url, headers }, address) => ({
  etag: headers.etag,
  modified: headers["last-modified"],
  length: Number(headers["content-length"]) || undefined,
  movedTo: url === address ? undefined : url,
});

/** When the server says that the picture was made, if that can be so. */
export function statedTime(edition) {
  const time = Date.parse(edition?.modified);
  return time <= Date.now() ? time : null;
}

export const hasValidator = (edition) => Boolean(edition?.etag || edition?.modified);

export const isSameEdition = (held, seen) =>
  held.movedTo === seen.movedTo && ["etag", "modified"].every((name) => !seen[name] || seen[name] === held[name]);

/** The present edition, without the picture. Null from a server that does not take HEAD. */
export const glanceAt = ({ client, url }, priority) =>
  client
    .get(url, { priority, method: "HEAD", maxBytes: MAX_PICTURE_BYTES }, (answer) => editionOf(answer, url))
    .catch((error) => (error.kind === "status" && !error.retryAt ? null : Promise.reject(error)));

/** `{ fingerprint, edition, seenAt }`. Given the look `held`, a picture that has not changed is not sent again. */
export async function lookAt({ client, url }, priority, held) {
  const { etag, modified } = held?.edition ?? {};
  const headers = { ...(etag && { "if-none-match": etag }), ...(modified && { "if-modified-since": modified }) };
  const look = await client.get(url, { priority, headers, maxBytes: MAX_PICTURE_BYTES }, async (answer) => {
    const edition = editionOf(answer, url);
    if (answer.statusCode !== NOT_MODIFIED || !hasValidator(held?.edition))
      return { fingerprint: await fingerprintOf(answer.bytes), edition };
    // An old card in the camera's place is "not modified since" as well.
    return isSameEdition(held.edition, edition) ? held : null;
  });
  return look ? { ...look, seenAt: Date.now() } : lookAt({ client, url }, priority);
}
