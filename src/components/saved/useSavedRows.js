import { useMemo } from "react";
import { useTranslation } from "../../state/app/languageStore";
import { useFavoritesStore } from "../../state/saved/favoritesStore";
import { useSortedGroups } from "../../state/saved/groupsStore";
import { useMeasurementsStore } from "../../state/saved/measurementsStore";
import { useSavedChoices, useSavedViewStore } from "../../state/saved/savedViewStore";
import { searchItems, sortMeasurements } from "../../utils/measurements/listing";
import { sortIntoGroups } from "../../utils/saved/group";

/**
 * What the list shows in the `openGroup`, or outside any: `groups`, `measurements` and `favorites`. Outside, a search
 * reaches into every group. `sorted` is all measurements in the `order`, and `membersOf(group)` is what a group holds.
 */
export function useSavedRows(openGroup) {
  const { language } = useTranslation();
  const measurements = useMeasurementsStore((state) => state.measurements);
  const favorites = useFavoritesStore((state) => state.favorites);
  const groups = useSortedGroups();
  const query = useSavedViewStore((state) => state.query);
  const revealedAt = useSavedViewStore((state) => state.revealedAt);
  const order = useSavedChoices((state) => (revealedAt ? "newest" : state.order));
  const sorted = useMemo(() => sortMeasurements(measurements, order, language), [measurements, order, language]);
  const shapesByGroup = useMemo(() => sortIntoGroups(sorted, groups), [sorted, groups]);
  const pointsByGroup = useMemo(() => sortIntoGroups(favorites, groups), [favorites, groups]);

  return useMemo(() => {
    const membersOf = ({ id }) => ({ measurements: shapesByGroup.get(id), favorites: pointsByGroup.get(id) });
    const isSearching = query.trim() !== "";
    const scope = openGroup
      ? membersOf(openGroup)
      : { measurements: isSearching ? sorted : shapesByGroup.get(null), favorites: [] };
    return {
      groups: openGroup ? [] : searchItems(groups, query),
      measurements: searchItems(scope.measurements, query),
      favorites: searchItems(scope.favorites, query),
      isSearching,
      sorted,
      membersOf,
      order,
      revealedAt,
    };
  }, [openGroup, groups, sorted, shapesByGroup, pointsByGroup, query, order, revealedAt]);
}
