import { useMemo } from "react";
import { View } from "react-native";
import { useTranslation } from "../../../state/app/languageStore";
import { COLORS } from "../../../theme/tokens";
import { kindOf } from "../../../utils/geo/shape";
import Chip from "../../common/Chip";
import DeclaredGap from "./DeclaredGap";
import QuantityList from "./QuantityList";
import { useQuantities } from "./useQuantities";

/** A shape's quantities and declared area, where it has any. With `onOpen`, chips lead to "rates" and "declared". */
export default function ShapeQuantities({ shape, onOpen, onCopy }) {
  const { t } = useTranslation();
  const { quantities, gap } = useQuantities(useMemo(() => [shape], [shape]));
  const chip = (dialog, title, isSet) => (
    <Chip title={title} icon={isSet ? "pencil" : "add"} iconColor={COLORS.action} onPress={() => onOpen(dialog)} />
  );
  return (
    <>
      <QuantityList quantities={quantities} shapeCount={1} onCopy={onCopy} />
      <DeclaredGap gap={gap} shapeCount={1} />
      {onOpen && (
        <View className="-my-1 flex-row flex-wrap gap-x-1.5">
          {chip("rates", t("quantities.title"), quantities.length > 0)}
          {kindOf(shape).hasArea && chip("declared", t("quantities.declared.title"), gap !== null)}
        </View>
      )}
    </>
  );
}
