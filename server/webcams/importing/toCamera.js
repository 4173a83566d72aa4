import timeZoneAt from "@photostructure/tz-lookup";
import countries from "i18n-iso-countries";
import { parsePosition } from "../../../src/utils/tables/cells.js";
import { plainName } from "../../../src/utils/tables/columns.js";
import { countryAt } from "../../world/countries.js";
import { joinCredits } from "../merge.js";
import { classify } from "./classify.js";
import { judgeAddress } from "./streamAddress.js";
import { readableTitle, tidyText, titleFromPosition } from "./titles.js";

const NEARBY_TOWN_M = 100_000;
const DECLARED_MEDIA = new Map([
  ...["video", "hls", "m3u8"].map((word) => [word, "video"]),
  ...["still", "image", "imagestream", "jpeg"].map((word) => [word, "still"]),
]);

function positionOf(row) {
  if (!row.lat && !row.lng && !row.position) return { skipped: "rows with no position" };
  const point = parsePosition(row);
  if (!point) return { skipped: "rows whose position is not a latitude and longitude" };
  // Lists write 0, 0 for a position that they do not know.
  return point.lat === 0 && point.lng === 0 ? { skipped: "rows with no position" } : { point };
}

// Lists give a country by its code or its English name.
const COUNTRY_CODES = new Map(
  Object.entries(countries.getNames("en", { select: "all" })).flatMap(([code, names]) =>
    [code, ...names].map((name) => [plainName(name), code]),
  ),
);

/** `{ camera }` as it is stored, or `{ skipped: reason }`. */
export function toCamera(row, { towns, isLocalOnly }) {
  const address = judgeAddress(row.url, DECLARED_MEDIA.get(plainName(row.media ?? "")), isLocalOnly);
  if (address.skipped) return address;
  const { point, skipped } = positionOf(row);
  if (skipped) return { skipped };

  const { id, url, media } = address;
  const town = towns.nearest(point, NEARBY_TOWN_M);
  // A search from far out at sea is slow, so it runs only for a row that needs it.
  const anyTown = () => town ?? towns.nearest(point);
  const { category, isRoad } = classify({ row, url, town });
  const title = readableTitle(row, isRoad);
  const poster = judgeAddress(row.poster, "still", isLocalOnly);
  const countryCode = COUNTRY_CODES.get(plainName(row.country ?? "")) ?? countryAt(point) ?? anyTown().countryCode;
  // The app writes the place beside the country, so a town across the border would read as a mistake.
  const isNearTown = town?.countryCode === countryCode;
  const camera = {
    id,
    url,
    media,
    title: title || titleFromPosition(point, anyTown()),
    countryCode,
    category,
    ...point,
    place: tidyText(row.place) || (isNearTown ? town.name : null),
    timeZone: timeZoneAt(point.lat, point.lng),
    tags: isRoad ? ["road"] : [],
    posterUrl: poster.media === "still" ? poster.url : null,
    credit: joinCredits([
      tidyText(row.credit) || new URL(url).hostname.replace(/^www\./, ""),
      tidyText(row.listCredit),
    ]),
    detail: (title ? 4 : 0) + (row.category ? 2 : 0) + (row.country ? 1 : 0),
  };
  return { camera };
}
