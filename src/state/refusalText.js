import { BackendError } from "../services/backend/client";
import { FileRefusal, MAX_SHAPE_POINTS } from "../utils/files/refusal";

/** Why a file could not be used, and what to do. `translator` is the value of useTranslation. */
export function refusalText(error, { t, format }) {
  // The web build fetches its file readers on first use.
  if (error instanceof BackendError) return `${t(`common.${error.reason}`)} · ${t("common.failedHelp")}`;
  if (!(error instanceof FileRefusal)) return t("files.refused.notOpened");
  return t(`files.refused.${error.reason}`, { points: format.number(MAX_SHAPE_POINTS), ...error.details });
}
