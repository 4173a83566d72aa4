import { useIsPremium } from "../billing/entitlementStore";
import { useSettingsStore } from "../app/settingsStore";

/** The chosen map type, or "standard" without premium. */
export function useMapType() {
  const isPremium = useIsPremium();
  const mapType = useSettingsStore((state) => state.mapType);
  return isPremium ? mapType : "standard";
}
