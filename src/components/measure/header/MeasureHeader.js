import { Platform, useWindowDimensions, View } from "react-native";
import { useDrawingStore } from "../../../state/measure/drawingStore";
import { kindOf } from "../../../utils/geo/shape";
import { shapeOf } from "../../../utils/measure/drawing";
import GlassPanel from "../../common/GlassPanel";
import ContentsLine from "./ContentsLine";
import Figure from "./Figure";
import FinerFigure from "./FinerFigure";

const WIDEST = 420;
// The screen's and the card's margins with the gap between the figures, and each figure's chevron and gap.
const [MARGINS, BESIDE_FIGURE] = [54, 22];
// A browser then repaints the changing figures without the card and the controls around them.
const OWN_LAYER = Platform.select({ web: { contain: "layout", willChange: "transform" } });

/** The live figures, above a line that says what the drawing holds. */
export default function MeasureHeader() {
  const hasArea = useDrawingStore(({ present }) => kindOf(present).hasArea);
  const hasHoles = useDrawingStore(({ present }) => shapeOf(present).holes.length > 0);
  const lengthName = useDrawingStore(({ present }) => kindOf(present).lengthName(present));
  const { width } = useWindowDimensions();
  const room = (Math.min(width, WIDEST) - MARGINS) / (hasArea ? 2 : 1) - BESIDE_FIGURE;

  return (
    <GlassPanel className="px-3.5 py-1">
      <View className="flex-row gap-2" style={OWN_LAYER}>
        {hasArea && <Figure name={hasHoles ? "net" : "area"} field="areaM2" room={room} />}
        <Figure name={lengthName} field="lengthM" room={room} />
      </View>
      <View className="-mt-0.5 min-h-4 flex-row flex-wrap gap-x-2" style={OWN_LAYER}>
        <FinerFigure field="areaM2" setting="areaUnit" />
        <FinerFigure field="lengthM" setting="lengthUnit" />
        <ContentsLine />
      </View>
    </GlassPanel>
  );
}
