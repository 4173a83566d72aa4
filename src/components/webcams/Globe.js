import { useEffect, useEffectEvent, useRef, useState } from "react";
import { backendUrl } from "../../services/backend/client";
import { useTranslation } from "../../state/app/languageStore";
import { useIsInForeground } from "../../state/app/useIsInForeground";
import { COLORS, WEBCAM_COLORS } from "../../theme/tokens";
import { WEBCAM_CATEGORIES } from "../../utils/webcams/categories";
import { OPEN_MAP_CREDIT } from "../map/mapCredit";
import LocalPage from "../pages/LocalPage";

const PAGE_COLORS = { space: COLORS.space, categories: WEBCAM_CATEGORIES.map((category) => WEBCAM_COLORS[category]) };

/**
 * The Earth with its cameras. It flies to each new `focus` object and frames the markers around it, rings `selected`, and
 * centres itself between the `insets`. `onPick` gets { lat, lng, count, box }, or null for a tap on no camera.
 * `onRest` gets the `spots` that want a picture, which `pictured` answers.
 */
export default function Globe({
  markers,
  focus,
  selected,
  pictured,
  isActive = true,
  insets,
  onPick,
  onRest,
  ...pageHandlers
}) {
  const { t } = useTranslation();
  const page = useRef(null);
  const lastView = useRef(null);
  const shownFocus = useRef(null);
  // Counts the page's starts: after each one it is blank, and is told everything again.
  const [starts, setStarts] = useState(0);
  const isShown = useIsInForeground() && isActive;
  const { top = 0, bottom = 0 } = insets ?? {};
  const { lat, lng } = selected ?? {};

  function start() {
    page.current.post({
      type: "start",
      colors: PAGE_COLORS,
      view: lastView.current,
      tilesUrl: backendUrl("/v1/tiles"),
      credit: OPEN_MAP_CREDIT,
    });
    setStarts((count) => count + 1);
  }

  function receive(message) {
    if (message.type === "rest") {
      lastView.current = message.view;
      onRest?.(message);
    }
    if (message.type === "pick") onPick(message.spot);
  }

  const post = useEffectEvent((message) => starts > 0 && page.current.post(message));
  useEffect(() => void post({ type: "layout", isShown, insets: { top, bottom } }), [starts, isShown, top, bottom]);
  useEffect(() => void (markers && post({ type: "markers", markers })), [starts, markers]);
  useEffect(() => {
    const pictures = pictured?.map(({ lat, lng, thumbnailUrl }) => ({ lat, lng, url: thumbnailUrl }));
    if (pictures) post({ type: "pictures", pictures });
  }, [starts, pictured]);
  useEffect(() => void post({ type: "select", point: lat === undefined ? null : { lat, lng } }), [starts, lat, lng]);
  useEffect(() => {
    if (starts === 0 || focus === shownFocus.current) return;
    shownFocus.current = focus;
    post({
      type: "focus",
      point: focus ? { lat: focus.lat, lng: focus.lng, isSpot: focus.isSpot, radiusM: focus.radiusM } : null,
    });
  }, [starts, focus]);

  return (
    <LocalPage ref={page} page="globe" label={t("globe.label")} onReady={start} onMessage={receive} {...pageHandlers} />
  );
}
