import { useMemo } from "react";
import { useTranslation } from "../../../state/app/languageStore";
import { useGroupsStore } from "../../../state/saved/groupsStore";
import { shapeColor } from "../../../theme/shapeColor";
import { measureShape } from "../../../utils/geo/shape";

/** Measurements as `items` and favorites as `points`, each with its `group` by name. An unsaved shape is named for its kind. */
export function useSharedRecords({ measurements, favorites }) {
  const { t } = useTranslation();
  const groups = useGroupsStore((state) => state.groups);
  const groupNames = useMemo(() => new Map(groups.map(({ id, name }) => [id, name])), [groups]);
  const items = useMemo(
    () =>
      measurements.map((item) => ({
        id: "unsaved",
        ...item,
        ...(!item.updatedAt && measureShape(item)),
        name: item.name || t(`units.kind.${item.kind}`),
        notes: item.notes ?? "",
        color: shapeColor(item),
        group: groupNames.get(item.groupId),
      })),
    [measurements, groupNames, t],
  );
  const points = useMemo(
    () => favorites.map(({ name, lat, lng, groupId }) => ({ name, lat, lng, group: groupNames.get(groupId) })),
    [favorites, groupNames],
  );
  return { items, points };
}
