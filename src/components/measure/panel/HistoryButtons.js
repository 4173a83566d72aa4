import { useTranslation } from "../../../state/app/languageStore";
import { redo, undo, useDrawingStore } from "../../../state/measure/drawingStore";
import RepeatButton from "./RepeatButton";

export default function HistoryButtons() {
  const { t } = useTranslation();
  const canUndo = useDrawingStore((state) => state.past.length > 0);
  const canRedo = useDrawingStore((state) => state.future.length > 0);
  return (
    <>
      <RepeatButton icon="arrow-undo-outline" label={t("measure.undo")} isDisabled={!canUndo} onStep={undo} />
      <RepeatButton icon="arrow-redo-outline" label={t("measure.redo")} isDisabled={!canRedo} onStep={redo} />
    </>
  );
}
