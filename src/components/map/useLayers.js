import { useSettingsStore } from "../../state/app/settingsStore";
import { useMapType } from "../../state/map/useMapType";

/** The user's choice of layers, as props for MapSurface. */
export function useLayers() {
  const mapType = useMapType();
  const traffic = useSettingsStore((state) => state.traffic);
  const buildings3d = useSettingsStore((state) => state.buildings3d);
  return { mapType, traffic, buildings3d };
}
