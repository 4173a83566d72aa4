import * as v from "valibot";
import { footprintOf } from "../geo/footprint.js";
import { wrapLng } from "../geo/viewport.js";
import { COLOR, defineFormat, MOMENT, TEXT } from "./format.js";

/**
 * A farm, a customer or a site. Measurements and favorites name it by `groupId`; an id that names no group means none.
 * Its `color` is given to each shape that joins it.
 */
export const GROUP_FORMAT = defineFormat(
  v.looseObject({
    id: TEXT,
    name: TEXT,
    color: v.optional(COLOR),
    isHidden: v.optional(v.boolean()),
    rateIds: v.optional(v.array(TEXT)),
    createdAt: MOMENT,
  }),
);

/** The details that a shape takes on joining `group`, or on leaving its own where there is none. */
export const membershipOf = (group) => ({ groupId: group?.id, ...(group?.color && { color: group.color }) });

/** A Map from each group's id to its records, with those in no group under null. */
export function sortIntoGroups(records, groups) {
  const members = new Map([null, ...groups.map(({ id }) => id)].map((id) => [id, []]));
  for (const record of records) (members.get(record.groupId) ?? members.get(null)).push(record);
  return members;
}

/** Enough points to give the box around these records. */
export const extremesOf = ({ measurements, favorites }) => [
  ...measurements.flatMap((shape) => {
    const { south, north, middle, halfSpan } = footprintOf(shape);
    return [
      { lat: south, lng: middle.lng - halfSpan },
      { lat: north, lng: middle.lng + halfSpan },
    ];
  }),
  ...favorites,
];

/** Those of `others` whose box meets that of `shape`. */
export function shapesBeside(shape, others) {
  const own = footprintOf(shape);
  return others.filter((other) => {
    const { south, north, middle, halfSpan } = footprintOf(other);
    return (
      south <= own.north &&
      north >= own.south &&
      Math.abs(wrapLng(middle.lng - own.middle.lng)) <= halfSpan + own.halfSpan
    );
  });
}
