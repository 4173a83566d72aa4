// Sights and natural features from Wikidata, as Detourmap ranks them by the number of Wikipedias that cover them.
import { plainWords } from "../../server/world/words.js";
import { readRows } from "./inputs.js";
import { kindSaid } from "./kinds.js";

// The later release has more of nature, and none of the buildings.
const RELEASES = [
  { file: "detourmap-1.2.csv", lastRank: 11_000 },
  { file: "detourmap-1.1.csv", lastRank: 11_000 },
];
// Wrecks and events have a position too.
const NO_SIGHT =
  /\b(battle|siege|flight|crash|disaster|accident|collision|massacre|bombing|attack|\w*ship|shipwreck|liner|cruiser|destroyer|submarine|u-boat|carrier|tanker|frigate|ferry|steamer|camp|ghetto)\b/i;

const weightOf = (rank) => Math.min(400_000, 2e7 / rank ** 0.8);

export function notablePlaces() {
  const byId = new Map();
  for (const { file, lastRank } of RELEASES)
    for (const row of readRows(file))
      if (row.fame_rank <= lastRank && row.kind !== "macabre" && !NO_SIGHT.test(row.description))
        byId.set(row.qid, row);
  return [...byId.values()].map(({ name, kind, wikipedia, description, latitude, longitude, fame_rank: rank }) => ({
    kind:
      (["natural", "volcanic"].includes(kind) &&
        kindSaid(name, plainWords(description).split(/ (?:in|of|on|near) /)[0])) ||
      "sight",
    names: [name, wikipedia && decodeURIComponent(wikipedia.split("/wiki/")[1]).replaceAll("_", " ").split(",")[0]],
    lat: Number(latitude),
    lng: Number(longitude),
    weight: weightOf(rank),
    isVague: true,
  }));
}
