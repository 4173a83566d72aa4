// Map links, which are read and never opened. Other sites are left alone, since some put longitude first.
const LINK = /(?:^|\s)(geo:.*|(?:https?:\/\/)?((?:[a-z\d-]+\.)+[a-z]{2,})([/?#]\S*(?: ?-?[\d.]+\S*)?))/;
const SHORT =
  /^(?:(?:maps\.app\.)?goo\.gl|g\.co|share\.google|maps\.apple|bit\.ly|t\.co|tinyurl\.com)\/|^[^/]+\/(?:go|p)\//;
const DEGREES = String.raw`(-?\d+(?:\.\d+)?)`;

function decoded(text) {
  try {
    return decodeURIComponent(text);
  } catch {
    return text;
  }
}

// A plus is a space, except inside a plus code. A label in brackets may follow a position.
const plain = (value) =>
  decoded(value)
    .replace(/(^|[^\da-z])\+|\+(?=\d+[°.])/g, "$1 ")
    .replace(/^loc:|\(.*\)$|^.*@/g, "");
const valuesOf = (path, names) =>
  names.flatMap((name) => new RegExp(`[?&#]${name}=([^&#]*)`).exec(path)?.slice(1) ?? []).map(plain);
const pairsIn = (path, pattern) => [...path.matchAll(new RegExp(pattern, "g"))].map(([, lat, lng]) => `${lat}; ${lng}`);

function google(path) {
  const stops = /\/maps\/(?:place|search|dir)\/([^@?]*)/
    .exec(path)?.[1]
    .split("/")
    .filter((own) => own && !own.startsWith("data="));
  const named = [...(stops?.slice(-1).map(plain) ?? []), ...valuesOf(path, ["destination", "daddr", "query", "q"])];
  // The middle of a route's map is no place on the route.
  if (path.includes("/dir/")) return named;
  const pins = pairsIn(path, `!3d${DEGREES}!4d${DEGREES}`).slice(-1);
  return [
    ...pins,
    ...named,
    ...valuesOf(path, ["viewpoint", "ll", "center"]),
    ...pairsIn(path, `/@${DEGREES},${DEGREES}`),
  ];
}

const apple = (path) => valuesOf(path, ["coordinate", "destination", "daddr", "ll", "q", "center"]);

const openStreetMap = (path) => [
  valuesOf(path, ["mlat", "mlon"]).join("; "),
  valuesOf(path, ["lat", "lon"]).join("; "),
  ...valuesOf(path, ["query"]),
  ...pairsIn(path, `map=[\\d.]+/${DEGREES}/${DEGREES}`),
];

function geo(link) {
  if (/;crs=(?!wgs84)/.test(link)) return [];
  const own = pairsIn(link, `^geo: ?${DEGREES}, ?${DEGREES}`);
  // Android writes 0,0 where the place is in the query.
  return [...valuesOf(link, ["q"]), ...own.filter((pair) => /[1-9]/.test(pair) || !link.includes("q="))];
}

const SITES = [
  [/(?:^|\.)google\.(?:com?\.)?[a-z]{2,3}$/, google],
  [/^maps\.apple\.com$/, apple],
  [/(?:^|\.)(?:openstreetmap|osm)\.org$/, openStreetMap],
  [/^plus\.codes$/, (path) => [decoded(path.slice(1))]],
];

/** For tidy text with a link in it: `isShort`, and the `texts` in it that may be its position, best first. Else null. */
export function readLink(text) {
  const [, link, host, path] = LINK.exec(text) ?? [];
  if (!link) return null;
  if (!host) return { texts: geo(link) };
  return { isShort: SHORT.test(host + path), texts: SITES.find(([pattern]) => pattern.test(host))?.[1](path) ?? [] };
}
