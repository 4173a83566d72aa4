import { useState } from "react";
import { loadPlanFont } from "../../../services/files/planFonts";
import { IS_SHEET_END_KNOWN, shareFile, shareText } from "../../../services/files/sharing";
import { completeTextDecoder } from "../../../services/files/textDecoder";
import { useTranslation } from "../../../state/app/languageStore";
import { refusalText, shareFailureText } from "../../../state/files/refusalText";
import { useSettingsStore } from "../../../state/app/settingsStore";
import { useSingleAction } from "../../../state/app/useSingleAction";
import { findOverlap, useOverlap } from "../../../state/saved/overlap";
import { safeFileName } from "../../../utils/files/fileName";
import { FileRefusal } from "../../../utils/files/refusal";
import { writeSummary } from "../../../utils/files/summary";
import { useOverlapText } from "../../measurements/useOverlapText";
import { useShareWords } from "../useShareWords";
import { usePlanWords } from "./usePlanWords";
import { useSharedRecords } from "./useSharedRecords";

/** Sends `records` ({ measurements, favorites }) out, and calls `onShared` once the sheet has gone. */
export function useShare(records, onShared, givenTitle) {
  const translator = useTranslation();
  const { t } = translator;
  const words = useShareWords();
  const coordFormat = useSettingsStore((state) => state.coordFormat);
  const [failure, setFailure] = useState(null);

  const { items, points } = useSharedRecords(records);
  const planWords = usePlanWords();
  const title =
    givenTitle ?? (items.length === 1 ? items[0].name : t("files.measurementCount", { count: items.length }));
  const wordOverlap = useOverlapText();
  const overlapText = wordOverlap(useOverlap(items));

  const [run, isBusy] = useSingleAction(async (send) => {
    setFailure(null);
    try {
      await send();
      if (IS_SHEET_END_KNOWN) onShared();
    } catch (error) {
      setFailure(error instanceof FileRefusal ? refusalText(error, translator) : shareFailureText(error, t));
    }
  });

  async function sendFile(extension, options) {
    const { mimeType, write } = (await import("../../../utils/files/codecs")).FORMATS[extension];
    const content = await write(items, { title, points, ...options });
    const kind = typeof content === "string" ? "text" : "bytes";
    await shareFile({ name: safeFileName(title, extension), mimeType, [kind]: content });
  }

  async function sendPlan(paper) {
    await completeTextDecoder();
    await sendFile("pdf", { paper, words: planWords(wordOverlap(await findOverlap(items))), loadFont: loadPlanFont });
  }

  async function sendText() {
    const totalNote = wordOverlap(await findOverlap(items));
    await shareText({ title, text: writeSummary(items, { ...words, totalNote }, coordFormat, points) });
  }

  const sendPicture = async (capture) =>
    shareFile({ name: safeFileName(title, "jpg"), mimeType: "image/jpeg", base64: await capture() });

  return {
    items,
    points,
    title,
    overlapText,
    isBusy,
    failure,
    asFile: (extension, grid) => run(() => sendFile(extension, { grid })),
    asPlan: (paper) => run(() => sendPlan(paper)),
    asText: () => run(sendText),
    asPicture: (capture) => run(() => sendPicture(capture)),
  };
}
