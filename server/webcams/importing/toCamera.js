import timeZoneAt from "@photostructure/tz-lookup";
import { countryAt } from "../../world/countries.js";
import { joinCredits } from "../catalogue/merge.js";
import { bestAddress } from "./bestAddress.js";
import { classify } from "./classify.js";
import { statedCountry } from "./statedCountry.js";
import { judgeAddress, linkId } from "./streamAddress.js";
import { readableTitle, tidyText, titleFromPosition } from "./titles.js";

const NEARBY_TOWN_M = 100_000;
const MAX_CREDIT_LENGTH = 300;

function yesOrNo(value) {
  const text = String(value ?? "").trim();
  return text ? /^(yes|y|true|1|x)$/i.test(text) : undefined;
}

/** `{ camera }` as it is stored, perhaps with a `note` on how it was read, or `{ skipped: reason }`. */
export function toCamera(row, { towns, positionOf, isLocalOnly }) {
  const address = row.skipped ? { skipped: row.skipped } : bestAddress(row, isLocalOnly);
  if (address.skipped) return address;
  const { point, note, skipped } = positionOf(row);
  if (skipped) return { skipped };

  const { id, url, media, isMediaGuessed, pageUrl, pictureUrl = null } = address;
  const town = towns.nearest(point, NEARBY_TOWN_M);
  // A search from far out at sea is slow, so it runs only for a row that needs it.
  const anyTown = () => town ?? towns.nearest(point);
  const { category, isRoad } = classify({ row, url, town });
  const title = readableTitle(row, isRoad);
  const poster = judgeAddress(row.poster, "still", isLocalOnly);
  const countryCode = statedCountry(row) ?? countryAt(point) ?? anyTown().countryCode;
  // The app writes the place beside the country, so a town across the border would read as a mistake.
  const isNearTown = town?.countryCode === countryCode;
  const camera = {
    id: id ?? linkId(url, point),
    url,
    media,
    isMediaGuessed,
    pageUrl,
    title: title || titleFromPosition(point, anyTown()),
    countryCode,
    category,
    ...point,
    place: tidyText(row.place) || (isNearTown ? town.name : null),
    timeZone: timeZoneAt(point.lat, point.lng),
    tags: isRoad ? ["road"] : [],
    posterUrl: poster.media === "still" ? poster.url : pictureUrl,
    credit: joinCredits([
      tidyText(row.credit, MAX_CREDIT_LENGTH) || new URL(url).hostname.replace(/^www\./, ""),
      tidyText(row.listCredit),
    ]),
    licence: tidyText(row.licence) || undefined,
    keepsFrames: yesOrNo(row.rewind),
    detail: (title ? 4 : 0) + (row.category ? 2 : 0) + (row.country ? 1 : 0),
  };
  return { camera, note };
}
