import { View } from "react-native";
import { clearDrawing, useDrawingStore } from "../../../state/measure/drawingStore";
import { useTranslation } from "../../../state/app/languageStore";
import { setMeasureOptions } from "../../../state/measure/measureOptionsStore";
import { COLORS } from "../../../theme/tokens";
import RoundButton from "../../common/RoundButton";
import HistoryButtons from "./HistoryButtons";
import SaveButton from "./SaveButton";

/** On a folded panel, the button that unfolds it takes the place of "More tools". */
export default function ActionRow({ isFolded, isMoreOpen, onMore }) {
  const { t } = useTranslation();
  const isEmpty = useDrawingStore((state) => state.present.points.length === 0);
  return (
    <View className="flex-row items-center">
      <HistoryButtons />
      <RoundButton
        icon="trash-outline"
        color={COLORS.danger}
        label={t("measure.clear")}
        isDisabled={isEmpty}
        onPress={clearDrawing}
      />
      {isFolded ? (
        <RoundButton
          icon="chevron-up"
          label={t("measure.unfold")}
          onPress={() => setMeasureOptions({ isFolded: false })}
        />
      ) : (
        <RoundButton
          icon="ellipsis-horizontal"
          look={isMoreOpen ? "filled" : "plain"}
          label={t("measure.more")}
          aria-expanded={isMoreOpen}
          onPress={onMore}
        />
      )}
      <SaveButton />
    </View>
  );
}
