import { useMemo } from "react";
import { useMeasureViewStore } from "../../../state/measure/measureViewStore";
import { useFavoritesStore } from "../../../state/saved/favoritesStore";
import { useWorkingGroup } from "../../../state/saved/savedViewStore";
import { COLORS } from "../../../theme/tokens";
import { createViewport } from "../../../utils/geo/viewport";

const MOST_PINS = 60;
const NONE = [];

/** The pins of the working group's favorites in view, or of all favorites while a tool `showsPoints`. */
export function usePointPins({ showsPoints }) {
  const favorites = useFavoritesStore((state) => state.favorites);
  const groupId = useWorkingGroup()?.id;
  const viewpoint = useMeasureViewStore((state) => state.restingViewpoint);
  const size = useMeasureViewStore((state) => state.size);

  return useMemo(() => {
    if (!groupId && !showsPoints) return NONE;
    const { project } = createViewport({ ...viewpoint, width: 0, height: 0 });
    const isNear = ({ x, y }) => Math.abs(x) < size.width && Math.abs(y) < size.height;
    return favorites
      .filter((own) => (showsPoints || own.groupId === groupId) && isNear(project(own)))
      .slice(-MOST_PINS)
      .map(({ id, lat, lng, name }) => ({ id, lat, lng, label: name, icon: "heart", color: COLORS.dangerBright }));
  }, [favorites, groupId, showsPoints, viewpoint, size]);
}
