import { openLocationSettings } from "../../services/gps/location";
import { useTranslation } from "../app/languageStore";
import { useLocationStore } from "./locationStore";

/** A HintStrip's props that name the setting which keeps the phone from a precise position, or null if none does. */
export function useLocationLimit() {
  const { t } = useTranslation();
  const isOff = useLocationStore((state) => state.permission === "off");
  const isApproximate = useLocationStore((state) => state.isApproximate);
  if (!isOff && !isApproximate) return null;
  return {
    tone: "caution",
    text: t(isOff ? "common.location.off" : "common.location.approximate"),
    actionTitle: t("common.location.openSettings"),
    onAction: () => openLocationSettings(isOff),
  };
}
