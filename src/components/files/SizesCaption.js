import { useMemo } from "react";
import { View } from "react-native";
import { useTranslation } from "../../state/app/languageStore";
import { listSizes, listTotals } from "../../utils/measurements/sizes";
import AppText from "../common/AppText";
import { useShareWords } from "./useShareWords";

/** The name and sizes under a map: those of one shape, or the totals of several. */
export default function SizesCaption({ shapes, drawnCount, title, warnings = [] }) {
  const { t } = useTranslation();
  const { sizeTitle, sizeText } = useShareWords();
  const sizes = useMemo(() => (shapes.length === 1 ? listSizes(shapes[0]) : listTotals(shapes)), [shapes]);
  return (
    <View className="gap-1.5 bg-white px-4 py-3">
      <AppText variant="section">{title}</AppText>
      <View className="flex-row flex-wrap gap-x-5 gap-y-1">
        {sizes.map((size) => (
          <View key={size.name}>
            <AppText variant="caption">{sizeTitle(size)}</AppText>
            <AppText variant="strong">{sizeText(size)}</AppText>
          </View>
        ))}
      </View>
      {drawnCount < shapes.length && (
        <AppText variant="caption">{t("files.partlyDrawn", { count: drawnCount })}</AppText>
      )}
      {warnings.map((warning) => (
        <AppText key={warning} variant="caption" className="text-caution">
          {warning}
        </AppText>
      ))}
    </View>
  );
}
