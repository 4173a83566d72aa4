import { haptics } from "../../../../services/device/haptics";
import { useTranslation } from "../../../../state/app/languageStore";
import { currentDrawing, editDrawing } from "../../../../state/measure/drawingStore";
import { setTappedEdge } from "../../../../state/measure/tappedEdgeStore";
import { metersBetween } from "../../../../utils/geo/geodesic";
import { kindOf } from "../../../../utils/geo/shape";
import { addAt, roomIn } from "../../../../utils/measure/drawing";
import { cornersOfEdit, withEdgeLength } from "../../../../utils/measure/exact/edgeLength";
import AppText from "../../../common/AppText";
import Button from "../../../common/Button";
import { keepWhole } from "../../canvas/framing";
import FieldsModal from "../FieldsModal";
import { useTypedLength } from "../useTypedLength";

const dismiss = () => setTappedEdge(null);

/** Asks for the length of the `edge` whose label was tapped, at `point`. */
export default function EdgeLengthModal({ edge, point, mapRef }) {
  const { t, format } = useTranslation();
  const { unit, symbol, read } = useTypedLength();
  const drawing = currentDrawing();
  const corners = kindOf(drawing).hasCorners && cornersOfEdit(drawing, edge);
  const field = {
    name: "length",
    label: t(corners ? "measure.length.label" : "measure.radius.label", { unit: symbol }),
    placeholder: format.inUnit(edge.meters ?? metersBetween(edge.from, edge.to), unit),
    unit,
  };

  function handleSubmit({ length }) {
    const { meters, message } = read(length);
    if (message) return { length: message };
    editDrawing((own) => withEdgeLength(own, edge, meters));
    haptics.medium();
    keepWhole(mapRef.current, drawing, currentDrawing());
  }

  function addInstead() {
    editDrawing((own) => addAt(own, point));
    dismiss();
  }

  const renderBelow = () => (
    <>
      <AppText variant="caption">{t("measure.length.stays", { number: corners.stays + 1 })}</AppText>
      {roomIn(drawing) > 0 && <Button title={t("measure.length.addInstead")} tone="quiet" onPress={addInstead} />}
    </>
  );

  return (
    <FieldsModal
      isVisible
      title={
        corners
          ? t("measure.length.title", { from: corners.stays + 1, to: corners.moves[0] + 1 })
          : t("units.kind.circle")
      }
      icon="resize-outline"
      fields={[field]}
      renderBelow={corners ? renderBelow : undefined}
      onSubmit={handleSubmit}
      onDismiss={dismiss}
    />
  );
}
