// JSON Schema pieces for query parameters. A request that fails one gets a 400 that names the parameter.
export const LAT = { type: "number", minimum: -90, maximum: 90 };
export const LNG = { type: "number", minimum: -180, maximum: 180 };
export const SEARCH_TEXT = { type: "string", maxLength: 200 };

/** Route options that check the query string. */
export const withQuery = (properties, required = []) => ({
  schema: { querystring: { type: "object", properties, required } },
});

export const httpError = (statusCode, message) => Object.assign(new Error(message), { statusCode });
