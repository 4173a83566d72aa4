import { useTranslation } from "../../../state/app/languageStore";
import { useSettingsStore } from "../../../state/app/settingsStore";
import { useDrawing } from "../../../state/measure/drawingStore";
import { scaled, textScale } from "../../../theme/scale";
import { coordinateText } from "../../../utils/geo/position/coordinateText";
import { kindOf } from "../../../utils/geo/shape";
import { shapeOf } from "../../../utils/measure/drawing";
import AppText from "../../common/AppText";
import { useReopened } from "../useReopened";

const LETTER_WIDTH = 6;

/** What the drawing holds, and the name of the measurement that it was reopened from. */
export default function ContentsLine() {
  const { t } = useTranslation();
  const drawing = useDrawing();
  const reopened = useReopened();
  const coordFormat = useSettingsStore((state) => state.coordFormat);
  const { points, holes } = shapeOf(drawing);
  const { hasArea, hasCorners } = kindOf(drawing);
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
    <AppText variant="tiny" numberOfLines={1} className="shrink grow font-regular" style={{ flexBasis }}>
      {[contents, reopened?.name].filter(Boolean).join(" · ")}
    </AppText>
  );
}
