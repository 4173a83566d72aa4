// From a region's name to the address of its extract at Geofabrik.
import { json } from "node:stream/consumers";
import { foldText } from "../../src/utils/text/foldText.js";
import { createOutgoing } from "../net/outgoing.js";
import { UserError } from "../UserError.js";

export const EXTRACTS = "https://download.geofabrik.de";
const TOP_LEVEL = "africa antarctica asia australia-oceania central-america europe north-america russia south-america";

async function readIndex(config, url) {
  const outgoing = createOutgoing(config);
  try {
    const { features } = await json((await outgoing.open(url)).body);
    return features.map(({ properties }) => properties.urls.pbf);
  } catch (error) {
    throw new UserError(
      `Could not download ${url}: ${error.message}. A full name, such as europe/andorra, needs no index.`,
    );
  } finally {
    await outgoing.close();
  }
}

/** `typed` is "europe/andorra", or just "Andorra", which is looked up in the publisher's index. */
export async function findExtract(config, typed, site = EXTRACTS) {
  const name = foldText(typed)
    .replace(/^\/|\/$|(-latest)?\.osm\.pbf$/g, "")
    .replace(/\s*\/\s*/g, "/")
    .replace(/[\s_]+/g, "-");
  if (!/^[a-z0-9-]+(\/[a-z0-9-]+)*$/.test(name))
    throw new UserError(`"${typed}" is no region's name. ${site} lists them.`);
  const ending = `/${name}-latest.osm.pbf`;
  if (TOP_LEVEL.split(" ").includes(name.split("/")[0])) return site + ending;

  const urls = (await readIndex(config, `${site}/index-v1-nogeom.json`)).filter((url) => url.endsWith(ending));
  if (urls.length === 1) return urls[0];
  const names = urls.map((url) => new URL(url).pathname.slice(1).replace("-latest.osm.pbf", ""));
  if (urls.length > 1) throw new UserError(`"${typed}" may be ${names.join(" or ")}. Give the full name.`);
  throw new UserError(`There is no region called "${typed}". ${site} lists them.`);
}
