import { useTranslation } from "../../state/app/languageStore";
import { useMinuteClock } from "../../state/app/useMinuteClock";
import { COLORS } from "../../theme/tokens";
import { subsolarPoint } from "../../utils/geo/sun";
import { SUN_EVENTS, waitFor } from "../../utils/webcams/twilight";
import AppText from "../common/AppText";

function whenText(minutes, t) {
  if (minutes === 0) return t("webcams.wait.now");
  if (minutes < 0) return t("webcams.age.minutes", { count: -minutes });
  return minutes < 100
    ? t("webcams.wait.minutes", { count: minutes })
    : t("webcams.wait.hours", { count: Math.round(minutes / 60) });
}

/** "Sunset in 12 min", for the given `event` or else for one that is happening at the camera. */
export default function SunTime({ camera, event: wanted }) {
  const { t } = useTranslation();
  const sun = subsolarPoint(new Date(useMinuteClock()));
  const event = wanted ?? SUN_EVENTS.find((each) => waitFor(each, camera, sun).isNow);
  const minutes = event ? Math.round(waitFor(event, camera, sun).minutes) : NaN;
  if (Number.isNaN(minutes)) return null;
  return (
    <AppText variant="caption" className="font-semibold" style={{ color: COLORS.caution }}>
      {t(`webcams.sun.${event}`, { when: whenText(minutes, t) })}
    </AppText>
  );
}
