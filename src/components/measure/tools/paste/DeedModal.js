import { useTranslation } from "../../../../state/app/languageStore";
import { useDrawingStore } from "../../../../state/measure/drawingStore";
import { startTool } from "../../../../state/measure/toolStore";
import { readPosition } from "../../../../utils/geo/position/readPosition";
import { angleText } from "../../../../utils/units/angleText";
import AppText from "../../../common/AppText";
import HintStrip from "../../../common/messages/HintStrip";
import { middleOfView } from "../../canvas/framing";
import { addKnownRing } from "../addKnownPoint";
import FieldsModal from "../FieldsModal";
import { moveTool } from "../move/moveTool";
import PastedShape from "./PastedShape";
import { useDeedReading } from "./useDeedReading";

const EXAMPLE = "N 45°30' E 210.5 ft\nthence S 44°30' E 3 chains\n225°30' 64.2 m";

export default function DeedModal({ mapRef, ...dialog }) {
  const { t, format, language } = useTranslation();
  const tapped = useDrawingStore((state) => state.present.points[0]);
  const read = useDeedReading();
  const fields = [
    { name: "deed", label: t("measure.deed.label"), placeholder: EXAMPLE, multiline: true, rows: 5 },
    {
      name: "start",
      label: t("measure.deed.start"),
      placeholder: t(tapped ? "measure.deed.tapped" : "measure.deed.middle"),
    },
  ];

  function handleSubmit({ deed, start }) {
    const { point = tapped ?? middleOfView(), problem } = start.trim() ? readPosition(start, language) : {};
    const { shape, note, message } = read(deed, point);
    const refusal = problem && t(problem === "ambiguous" ? "measure.paste.ambiguous" : `position.${problem}`);
    if (message || refusal) return { deed: message, start: refusal };
    addKnownRing(mapRef.current, shape.points);
    startTool(moveTool({ pivotIndex: 0, note }));
  }

  function renderBelow({ texts }) {
    const { shape, calls, unit, note } = read(texts.deed, middleOfView());
    const lineOf = ({ bearing, meters }, index) =>
      `${index + 1}:  ${angleText(format, bearing, 2)} · ${format.inUnit(meters, unit)}`;
    return (
      shape && (
        <>
          {note && <HintStrip {...note} />}
          <PastedShape shape={shape} />
          <AppText variant="caption">{calls.map(lineOf).join("\n")}</AppText>
        </>
      )
    );
  }

  return (
    <FieldsModal
      title={t("measure.tools.deed")}
      icon="document-text-outline"
      fields={fields}
      actionTitle={t("measure.paste.draw")}
      renderBelow={renderBelow}
      onSubmit={handleSubmit}
      {...dialog}
    />
  );
}
