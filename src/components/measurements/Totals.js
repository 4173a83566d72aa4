import { useMemo } from "react";
import { View } from "react-native";
import { useTranslation } from "../../state/app/languageStore";
import { useOverlap } from "../../state/saved/overlap";
import { listTotals, sizeTitleKey } from "../../utils/measurements/sizes";
import AppText from "../common/AppText";
import OverlapNote from "./OverlapNote";
import ProblemNote from "./ProblemNote";
import { useSizeText } from "./useSizeText";

/** What `measurements` add up to. Pass the same array for as long as they are the same. */
export default function Totals({ measurements }) {
  const { t } = useTranslation();
  const sizeText = useSizeText();
  const totals = useMemo(() => listTotals(measurements), [measurements]);
  const overlapM2 = useOverlap(measurements);
  return (
    <View>
      <View className="flex-row flex-wrap gap-x-5">
        {totals.map(({ name, value, isArea }) => (
          <View key={name} className="shrink pb-1.5">
            <AppText variant="caption">{t(sizeTitleKey(name))}</AppText>
            <AppText variant="strong">{isArea ? sizeText.area(value) : sizeText.length(value)}</AppText>
          </View>
        ))}
      </View>
      <OverlapNote overlapM2={overlapM2} />
      <ProblemNote measurements={measurements} />
    </View>
  );
}
