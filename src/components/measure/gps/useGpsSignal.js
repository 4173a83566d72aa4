import { useEffect, useState } from "react";
import { Platform } from "react-native";
import { useTranslation } from "../../../state/app/languageStore";
import { useLocationStore, useLocationUpdates } from "../../../state/gps/locationStore";
import { useLocationLimit } from "../../../state/gps/useLocationLimit";
import { useSettingsStore } from "../../../state/app/settingsStore";
import { isAccurate } from "../../../utils/measure/walk/walk";

// A phone reports every second, so silence means that the signal is lost. A browser reports only changes.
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
  const [staleFix, setStaleFix] = useState(() => (isOld(fix) ? fix : null));
  const limit = useLocationLimit();
  useLocationUpdates(true);

  useEffect(() => {
    if (!CAN_GO_STALE) return undefined;
    const timer = setTimeout(() => setStaleFix(fix), FRESH_MS);
    return () => clearTimeout(timer);
  }, [fix]);

  if (limit) return { fix: null, hint: limit };
  if (!(fix?.accuracyM > 0) || fix === staleFix) return { fix: null, hint: { text: t("measure.gps.waiting") } };
  const accuracy = format.travel(fix.accuracyM, unit);
  if (!isAccurate(fix))
    return { fix: null, roughFix: fix, hint: { tone: "caution", text: t("measure.gps.weak", { accuracy }) } };
  return { fix, roughFix: fix, hint: { tone: "success", text: t(goodKey, { accuracy }) } };
}
