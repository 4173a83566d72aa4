import { useIsFocused } from "@react-navigation/native";
import { View } from "react-native";
import { useTranslation } from "../../../state/app/languageStore";
import { useSettingsStore } from "../../../state/app/settingsStore";
import { useHeading } from "../../../state/gps/useHeading";
import { wrapHeading } from "../../../utils/math";
import AppText from "../../common/AppText";
import PegArrow from "./PegArrow";

/** The arrow and the distance for `way`, as `wayToPeg` gives it. The arrow follows the compass, or else the map. */
export default function PegGuide({ title, way }) {
  const { t, format } = useTranslation();
  const unit = useSettingsStore((state) => state.lengthUnit);
  const heading = useHeading(useIsFocused());
  const { meters, bearing, withinM, hasArrived = false } = way ?? {};
  const isPointing = bearing !== undefined;
  const within = withinM && t("measure.peg.within", { distance: format.travel(withinM, unit) });
  const hint = t(isPointing && !heading ? "measure.peg.northUp" : "measure.peg.choose");

  return (
    <View className="flex-row items-center gap-3 px-2 py-1">
      <PegArrow
        degrees={isPointing ? wrapHeading(bearing - (heading?.degrees ?? 0)) : undefined}
        hasArrived={hasArrived}
      />
      <View className="flex-1">
        <AppText variant="label">{isPointing ? `${title} · ${Math.round(bearing) % 360}°` : title}</AppText>
        <AppText
          testID="peg-distance"
          variant="title"
          aria-live={hasArrived ? "polite" : undefined}
          maxFontSizeMultiplier={1.15}
        >
          {isPointing ? format.travel(meters, unit) : (within ?? "—")}
        </AppText>
        <AppText variant="caption" maxFontSizeMultiplier={1.15}>
          {hint}
        </AppText>
      </View>
    </View>
  );
}
