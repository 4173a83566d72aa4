import { SHAPE_COLORS } from "./tokens";

/** Unless one was chosen, a saved shape's colour follows from its id. An unsaved one has its tool's. */
export function shapeColor({ kind, id = "", color }) {
  if (color) return color;
  let sum = 0;
  for (let index = 0; index < id.length; index++) sum += id.charCodeAt(index);
  return SHAPE_COLORS[kind][sum % SHAPE_COLORS[kind].length];
}
