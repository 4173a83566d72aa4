import { View } from "react-native";
import { useTranslation } from "../../../../state/app/languageStore";
import { useSettingsStore } from "../../../../state/app/settingsStore";
import { editDrawing } from "../../../../state/measure/drawingStore";
import { COLORS } from "../../../../theme/tokens";
import { drawingOf } from "../../../../utils/measure/drawing";
import AppText from "../../../common/AppText";
import ListRow from "../../../common/lists/ListRow";
import RoundButton from "../../../common/RoundButton";
import ShapeThumbnail from "../../../measurements/ShapeThumbnail";
import { pieceColor } from "../pieceColor";

const MOST_LISTED = 50;

/** Each piece with its area. Any of them can become the drawing, to be edited, divided further or saved alone. */
export default function PieceList({ pieces }) {
  const { t, format } = useTranslation();
  const areaUnit = useSettingsStore((state) => state.areaUnit);
  const wholeM2 = pieces.reduce((sum, { areaM2 }) => sum + areaM2, 0);
  const detailOf = ({ areaM2, share }) =>
    [format.quantity(areaM2, areaUnit), share && `${format.number((100 * areaM2) / wholeM2, 1)} %`]
      .filter(Boolean)
      .join(" · ");

  return (
    <View>
      {pieces.slice(0, MOST_LISTED).map((piece) => (
        <ListRow
          key={piece.mark}
          className="px-0 py-1"
          title={piece.name}
          detail={detailOf(piece)}
          leading={<ShapeThumbnail shape={piece} color={pieceColor(piece)} size={40} />}
          trailing={
            <RoundButton
              icon="create-outline"
              color={COLORS.action}
              label={t("divide.continueWith", { name: piece.name })}
              onPress={() => editDrawing(() => drawingOf(piece))}
            />
          }
        />
      ))}
      {pieces.length > MOST_LISTED && (
        <AppText variant="caption" className="pt-2 text-center">
          {t("saved.details.range", { first: 1, last: MOST_LISTED, total: pieces.length })}
        </AppText>
      )}
    </View>
  );
}
