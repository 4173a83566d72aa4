import { useMemo } from "react";
import { useGroupsStore } from "./groupsStore";

/** Those of the measurements or favorites in `records` that no hidden group keeps off the map, and `keptId` regardless. */
export function useShown(records, keptId) {
  const groups = useGroupsStore((state) => state.groups);
  return useMemo(() => {
    const hiddenIds = new Set(groups.filter(({ isHidden }) => isHidden).map(({ id }) => id));
    return hiddenIds.size === 0
      ? records
      : records.filter(({ id, groupId }) => id === keptId || !hiddenIds.has(groupId));
  }, [records, groups, keptId]);
}
