import { useEffect, useRef, useState } from "react";
import { useTranslation } from "../../state/app/languageStore";
import { compassPointOf } from "../../utils/gps/heading";
import LocalPage from "../pages/LocalPage";

export default function PanoramaViewer({ panorama, ...pageHandlers }) {
  const { t } = useTranslation();
  const page = useRef(null);
  const [loadCount, setLoadCount] = useState(0);

  useEffect(() => {
    if (loadCount === 0 || !panorama) return;
    const labelled = (next) => ({
      ...next,
      label: t("panoramas.move", { direction: t(`gps.points.${compassPointOf(next.bearing)}`) }),
    });
    const shown = { ...panorama, neighbours: panorama.neighbours.map(labelled), northLabel: t("gps.points.n") };
    page.current.post({ type: "show", panorama: shown });
  }, [loadCount, panorama, t]);

  return (
    <LocalPage
      ref={page}
      page="panorama"
      hasControls
      label={t("panoramas.viewer")}
      onReady={() => setLoadCount((count) => count + 1)}
      {...pageHandlers}
    />
  );
}
