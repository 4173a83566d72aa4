import { useTranslation } from "../../../state/app/languageStore";
import { useMinuteClock } from "../../../state/app/useMinuteClock";
import { ageOf, clockAt } from "../../../utils/webcams/labels";

/** "14:20 · 5 h ago": when a frame was taken, by the camera's clock. */
export function useFrameTime({ timeZone }, { at }) {
  const { t, format } = useTranslation();
  const age = ageOf(at, useMinuteClock());
  const ago = t(`webcams.age.${age?.unit ?? "now"}`, { count: age?.count });
  return [clockAt(Date.parse(at), timeZone, format), ago].filter(Boolean).join(" · ");
}
