import { useTranslation } from "../../../../state/app/languageStore";
import { editDrawing, useDrawingStore } from "../../../../state/measure/drawingStore";
import { readBearing } from "../../../../utils/measure/exact/deed/bearings";
import { withChanges } from "../../../../utils/saved/format";
import AppText from "../../../common/AppText";
import Button from "../../../common/Button";
import FieldsModal from "../FieldsModal";

const ENDS = ["from", "to"];
const THREE_QUARTERS = [0, 270];

const setBearings = (bearings) =>
  editDrawing((drawing) => (bearings || drawing.bearings ? withChanges(drawing, { bearings }) : drawing));

export default function PartCircleModal({ mapRef: _mapRef, ...dialog }) {
  const { t, format } = useTranslation();
  const bearings = useDrawingStore((state) => state.present.bearings);
  const fields = ENDS.map((name, end) => {
    const bearing = (bearings ?? THREE_QUARTERS)[end];
    const initial = format.number(bearing, 4).replace(/[.,]?0{1,4}$/, "");
    return { name, label: t(`measure.partCircle.${name}`), initial, inputMode: "decimal", selectTextOnFocus: true };
  });

  function handleSubmit(texts) {
    const typed = ENDS.map((name) => readBearing(texts[name]));
    const [from, to] = typed.map((bearing) => Number.isNaN(bearing) && t("measure.partCircle.notABearing"));
    if (from || to) return { from, to };
    setBearings(typed[0] === typed[1] ? undefined : typed);
  }

  function renderBelow({ finish }) {
    function makeWhole() {
      setBearings(undefined);
      finish();
    }
    return (
      <>
        <AppText variant="caption">{t("measure.partCircle.help")}</AppText>
        {bearings && <Button title={t("measure.partCircle.whole")} tone="quiet" onPress={makeWhole} />}
      </>
    );
  }

  return (
    <FieldsModal
      title={t("measure.tools.partCircle")}
      icon="pie-chart-outline"
      fields={fields}
      renderBelow={renderBelow}
      onSubmit={handleSubmit}
      {...dialog}
    />
  );
}
