import { mercatorY } from "../../src/utils/geo/viewport.js";

/** `[x, y]` of the map tile that holds a point at zoom `z`. */
export const tileAt = ({ lat, lng }, z) => [lng / 360 + 0.5, mercatorY(lat)].map((share) => Math.floor(share * 2 ** z));
