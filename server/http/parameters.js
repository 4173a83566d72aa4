// JSON Schema pieces for query parameters. A request that fails one gets a 400 that names the parameter.
import { LANGUAGES } from "../../src/utils/languages.js";

export const LANG = { type: "string", enum: Object.keys(LANGUAGES), default: "en" };
export const LAT = { type: "number", minimum: -90, maximum: 90 };
export const LNG = { type: "number", minimum: -180, maximum: 180 };
export const SEARCH_TEXT = { type: "string", maxLength: 200 };

/** Route options that check the query string. */
export const withQuery = (properties, required = []) => ({
  schema: { querystring: { type: "object", properties, required } },
});

export const httpError = (statusCode, message) => Object.assign(new Error(message), { statusCode });

/** The comma-separated numbers of the parameter `name`, one within each of `limits`. */
export function parseDegrees(name, text, form, limits) {
  const numbers = text.split(",").map((part) => (part.trim() ? Number(part) : NaN));
  if (numbers.length === limits.length && numbers.every((value, at) => Math.abs(value) <= limits[at])) return numbers;
  throw httpError(400, `Parameter "${name}" must be ${form} in degrees`);
}

export function parsePoint(name, text) {
  const [lat, lng] = parseDegrees(name, text, "LAT,LNG", [90, 180]);
  return { lat, lng };
}
