import { useTranslation } from "../../../state/app/languageStore";
import { useGoneWebcams } from "../../../state/webcams/webcamQueries";
import { forgetWebcams } from "../../../state/webcams/webcamShelfStore";
import StatusMessage from "../../common/messages/StatusMessage";
import WebcamGrid from "./WebcamGrid";

/** The favorite or recently watched cameras, followed by word of those that have left the catalogue. */
export default function ShelfGrid({ kind, query, header }) {
  const { t } = useTranslation();
  const gone = useGoneWebcams(query.ids) ?? [];
  const footer = gone.length > 0 && (
    <StatusMessage
      title={t("webcams.gone.count", { count: gone.length })}
      message={t("webcams.gone.help")}
      actionTitle={t("webcams.gone.forget")}
      onAction={() => forgetWebcams(kind, gone)}
    />
  );
  const empty = gone.length === query.ids.length ? null : undefined;
  return <WebcamGrid query={query} header={header} footer={footer} empty={empty} />;
}
