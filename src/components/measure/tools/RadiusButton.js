import { useState } from "react";
import { View } from "react-native";
import { currentDrawing, editDrawing, useDrawing } from "../../../state/measure/drawingStore";
import { useTranslation } from "../../../state/app/languageStore";
import { useMeasureViewStore } from "../../../state/measure/measureViewStore";
import { COLORS } from "../../../theme/tokens";
import { MAX_RADIUS_M } from "../../../utils/geo/kinds/circle";
import { placeCircle } from "../../../utils/measure/drawing";
import AppText from "../../common/AppText";
import Icon from "../../common/Icon";
import Tappable from "../../common/Tappable";
import { useSizeEntry } from "../../measurements/units/useSizeEntry";
import EntryModal from "./EntryModal";
import { viewpointFor } from "../canvas/framing";
import { useFigure } from "../header/useFigure";

/** Shows the radius, and lets it be typed. With no centre tapped yet, the circle goes in the middle of the map. */
export default function RadiusButton({ mapRef }) {
  const { t, format } = useTranslation();
  const { unit, symbol, read } = useSizeEntry("length");
  const resting = useDrawing().radiusM;
  const radiusM = useFigure((figures) => figures.radius) ?? resting;
  const [isTyping, setIsTyping] = useState(false);

  function handleSubmit(text) {
    const { value: typed, error } = read(text);
    if (error) return error;
    if (typed <= 0 || typed > MAX_RADIUS_M) return t("measure.radius.outOfRange");
    const { lat, lng } = useMeasureViewStore.getState().viewpoint;
    editDrawing((drawing) => placeCircle(drawing, drawing.points[0] ?? { lat, lng }, typed));
    mapRef.current.flyTo(viewpointFor(currentDrawing()));
  }

  return (
    <>
      <Tappable
        label={t("measure.radius.set")}
        className="flex-row items-center gap-2 rounded-button border border-outline bg-white px-3"
        onPress={() => setIsTyping(true)}
      >
        <View>
          <AppText variant="tiny">{t("saved.size.radius")}</AppText>
          <AppText variant="strong">{radiusM ? format.inUnit(radiusM, unit) : "—"}</AppText>
        </View>
        <Icon name="pencil" size={16} color={COLORS.action} />
      </Tappable>
      <EntryModal
        isVisible={isTyping}
        title={t("units.kind.circle")}
        icon="disc-outline"
        label={t("measure.radius.label", { unit: symbol })}
        unit={unit}
        actionTitle={t("measure.done")}
        onSubmit={handleSubmit}
        onDismiss={() => setIsTyping(false)}
      />
    </>
  );
}
