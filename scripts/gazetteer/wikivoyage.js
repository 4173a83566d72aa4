// Where people travel to: the destinations of the English Wikivoyage, as wikivoyage-map extracts them.
import { plainWords } from "../../server/world/words.js";
import { readInput } from "./inputs.js";
import { kindSaid } from "./kinds.js";

// How well known a destination is shows in how many others lead to it.
const WEIGHTS = { least: 8000, perLink: 10_000, most: 300_000, mostOfVillage: 20_000 };
// A guide has no outline, so an area is given a usual size.
const RADIUS_KM = { area: 50, range: 50 };
// Itineraries and topics have a position too, and so do the parts that the guide cuts a country into for its own use.
const NO_PLACE =
  /^(North|South|East|West|Central|Greater|Upper|Lower|Metro)(east|west)?(ern)?( |-)(?!Cape|Island|Pole)|itinerar| (to|in|and|by|from) |^Diving|\d/;

/** What a guide's first sentence calls its subject. */
const descriptionIn = (byline) =>
  plainWords(/\b(?:is|are|forms?)\b[^.]*/.exec(byline)?.[0].split(/\b(?:in|on|near)\b/)[0] ?? "");

/** From "The Black Forest (German: Schwarzwald) is" and "Mallorca or Majorca is". */
function otherNames(title, byline) {
  const after = byline.slice(byline.indexOf(title) + title.length);
  if (!byline.includes(title)) return [];
  const inBrackets = /^ ?\(([^()]*)\)/.exec(after)?.[1] ?? "";
  const foreign = inBrackets.split(/[,;]/).flatMap((part, at) => {
    const name = part.replace(/^\s*\p{Lu}\p{Ll}+: /u, "").replace(/\{\{lang\|\w+\||\}\}/g, "");
    // A name in another script is followed by how it is spoken.
    const script = /^\s*([^\p{Script=Latin}\p{P}\p{N}\p{S}]{2,})/u.exec(name)?.[1];
    if (script?.trim()) return script;
    return (name !== part || at === 0) && /^\p{Lu}\p{Ll}[\p{L}' -]+$/u.test(name) && !/pronounced/i.test(name)
      ? name
      : [];
  });
  return [...foreign, /^,? or (?:the )?(\p{Lu}[\p{L}' -]+?),? is\b/u.exec(after)?.[1]];
}

export function destinations() {
  const guides = Object.values(JSON.parse(readInput("wikivoyage.json")));
  const links = new Map();
  for (const title of guides.flatMap(({ edges }) => edges ?? [])) links.set(title, (links.get(title) ?? 0) + 1);

  return guides.flatMap(({ title, byline, lat, lng }) => {
    const name = title.replace(/ \(.*\)$/, "");
    if (!lat || !lng || Math.abs(lat) > 90 || Math.abs(lng) > 180 || NO_PLACE.test(name)) return [];
    const kind = kindSaid(name, descriptionIn(byline ?? "")) ?? "sight";
    const linkCount = links.get(title) ?? 0;
    if (kind === "town" && linkCount === 0) return [];
    const code = kind === "airport" && /\{\{IATA\|([A-Z]{3})/.exec(byline)?.[1];
    const weight = Math.min(
      kind === "town" ? WEIGHTS.mostOfVillage : WEIGHTS.most,
      WEIGHTS.least + WEIGHTS.perLink * linkCount,
    );
    const names = [name, ...otherNames(name, byline ?? ""), code];
    return { kind, names, lat, lng, radiusKm: RADIUS_KM[kind], weight, isVague: true };
  });
}
