import { useMemo } from "react";
import { findFavorite, useFavoritesStore } from "../../state/saved/favoritesStore";
import { useTranslation } from "../../state/app/languageStore";
import { useMeasurementsStore } from "../../state/saved/measurementsStore";
import { useShown } from "../../state/saved/useShown";
import { COLORS } from "../../theme/tokens";
import { indexSavedPins } from "./savedPins";

/** The pins of the measurements and favorites in view, and one for the open `place` if it has none of its own. */
export function usePins(viewpoint, size, place) {
  const { t } = useTranslation();
  const measurements = useShown(useMeasurementsStore((state) => state.measurements));
  const favorites = useShown(useFavoritesStore((state) => state.favorites));
  const pinsInView = useMemo(
    () => indexSavedPins(measurements, favorites, (count) => t("map.savedItems", { count })),
    [measurements, favorites, t],
  );
  return useMemo(() => {
    const pins = pinsInView(viewpoint, size);
    if (!place) return pins;
    const favorite = findFavorite(favorites, place);
    if (favorite && pins.some(({ target }) => target.place === favorite)) return pins;
    const { lat, lng, name } = place;
    const look = { color: COLORS.dangerBright, icon: favorite && "heart", label: name || t("places.droppedPin") };
    return [...pins, { id: "place", lat, lng, ...look, target: { place } }];
  }, [pinsInView, viewpoint, size, place, favorites, t]);
}
