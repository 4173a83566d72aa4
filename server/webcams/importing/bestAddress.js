// Of a row's addresses, the one to show and the one that is the camera's own page.
import { ADDRESS_FIELDS, plainMedia } from "./fields.js";
import { judgeAddress, pageAddress } from "./streamAddress.js";

const SEPARATOR = /,?[\s;|]+(?=(?:https?|rt[sm]ps?):\/\/)/i;

// What a list may call the media of a camera that is a web page.
const PAGE_MEDIA = /^$|page|html|link|site|iframe|embed/i;

const rankOf = ({ skipped, media, isMediaGuessed }) => (skipped ? 3 : isMediaGuessed ? 2 : Number(media !== "video"));

function candidatesIn(row) {
  const cells = Object.entries(ADDRESS_FIELDS).filter(([name]) => row[name]);
  return cells.flatMap(([name, hint]) => row[name].split(SEPARATOR).map((text) => ({ text, hint })));
}

// Open lists are full of web pages, and a row that names some other kind of media has said that it is not for us.
function guessFor({ text, hint }, row) {
  if (row.isOpenList || (row.media && !plainMedia(row.media))) return undefined;
  return hint ?? (text.endsWith("/") ? undefined : "still");
}

/**
 * What `judgeAddress` gives for the best address, with `pageUrl`, and a `pictureUrl` if the row also has a still.
 * A row with nothing but a web page gives that, with the media "page" and no id.
 */
export function bestAddress(row, isLocalOnly) {
  const judged = candidatesIn(row).map((candidate, index) => {
    const declared = index === 0 ? plainMedia(row.media) : undefined;
    return { ...candidate, ...judgeAddress(candidate.text, declared, isLocalOnly, guessFor(candidate, row)) };
  });
  // "Not reported" in one column says less than what is wrong with the address in another.
  const isNoise = ({ skipped }) => skipped === "unreadable addresses";
  const [best = judgeAddress(""), ...others] = judged.sort((a, b) => rankOf(a) - rankOf(b) || isNoise(a) - isNoise(b));
  const link = best.skipped && judged.find(({ skipped }) => skipped === "web pages");
  if (link && PAGE_MEDIA.test(row.media ?? "")) return { url: pageAddress(link.text), media: "page" };
  const pages = others.filter(
    ({ hint, skipped, isMediaGuessed }) => skipped === "web pages" || (isMediaGuessed && !hint),
  );
  return {
    ...best,
    pageUrl: [row.page, ...pages.map(({ text }) => text)].map(pageAddress).find(Boolean),
    pictureUrl: others.find(({ media, isMediaGuessed }) => media === "still" && !isMediaGuessed)?.url,
  };
}
