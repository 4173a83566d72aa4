import { useMemo } from "react";
import { findFavorite, useFavoritesStore } from "../../state/saved/favoritesStore";
import { useTranslation } from "../../state/app/languageStore";
import { useSettingsStore } from "../../state/app/settingsStore";
import { useMeasurementsStore } from "../../state/saved/measurementsStore";
import { useShown } from "../../state/saved/useShown";
import { COLORS } from "../../theme/tokens";
import { createPinNamer } from "./namedPins";
import { indexSavedPins } from "./savedPins";

/** The pins of the measurements and favorites in view, and one for the open `place` if it has none of its own. */
export function usePins(viewpoint, size, place) {
  const { t, format } = useTranslation();
  const measurements = useShown(useMeasurementsStore((state) => state.measurements));
  const favorites = useShown(useFavoritesStore((state) => state.favorites));
  const pinsInView = useMemo(
    () => indexSavedPins(measurements, favorites, (count) => t("map.savedItems", { count })),
    [measurements, favorites, t],
  );
  const areaUnit = useSettingsStore((state) => state.areaUnit);
  const withNames = useMemo(() => createPinNamer((areaM2) => format.quantity(areaM2, areaUnit)), [format, areaUnit]);
  return useMemo(() => {
    const pins = withNames(pinsInView(viewpoint, size), viewpoint);
    if (!place) return pins;
    const favorite = findFavorite(favorites, place);
    if (favorite && pins.some(({ target }) => target.place === favorite)) return pins;
    const { lat, lng, name } = place;
    const look = { color: COLORS.dangerBright, icon: favorite && "heart", label: name || t("places.droppedPin") };
    return [...pins, { id: "place", lat, lng, ...look, target: { place } }];
  }, [pinsInView, withNames, viewpoint, size, place, favorites, t]);
}
