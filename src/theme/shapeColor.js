import { SHAPE_COLORS } from "./tokens";

/** A saved shape's colour follows from its id, so it outlasts changes to the list. An unsaved one has its tool's. */
export function shapeColor({ kind, id = "" }) {
  let sum = 0;
  for (let index = 0; index < id.length; index++) sum += id.charCodeAt(index);
  return SHAPE_COLORS[kind][sum % SHAPE_COLORS[kind].length];
}
