import { groupKeyOf } from "../../utils/measurements/classes";
import { membershipOf } from "../../utils/saved/group";
import { addFavorites } from "../saved/favoritesStore";
import { ensureGroups } from "../saved/groupsStore";
import { saveMeasurements } from "../saved/measurementsStore";

/** A draft for each group that the records name. It has the colour of its shapes, if they share one. */
function groupDraftsOf(shapes, points) {
  const drafts = new Map();
  for (const { group: name, color } of shapes.filter(({ group }) => group)) {
    const known = drafts.get(groupKeyOf(name));
    if (!known) drafts.set(groupKeyOf(name), { name, color });
    else if (known.color !== color) known.color = undefined;
  }
  for (const { group: name } of points)
    if (name && !drafts.has(groupKeyOf(name))) drafts.set(groupKeyOf(name), { name });
  return drafts;
}

/**
 * Stores a file's `shapes`, and its `points` as favorites. Each joins the `group` that it names, which is made if need
 * be. The shapes come last and are all or none, so that another try after a failure repeats nothing.
 */
export async function storeImport({ shapes, points }, options) {
  const drafts = groupDraftsOf(shapes, points);
  const groups = drafts.size > 0 ? await ensureGroups([...drafts.values()]) : [];
  const memberships = new Map(
    [...drafts].map(([key, { color }], at) => [key, color ? membershipOf(groups[at]) : { groupId: groups[at].id }]),
  );
  const joined = (record) => (record.group ? { ...record, ...memberships.get(groupKeyOf(record.group)) } : record);
  if (points.length > 0) await addFavorites(points.map(joined));
  if (shapes.length > 0) await saveMeasurements(shapes.map(joined), options);
}
