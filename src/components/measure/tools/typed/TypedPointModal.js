import { useTranslation } from "../../../../state/app/languageStore";
import { coordinateText } from "../../../../utils/geo/coordinateText";
import { parseCoordinates } from "../../../../utils/geo/parseCoordinates";
import { addKnownPoint } from "../addKnownPoint";
import EntryModal from "../EntryModal";

const EXAMPLES = ["decimal", "dms"].map((style) => coordinateText({ lat: 48.858222, lng: 2.2945 }, style));

export default function TypedPointModal({ mapRef, ...dialog }) {
  const { t } = useTranslation();

  function handleSubmit(text) {
    const point = parseCoordinates(text);
    if (!point) return t("measure.typed.unreadable");
    addKnownPoint(mapRef.current, point);
  }

  // The full keyboard, since the number pads lack a minus sign or the hemispheres' letters.
  return (
    <EntryModal
      title={t("measure.tools.type")}
      icon="keypad-outline"
      label={t("measure.typed.label")}
      examples={EXAMPLES}
      actionTitle={t("measure.typed.add")}
      onSubmit={handleSubmit}
      {...dialog}
    />
  );
}
