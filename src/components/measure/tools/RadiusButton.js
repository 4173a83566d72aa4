import { useState } from "react";
import { View } from "react-native";
import { currentDrawing, editDrawing, useDrawing } from "../../../state/measure/drawingStore";
import { useTranslation } from "../../../state/app/languageStore";
import { useMeasureViewStore } from "../../../state/measure/measureViewStore";
import { useSettingsStore } from "../../../state/app/settingsStore";
import { COLORS } from "../../../theme/tokens";
import { placeCircle } from "../../../utils/measure/drawing";
import { parseRadius } from "../../../utils/measure/radius";
import AppText from "../../common/AppText";
import Icon from "../../common/Icon";
import Tappable from "../../common/Tappable";
import EntryModal from "./EntryModal";
import { viewpointFor } from "../canvas/framing";
import { useFigure } from "../header/useFigure";

/** Shows the radius, and lets it be typed. With no centre tapped yet, the circle goes in the middle of the map. */
export default function RadiusButton({ mapRef }) {
  const { t, format } = useTranslation();
  const unit = useSettingsStore((state) => state.lengthUnit);
  const resting = useDrawing().radiusM;
  const radiusM = useFigure((figures) => figures.radius) ?? resting;
  const [isTyping, setIsTyping] = useState(false);

  function handleSubmit(text) {
    const { radiusM: typed, error } = parseRadius(text, unit, format.number(0.5, 1)[1]);
    if (error) return t(`measure.radius.${error}`);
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
        label={t("measure.radius.label", { unit: t(`units.symbol.${unit}`) })}
        inputMode="decimal"
        actionTitle={t("measure.done")}
        onSubmit={handleSubmit}
        onDismiss={() => setIsTyping(false)}
      />
    </>
  );
}
