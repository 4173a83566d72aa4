// A camera's category, and whether it watches a road: by the list's own field, then the name, then the place.
import { foldText } from "../../../src/utils/text/foldText.js";
import { WEBCAM_CATEGORIES } from "../../../src/utils/webcams/categories.js";
import { elevationOf } from "./elevation.js";

const MOUNTAIN_FROM_M = 1000;

/** Matches any of the space-separated patterns as a whole word. */
const anyWord = (patterns) => new RegExp(`\\b(${patterns.trim().split(/\s+/).join("|")})\\b`);

const WORDS = {
  beach:
    anyWord(`beach(es)? coast(al)? surf(ing)? seaside seafront bay pier harbou?r marina port \\w*strand\\w* (?!flug)\\w*hafen
    plage playa praia spiaggia plaj lido puerto mer mar mare`),
  mountain:
    anyWord(`mountains? mount mt peak summit glacier volcano ski(ing)? piste alpine alps? \\w*gipfel \\w*gletscher
    \\w+spitze? \\w+horn \\w+kogel \\w+joch (\\w{3,})?alm \\w*hutte \\w+kopf berg(station|bahn)? \\w*lift mont monte col pic passo
    rifugio refuge cima sierra`),
  landmark:
    anyWord(`landmarks? attraction monument historic castle palace cathedral church abbey temple shrine tower bridge
    lighthouse statue museum falls waterfall geyser schloss burg dom \\w*kirche \\w*turm chateau castello castillo duomo basilica`),
  city: anyWord(`city cities urban town downtown skyline square street \\w*platz markt rathaus \\w*stadt piazza plaza rynek
    ville centre center centro`),
};
const ROAD_KIND = anyWord("traffic roads? highways? motorway");
const ROAD_NUMBER = anyWord(`(i|us|sr|sh)[-\\s]?\\d+ [abm]\\d{1,3}\\s.*km rchtg`);
// Bars, beaches and towns are named after roads too, so these count only in a name with nothing to look at.
const ROAD_WORD =
  anyWord(`(?<!(air|ship|marine|boat|rail)\\s)traffic highway hwy motorway freeway interstate interchange
  roundabout autobahn autoroute autostrada autopista (north|south|east|west)bound junction\\s(of|with)
  (junction|jct|exit)\\s\\d+
  (?<!,\\s)[nsew]b(?=\\s(at|@|off|on|near)) (?<=\\d\\s)[nsew]b`);
// A sight after "at" only says where on the road the camera stands.
const SIGHT =
  anyWord(`(?<!(\\sat|@)\\s.*)(bar|pub|cafe|restaurant|brewery|hotel|inn|terrace|resort|golf|surf(ing)?|ski(ing)?|marina)
  (?<!(\\sat|@)\\s.*)(harbou?r|pier|skyline|panorama|museum|theat(re|er)|zoo|falls|lighthouse|beach)(?!\\s(blvd|rd|road|ave|st))`);
const ROAD_HOST =
  /(?<!air|ship|marine)traffic|travelwise|verkehr|movilidad|inforoute|vegvesen|asfinag|ristmikud|tripcheck|(^|\D)511\D|(^|\.)(\w{0,3}dot(?=\.(\w+\.)*(gov|us|org)$)|eot|dgt|mto|mtocdn|informo)\./;
const MOUNTAIN_ROAD = anyWord("pass summit col passo");

const categoryIn = (text) => Object.keys(WORDS).find((category) => WORDS[category].test(text));
const wordsOf = (text = "") => foldText(text).replaceAll("_", " ");

// A town of 10,000 reaches about 3 km from its centre, and one of a million about 12.
const isInTown = (town) => town !== undefined && town.distanceM < 2000 + 10 * Math.sqrt(town.population);

export function classify({ row, url, town }) {
  const [kind, title] = [wordsOf(row.category), wordsOf(row.title)];
  const { hostname, pathname } = new URL(url);
  const stated = kind.split(/\s*;\s*/).find((word) => WEBCAM_CATEGORIES.includes(word));
  const isMarkedRoad = ROAD_KIND.test(`${kind} ${wordsOf(row.tags)}`);
  const hasRoadName = ROAD_NUMBER.test(title) || (ROAD_WORD.test(title) && !SIGHT.test(title));
  const isRoad = isMarkedRoad || (!stated && (hasRoadName || ROAD_HOST.test(hostname)));
  const isHigh = elevationOf(row) >= MOUNTAIN_FROM_M && !(isInTown(town) && town.population > 20_000);
  // Roads are named after beaches, bridges and castles that their cameras do not show.
  if (isRoad) return { isRoad, category: stated ?? (isHigh || MOUNTAIN_ROAD.test(title) ? "mountain" : "city") };

  const byHeight = isHigh ? "mountain" : null;
  const byPlace = () => {
    if (!isInTown(town)) return "landmark";
    return /\b(beach|plage|playa|praia|sur.mer|on.sea)\b/.test(wordsOf(town.name)) ? "beach" : "city";
  };
  return {
    isRoad,
    category: stated ?? categoryIn(kind) ?? categoryIn(title) ?? byHeight ?? categoryIn(wordsOf(pathname)) ?? byPlace(),
  };
}
