import { UserError } from "../../UserError.js";
import { isObject, rowOf, textOf } from "./fields.js";
import { publisherRows } from "./publisherRows.js";

const OSM_CREDIT = "© OpenStreetMap contributors";
const TRAFFIC_CREDIT = "OpenTrafficCamMap";
const KIND_TAGS = ["surveillance:zone", "surveillance", "natural", "tourism", "leisure", "man_made"];

function osmRows(element) {
  const tags = element.osmTags ?? element.tags ?? {};
  const { lat, lon } = element.center ?? element;
  const row = rowOf({
    lat,
    lon,
    name: tags.name,
    description: tags.description,
    ele: tags.ele,
    website: tags.website ?? tags["contact:website"],
    country: element.address?.country,
    category: [...KIND_TAGS.map((key) => tags[key]), tags.historic && "landmark", tags.aerialway && "mountain"],
  });
  const addresses = textOf(element.url ?? tags["contact:webcam"] ?? tags.webcam).split(/\s*;\s*(?=https?:)/);
  return addresses.map((url) => ({ ...row, url, listCredit: OSM_CREDIT, isOpenList: true }));
}

function featureRows({ geometry, properties }) {
  const [lng, lat] = [geometry?.coordinates].find((pair) => Array.isArray(pair) && !Array.isArray(pair[0])) ?? [];
  if (properties?.["contact:webcam"]) return osmRows({ lat, lon: lng, tags: properties });
  return {
    ...rowOf(properties),
    ...(lat !== undefined && { lat: textOf(lat), lng: textOf(lng), isOrderAssumed: false }),
  };
}

function recordRows(record) {
  if (!isObject(record)) return rowOf({});
  if (isObject(record.properties)) return featureRows(record);
  const isOsm = record.osmTags || ["node", "way", "relation"].includes(record.type);
  return isOsm ? osmRows(record) : rowOf(record);
}

// OpenTrafficCamMap groups its cameras as { state: { county: [camera] } }.
function trafficRows(states) {
  const counties = Object.values(states).flatMap((state) => (isObject(state) ? Object.values(state) : [null]));
  if (counties.length === 0 || !counties.every(Array.isArray)) return null;
  return counties
    .flat()
    .map((camera) => ({ ...rowOf(camera), category: "traffic", listCredit: TRAFFIC_CREDIT, isOpenList: true }));
}

function parseJson(text) {
  try {
    return JSON.parse(text);
  } catch (error) {
    const position = /position (\d+)/.exec(error.message)?.[1];
    const line = position ? ` on line ${text.slice(0, Number(position)).split("\n").length}` : "";
    throw new UserError(`The file is not valid JSON${line}, or was cut short: ${error.message.replace(/\s+/g, " ")}.`);
  }
}

export function jsonRows(text, sourceName) {
  const data = parseJson(text);
  const published = publisherRows(data, sourceName);
  if (published) return published;
  if (isObject(data?.geometry)) return [featureRows(data)].flat();
  const records = [data, data?.features, data?.elements, data?.webcams, data?.cameras].find(Array.isArray);
  const listCredit = textOf(data?.attribution);
  const rows = records ? records.flatMap(recordRows) : isObject(data) && trafficRows(data);
  if (!rows) throw new UserError("The JSON is not a camera list. Give an array of cameras, or GeoJSON points.");
  return listCredit ? rows.map((row) => ({ listCredit, ...row })) : rows;
}
