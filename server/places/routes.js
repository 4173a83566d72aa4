import { httpError, LANG, LAT, LNG, SEARCH_TEXT, withQuery } from "../http/parameters.js";
import { findAddress } from "./findAddress.js";
import { CATEGORIES } from "./places.js";
import { searchCategory, searchText } from "./search.js";

const POINT = { lat: LAT, lng: LNG, lang: LANG };
const NEARBY = { ...POINT, category: { type: "string", enum: CATEGORIES }, text: SEARCH_TEXT };

export default async function places(app, { atlas }) {
  app.get("/v1/nearby", withQuery(NEARBY, ["lat", "lng"]), async ({ query: { lat, lng, category, text, lang } }) => {
    if (Boolean(category) === Boolean(text))
      throw httpError(400, 'Give either parameter "category" or parameter "text"');
    return (category ? searchCategory : searchText)({ lat, lng }, { category, text, lang }, atlas);
  });

  app.get("/v1/address", withQuery(POINT, ["lat", "lng"]), async ({ query: { lat, lng, lang } }) => ({
    address: findAddress({ lat, lng }, atlas, lang),
  }));
}
