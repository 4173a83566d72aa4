import { useTranslation } from "../../../../state/app/languageStore";
import { coordinateText } from "../../../../utils/geo/position/coordinateText";
import { readPosition } from "../../../../utils/geo/position/readPosition";
import PositionChoices from "../../../places/PositionChoices";
import { addKnownPoint } from "../addKnownPoint";
import EntryModal from "../EntryModal";

const EXAMPLES = ["decimal", "dms"].map((style) => coordinateText({ lat: 48.858222, lng: 2.2945 }, style));

export default function TypedPointModal({ mapRef, ...dialog }) {
  const { t, language } = useTranslation();

  function handleSubmit(text) {
    const { point, problem } = readPosition(text, language);
    if (problem) return t(`position.${problem}`);
    addKnownPoint(mapRef.current, point);
  }

  function renderChoices(text, finish) {
    function handleChoose(point) {
      addKnownPoint(mapRef.current, point);
      finish();
    }
    const { choices = [] } = readPosition(text, language);
    return <PositionChoices points={choices} className="rounded-button bg-track px-3" onChoose={handleChoose} />;
  }

  // The full keyboard, since the number pads lack a minus sign or the hemispheres' letters.
  return (
    <EntryModal
      title={t("measure.tools.type")}
      icon="keypad-outline"
      label={t("measure.typed.label")}
      examples={EXAMPLES}
      actionTitle={t("measure.typed.add")}
      renderHelp={renderChoices}
      onSubmit={handleSubmit}
      {...dialog}
    />
  );
}
