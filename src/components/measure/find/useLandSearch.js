import { useNavigation } from "@react-navigation/native";
import { useDrawingStore } from "../../../state/measure/drawingStore";
import { useMeasureViewStore } from "../../../state/measure/measureViewStore";

// About 20 km across a phone.
const FIELDS_FROM_ZOOM = 11;

/** Whether nothing is drawn yet, and the map is too far out to show a field. */
export function useIsLandUnfound() {
  const isFarOut = useMeasureViewStore((state) => state.restingViewpoint.zoom < FIELDS_FROM_ZOOM);
  return useDrawingStore((state) => state.present.points.length === 0) && isFarOut;
}

/** Gives a function that opens a search whose result comes back to Measure. */
export function useLandSearch() {
  const navigation = useNavigation();
  return () => navigation.navigate("Search", { tab: "Measure" });
}
