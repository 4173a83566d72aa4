import { Platform, useWindowDimensions, View } from "react-native";
import { useDrawing } from "../../../state/measure/drawingStore";
import { useTranslation } from "../../../state/app/languageStore";
import { useSettingsStore } from "../../../state/app/settingsStore";
import { scaled, textScale } from "../../../theme/scale";
import { shapeOf } from "../../../utils/measure/drawing";
import { coordinateText } from "../../../utils/geo/coordinateText";
import { kindOf } from "../../../utils/geo/shape";
import AppText from "../../common/AppText";
import GlassPanel from "../../common/GlassPanel";
import Figure from "./Figure";
import FinerFigure from "./FinerFigure";
import { useReopened } from "../useReopened";

const WIDEST = 420;
// The screen's and the card's margins with the gap between the figures, and each figure's chevron and gap.
const [MARGINS, BESIDE_FIGURE] = [54, 22];
const LETTER_WIDTH = 6;
// A browser then repaints the changing figures without the card and the controls around them.
const OWN_LAYER = Platform.select({ web: { contain: "layout", willChange: "transform" } });

/** The live figures, above a line that says what the drawing holds. */
export default function MeasureHeader() {
  const { t } = useTranslation();
  const drawing = useDrawing();
  const reopened = useReopened();
  const coordFormat = useSettingsStore((state) => state.coordFormat);
  const { width } = useWindowDimensions();
  const { points, holes } = shapeOf(drawing);
  const { hasArea, hasCorners, lengthName } = kindOf(drawing);
  const room = (Math.min(width, WIDEST) - MARGINS) / (hasArea ? 2 : 1) - BESIDE_FIGURE;
  const contents = [
    hasCorners
      ? t(hasArea ? "measure.corners" : "measure.points", { count: points.length })
      : points[0] && coordinateText(points[0], coordFormat),
    holes.length > 0 && t("measure.cutOuts", { count: holes.length }),
  ]
    .filter(Boolean)
    .join(" · ");
  // The line takes a row of its own only if the counts need it; a long name is shortened instead.
  const flexBasis = scaled(contents.length * LETTER_WIDTH) * textScale();

  return (
    <GlassPanel className="px-3.5 py-1">
      <View className="flex-row gap-2" style={OWN_LAYER}>
        {hasArea && <Figure name={holes.length > 0 ? "net" : "area"} field="areaM2" room={room} />}
        <Figure name={lengthName(drawing)} field="lengthM" room={room} />
      </View>
      <View className="-mt-0.5 min-h-4 flex-row flex-wrap gap-x-2" style={OWN_LAYER}>
        <FinerFigure field="areaM2" setting="areaUnit" />
        <FinerFigure field="lengthM" setting="lengthUnit" />
        <AppText variant="tiny" numberOfLines={1} className="shrink grow font-regular" style={{ flexBasis }}>
          {[contents, reopened?.name].filter(Boolean).join(" · ")}
        </AppText>
      </View>
    </GlassPanel>
  );
}
