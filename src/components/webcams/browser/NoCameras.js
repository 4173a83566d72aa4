import { useTranslation } from "../../../state/app/languageStore";
import { changeFilters, clearFilters, useWebcamBrowserStore } from "../../../state/webcams/webcamBrowserStore";
import { isNarrowed } from "../../../utils/webcams/queries";
import StatusMessage from "../../common/messages/StatusMessage";

/** An empty result, with the step most likely to fill it. */
export default function NoCameras({ isCompact = false }) {
  const { t } = useTranslation();
  const filters = useWebcamBrowserStore((state) => state.filters);
  const remedy = isNarrowed(filters)
    ? { actionTitle: t("webcams.clearFilters"), onAction: clearFilters }
    : !filters.hasRoads && { actionTitle: t("webcams.showRoads"), onAction: () => changeFilters({ hasRoads: true }) };
  const detail = !isCompact && { icon: "videocam-outline", message: t("webcams.noneHelp") };
  return <StatusMessage title={t("webcams.none")} {...detail} {...remedy} />;
}
