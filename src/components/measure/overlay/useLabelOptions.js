import { useMemo } from "react";
import { useTranslation } from "../../../state/app/languageStore";
import { useMeasureViewStore } from "../../../state/measure/measureViewStore";
import { useSettingsStore } from "../../../state/app/settingsStore";
import { scaled } from "../../../theme/scale";
import { angleText } from "../../../utils/units/angleText";

/** How much larger than on a phone the handles and labels are. */
export const OVERLAY_SCALE = scaled(100) / 100;
export const SIDE_BUTTONS = { width: scaled(56), height: scaled(160) };
export const CREDIT_HEIGHT = scaled(36);

/** The options for `labelEdges`: lengths in the chosen unit, clear of the header, the side buttons, the credit and the panel. */
export function useLabelOptions() {
  const { format } = useTranslation();
  const unit = useSettingsStore((state) => state.lengthUnit);
  const areaUnit = useSettingsStore((state) => state.areaUnit);
  const { width, height } = useMeasureViewStore((state) => state.size);
  const top = useMeasureViewStore((state) => state.top);
  const bottom = useMeasureViewStore((state) => state.bottom) + CREDIT_HEIGHT;

  return useMemo(
    () => ({
      textOf: (meters) => format.quantity(meters, unit),
      areaTextOf: (areaM2) => format.quantity(areaM2, areaUnit),
      angleTextOf: (degrees) => angleText(format, degrees, 1),
      scale: OVERLAY_SCALE,
      avoid: [
        { x: width / 2, y: top / 2, width, height: top },
        { x: width / 2, y: height - bottom / 2, width, height: bottom },
        { x: width - SIDE_BUTTONS.width / 2, y: top + SIDE_BUTTONS.height / 2, ...SIDE_BUTTONS },
      ],
    }),
    [format, unit, areaUnit, width, height, top, bottom],
  );
}
