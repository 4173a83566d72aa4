// Sorts a file's shapes and points by one of its columns, such as the crop.
import { fitName } from "./names.js";

const MOST_CLASSES = 200;
const GOLDEN_ANGLE = 137.508;

export const attributeOf = ({ attributes = [] }, key) => attributes.find(([own]) => own === key)?.[1];

/** What tells one group's name from another's. */
export const groupKeyOf = (name) => fitName(name).normalize().toLowerCase();

/** Those of `columns` ({ key }) that have few enough values to group or colour `records` by. */
export function classColumns(records, columns) {
  const values = new Map(columns.map(({ key }) => [key, new Set()]));
  for (const { attributes = [] } of records) {
    for (const [key, text] of attributes) if (values.get(key)?.size <= MOST_CLASSES) values.get(key).add(text);
  }
  return columns.filter(({ key }) => values.get(key).size > 0 && values.get(key).size <= MOST_CLASSES);
}

/** One of the `palette`, and past its end a hue far from the one before, in three shades. */
function colorAt(index, palette) {
  if (index < palette.length) return palette[index];
  const channel = (turn) => {
    const wave = Math.cos(((index * GOLDEN_ANGLE - turn) * Math.PI) / 180);
    return Math.round(100 + 25 * (index % 3) + 90 * wave).toString(16);
  };
  return `#${[0, 120, 240].map((turn) => channel(turn).padStart(2, "0")).join("")}`.toUpperCase();
}

/**
 * `records` with the name of a `group` from `groupColumn`, and a `color` for each value of `colorColumn`, or else for
 * each group. Values that differ only in case are one, and a record with no value is in no group, and grey.
 */
export function classify(records, { groupColumn, colorColumn }, { palette, blankColor }) {
  const colorKey = colorColumn ?? groupColumn;
  if (!colorKey) return records;
  const colors = new Map();
  function colorOf(value) {
    if (!value) return blankColor;
    const key = groupKeyOf(value);
    if (!colors.has(key)) colors.set(key, colorAt(colors.size, palette));
    return colors.get(key);
  }
  return records.map((record) => ({
    ...record,
    ...(groupColumn && { group: attributeOf(record, groupColumn) }),
    color: colorOf(attributeOf(record, colorKey)),
  }));
}
