import { useTranslation } from "../../state/app/languageStore";
import { useSettingsStore } from "../../state/app/settingsStore";
import { useMinuteClock } from "../../state/app/useMinuteClock";
import { isDaylight, subsolarPoint } from "../../utils/geo/sun";
import { flagOf } from "../../utils/text/countries";
import { ageOf, clockAt, siteOf, standingOf } from "../../utils/webcams/labels";
import { isOwn } from "../../utils/webcams/ownWebcam";

const BADGE_ICONS = {
  link: "open-outline",
  still: "image",
  offline: "videocam-off",
  unchecked: "time-outline",
  paused: "pause",
};

/** The words for a camera. `standing` replaces the backend's verdict with what a player sees. */
export function useWebcamLabels(camera, standing = standingOf(camera)) {
  const { t, format, countryName } = useTranslation();
  const lengthUnit = useSettingsStore((state) => state.lengthUnit);
  const now = useMinuteClock();

  function badgeText() {
    const text = t(`webcams.badge.${standing}`);
    if (standing !== "still" || !camera.changedAt) return text;
    const age = ageOf(camera.changedAt, now);
    return `${text} · ${t(`webcams.age.${age?.unit ?? "now"}`, { count: age?.count })}`;
  }

  function placeTexts() {
    if (isOwn(camera)) return { town: t("webcams.section.own"), place: t("webcams.section.own") };
    const country = countryName(camera.countryCode);
    const flag = flagOf(camera.countryCode);
    return {
      town: `${flag} ${camera.place ?? country}`,
      place: `${flag} ${camera.place && camera.place !== country ? `${camera.place}, ${country}` : country}`,
    };
  }

  return {
    badges: [
      { text: badgeText(), icon: BADGE_ICONS[standing], isLive: standing === "live" },
      ...(camera.tags.includes("sample") ? [{ text: t("webcams.badge.sample") }] : []),
    ],
    ...placeTexts(),
    time: clockAt(now, camera.timeZone, format),
    opens: standing === "link" ? t("webcams.opens", { host: siteOf(camera.pageUrl) }) : null,
    // From the place that it was found near.
    distance: camera.distanceM === undefined ? null : format.travel(camera.distanceM, lengthUnit),
    timeIcon: isDaylight(camera, subsolarPoint(new Date(now))) ? "sunny" : "moon",
  };
}
