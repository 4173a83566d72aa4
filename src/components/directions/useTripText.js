import { addMinutes } from "date-fns/addMinutes";
import { useTranslation } from "../../state/app/languageStore";
import { useSettingsStore } from "../../state/app/settingsStore";
import { useMinuteClock } from "../../state/app/useMinuteClock";

/** Gives `tripText(seconds, meters)`: the three figures of a trip that starts now, as text. */
export function useTripText() {
  const { t, format } = useTranslation();
  const lengthUnit = useSettingsStore((state) => state.lengthUnit);
  const now = useMinuteClock();
  return (seconds, meters) => {
    const total = Math.max(1, Math.round(seconds / 60));
    const [hours, minutes] = [Math.floor(total / 60), total % 60];
    return {
      duration: t(hours > 0 ? "directions.hours" : "directions.minutes", { hours, minutes }),
      distance: format.travel(meters, lengthUnit),
      arrival: t("directions.arrival", { time: format.clock(addMinutes(now, total)) }),
    };
  };
}
