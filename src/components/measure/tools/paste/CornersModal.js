import { useTranslation } from "../../../../state/app/languageStore";
import { currentDrawing } from "../../../../state/measure/drawingStore";
import { kindOf } from "../../../../utils/geo/shape";
import { MAX_PASTED_CORNERS, readCornerList, withoutRepeats } from "../../../../utils/measure/exact/cornerList";
import AppText from "../../../common/AppText";
import { addKnownRing } from "../addKnownPoint";
import FieldsModal from "../FieldsModal";
import PastedShape from "./PastedShape";

const EXAMPLE = "48.8584, 2.2945\n48.8590, 2.2961\n48.8577, 2.2970";

export default function CornersModal({ mapRef, ...dialog }) {
  const { t, format, language } = useTranslation();

  function read(text) {
    const { kind } = currentDrawing();
    const { hasArea, minPoints } = kindOf({ kind });
    const { points: listed, problem, line } = readCornerList(text, language);
    if (problem === "tooMany")
      return { message: t("measure.paste.tooMany", { limit: format.number(MAX_PASTED_CORNERS) }) };
    const cause = problem && t(problem === "ambiguous" ? "measure.paste.ambiguous" : `position.${problem}`);
    if (cause) return { message: t("measure.paste.line", { number: line, cause }) };
    const points = withoutRepeats(listed, hasArea);
    return points.length < minPoints
      ? { message: t("measure.paste.tooFew", { least: minPoints }) }
      : { shape: { kind, points } };
  }

  function handleSubmit({ list }) {
    const { shape, message } = read(list);
    if (message) return { list: message };
    addKnownRing(mapRef.current, shape.points);
  }

  function renderBelow({ texts }) {
    const { shape } = read(texts.list);
    return shape ? <PastedShape shape={shape} /> : <AppText variant="caption">{t("measure.paste.help")}</AppText>;
  }

  return (
    <FieldsModal
      title={t("measure.tools.corners")}
      icon="clipboard-outline"
      fields={[{ name: "list", label: t("saved.details.corners"), placeholder: EXAMPLE, multiline: true, rows: 5 }]}
      actionTitle={t("measure.paste.draw")}
      renderBelow={renderBelow}
      onSubmit={handleSubmit}
      {...dialog}
    />
  );
}
