// What a source is called when the operator gives it no name.
import { createHash } from "node:crypto";
import fs from "node:fs";
import { isAbsolute } from "node:path";

export const isUrl = (input) => /^https?:\/\//i.test(input);

export const safeName = (text) => text.replace(/[^\p{L}\p{N}._-]+/gu, "-").slice(0, 100);

const realPath = (origin) => (isAbsolute(origin) && fs.existsSync(origin) ? fs.realpathSync(origin) : origin);

/** "cameras.csv", then "it-cameras.csv", and last one that only this origin has. */
export function namesFor(origin) {
  const path = isUrl(origin) ? new URL(origin).host + new URL(origin).pathname : origin;
  const parts = path.split(/[\\/]/).filter(Boolean);
  const digest = createHash("sha1").update(origin).digest("hex").slice(0, 8);
  return [parts.slice(-1), parts.slice(-2), [digest, parts.at(-1)]].map((words) => safeName(words.join("-")));
}

/** The name that `origin` was last added under, or else its first that no other of `sources` has. */
export function chooseName(origin, sources) {
  const holderOf = (name) => sources.find((source) => source.name === name && source.origin);
  const isOwn = ({ name, origin: other }) =>
    other && realPath(other) === realPath(origin) && namesFor(other).includes(name);
  return sources.find(isOwn)?.name ?? namesFor(origin).find((name) => !holderOf(name));
}
