import { BackendError } from "../../services/backend/client";
import { FileRefusal, MAX_SHAPE_POINTS, READ_FORMATS } from "../../utils/files/refusal";

// The web build fetches its file readers and writers on first use.
const downloadText = (error, t) =>
  error instanceof BackendError && `${t(`common.${error.reason}`)} · ${t("common.failedHelp")}`;

export const shareFailureText = (error, t) => downloadText(error, t) || t("files.share.failed");

/** Why a file could not be used, and what to do. `translator` is the value of useTranslation. */
export function refusalText(error, { t, format }) {
  if (!(error instanceof FileRefusal)) return downloadText(error, t) || t("files.refused.notOpened");
  const { limit, ...details } = error.details;
  const shared = { points: format.number(MAX_SHAPE_POINTS), formats: READ_FORMATS };
  return t(`files.refused.${error.reason}`, { ...shared, ...details, limit: limit && format.number(limit) });
}
