import { useIsFocused, useRoute } from "@react-navigation/native";
import { useEffect, useMemo, useRef } from "react";
import { useTranslation } from "../../../state/app/languageStore";
import { settleViewpoint, useMeasureViewStore } from "../../../state/measure/measureViewStore";
import { COLORS } from "../../../theme/tokens";
import { shiftViewpoint } from "../../../utils/geo/viewport";
import { zoomForPlace } from "../../places/placeKinds";

/** Brings the route's `place` between the header and the panel, and gives the pins that mark it. */
export function useFoundPlace(mapRef) {
  const { t } = useTranslation();
  const place = useRoute().params?.place;
  const isFocused = useIsFocused();
  const shown = useRef(null);

  useEffect(() => {
    if (!isFocused || !place || place === shown.current) return;
    shown.current = place;
    const { top, bottom } = useMeasureViewStore.getState();
    const centered = { lat: place.lat, lng: place.lng, zoom: zoomForPlace(place) };
    const viewpoint = shiftViewpoint(centered, 0, (bottom - top) / 2);
    settleViewpoint(viewpoint);
    mapRef.current.jumpTo(viewpoint);
  }, [isFocused, place, mapRef]);

  return useMemo(() => {
    if (!place) return [];
    const label = place.name || t("places.droppedPin");
    return [{ id: "place", lat: place.lat, lng: place.lng, color: COLORS.dangerBright, label }];
  }, [place, t]);
}
