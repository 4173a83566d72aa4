// A picture in few letters: one for each tile of a grid, which changes with any of its pixels, and a mark for a card.
// It is of the pixels, since a frozen picture may be saved again with new metadata.
import { createHash } from "node:crypto";
import { crc32 } from "node:zlib";
import { decodePicture } from "../pictures/decode.js";

const [COLUMNS, ROWS] = [8, 6];
const TILES = COLUMNS * ROWS;
const [WIDTH, HEIGHT] = [96, 54];
const LETTERS = "ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789-_";
const [CARD, VIEW] = ["#", "."];
// A card is drawn: mostly even areas, with something sharp on them. No lens gives that.
const CARD_EVENNESS = 0.7;
const CARD_CONTRAST = 40;
const CLOCK_TILES = 6;

function looksDrawn(pixels) {
  let [even, darkest, lightest] = [0, 255, 0];
  for (let at = 0; at < pixels.length - WIDTH; at++) {
    if (pixels[at] === pixels[at + 1] && pixels[at] === pixels[at + WIDTH]) even += 1;
    [darkest, lightest] = [Math.min(darkest, pixels[at]), Math.max(lightest, pixels[at])];
  }
  return even > CARD_EVENNESS * pixels.length && lightest - darkest > CARD_CONTRAST;
}

function fromPixels(colours) {
  const sums = new Array(TILES).fill(0);
  const run = (3 * WIDTH) / COLUMNS;
  for (let at = 0; at < HEIGHT * COLUMNS; at++) {
    const tile = Math.floor(at / COLUMNS / (HEIGHT / ROWS)) * COLUMNS + (at % COLUMNS);
    sums[tile] = crc32(colours.subarray(at * run, (at + 1) * run), sums[tile]);
  }
  const greens = Uint8Array.from({ length: WIDTH * HEIGHT }, (_, at) => colours[3 * at + 1]);
  return sums.map((sum) => LETTERS[sum % LETTERS.length]).join("") + (looksDrawn(greens) ? CARD : VIEW);
}

// For a picture that is too large to decode. Metadata comes first in a file, so the second half is all picture.
const fromBytes = (bytes) =>
  createHash("sha512")
    .update(bytes.subarray(-Math.min(bytes.length >> 1, 65_536)))
    .digest("base64url")
    .slice(0, TILES) + VIEW;

export async function fingerprintOf(bytes) {
  const colours = await decodePicture(bytes, { width: WIDTH, height: HEIGHT, isRaw: true });
  return colours ? fromPixels(colours) : fromBytes(bytes);
}

export const isFingerprint = (text) => text.length === TILES + 1;
export const isCard = (fingerprint) => fingerprint.endsWith(CARD);

/** Whether two pictures differ in no more than a clock: anywhere on a card, or along a view's top or bottom edge. */
export function isSamePicture(one, other) {
  const changed = Array.from({ length: TILES }, (_, tile) => tile).filter((tile) => one[tile] !== other[tile]);
  const isAtEdge = (tile) => tile < COLUMNS || tile >= TILES - COLUMNS;
  return changed.length <= CLOCK_TILES && ((isCard(one) && isCard(other)) || changed.every(isAtEdge));
}
