import { attributeOf } from "../measurements/classes.js";

function classesBy(items, nameOf) {
  const classes = new Map();
  for (const { shape, color } of items) {
    const name = nameOf(shape);
    if (!classes.has(name)) classes.set(name, { name, color, shapes: [] });
    const own = classes.get(name);
    own.shapes.push(shape);
    if (own.color !== color) own.color = undefined;
  }
  return [...classes.values()];
}

/**
 * What the colours of `items` stand for, as [{ name, color, shapes }]: their groups, or else the imported column that
 * they follow. It is empty where each colour only tells one shape from the next.
 */
export function legendOf(items) {
  const groups = classesBy(items, ({ group }) => group);
  if (groups.length > 1) return groups;
  const colorCount = new Set(items.map(({ color }) => color)).size;
  if (colorCount < 2 || colorCount === items.length) return [];
  for (const [key] of items[0].shape.attributes ?? []) {
    const classes = classesBy(items, (shape) => attributeOf(shape, key));
    if (classes.length === colorCount && classes.every(({ color }) => color)) return classes;
  }
  return [];
}
