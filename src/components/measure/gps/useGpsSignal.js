import { useState } from "react";
import { Platform } from "react-native";
import { useTranslation } from "../../../state/app/languageStore";
import { useLocationStore, useLocationUpdates } from "../../../state/gps/locationStore";
import { useLocationLimit } from "../../../state/gps/useLocationLimit";
import { useSettingsStore } from "../../../state/app/settingsStore";
import { isAccurate } from "../../../utils/measure/walk/walk";

// A fix left from another screen may be old. A browser reports only changes, so there its age says nothing.
const FRESH_MS = 10_000;
const CAN_GO_STALE = Platform.OS !== "web";

const isOld = (fix) => CAN_GO_STALE && Boolean(fix) && Date.now() - fix.timestamp > FRESH_MS;

/**
 * `roughFix` is the position if it is fresh, and `fix` if it is also accurate enough to measure by. `hint` words it,
 * with `goodKey` if so.
 */
export function useGpsSignal(goodKey) {
  const { t, format } = useTranslation();
  const unit = useSettingsStore((state) => state.lengthUnit);
  const fix = useLocationStore((state) => state.fix);
  const isLost = useLocationStore((state) => state.isLost);
  const [staleFix] = useState(() => (isOld(fix) ? fix : null));
  const limit = useLocationLimit();
  useLocationUpdates(true);

  if (limit) return { fix: null, hint: limit };
  if (!(fix?.accuracyM > 0) || isLost || fix === staleFix)
    return { fix: null, hint: { text: t("measure.gps.waiting") } };
  const accuracy = format.travel(fix.accuracyM, unit);
  if (!isAccurate(fix))
    return { fix: null, roughFix: fix, hint: { tone: "caution", text: t("measure.gps.weak", { accuracy }) } };
  return { fix, roughFix: fix, hint: { tone: "success", text: t(goodKey, { accuracy }) } };
}
