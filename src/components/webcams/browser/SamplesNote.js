import { memo } from "react";
import { useTranslation } from "../../../state/app/languageStore";
import { useWebcamCountries } from "../../../state/webcams/webcamQueries";
import { useFilterQuery } from "../../../state/webcams/webcamBrowserStore";
import HintStrip from "../../common/messages/HintStrip";

const COMMAND = "map-explorer get webcams";

/** Says how to get real cameras, while the backend has only its samples. */
export default memo(function SamplesNote({ className }) {
  const { t } = useTranslation();
  const countries = useWebcamCountries(useFilterQuery()).data;
  if (!countries?.some(({ samples }) => samples > 0)) return null;
  return <HintStrip text={t("webcams.onlySamples", { command: COMMAND })} className={className} />;
});
