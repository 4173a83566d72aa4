import { memo } from "react";
import { View } from "react-native";
import { useTranslation } from "../../../state/app/languageStore";
import { shapeColor } from "../../../theme/shapeColor";
import { COLORS } from "../../../theme/tokens";
import HintStrip from "../../common/messages/HintStrip";
import ListRow from "../../common/lists/ListRow";
import RoundButton from "../../common/RoundButton";
import ShapeThumbnail from "../../measurements/ShapeThumbnail";
import { useParcelLines } from "../../measurements/useParcelLines";
import { useSizeText } from "../../measurements/useSizeText";
import { nameWithPart } from "./nameWithPart";

/** One shape of a file. The row opens its details, and its tick chooses whether it is saved. */
export default memo(function ImportRow({ measurement, isChosen, isSaved, onToggle, onOpen }) {
  const { t } = useTranslation();
  const { area, length } = useSizeText();
  const { name, holes, areaM2, lengthM, problems = [] } = measurement;
  const parcelLines = useParcelLines();
  const cutOuts = holes && t("files.import.holes", { count: holes.length });
  const sizes = [areaM2 !== null && area(areaM2), length(lengthM), cutOuts].filter(Boolean).join(" · ");
  const lines = [sizes, ...parcelLines(measurement), isSaved && t("files.import.alreadySaved")];
  return (
    <View className="mx-4 mb-2 rounded-button border border-divider bg-white">
      <View className="flex-row items-center pr-1">
        <ListRow
          className="flex-1 pl-2 pr-0"
          leading={<ShapeThumbnail shape={measurement} color={shapeColor(measurement)} />}
          title={name}
          detail={lines.filter(Boolean).join("\n")}
          onPress={() => onOpen(measurement)}
        />
        <RoundButton
          role="checkbox"
          aria-checked={isChosen}
          label={nameWithPart(measurement, t)}
          icon={isChosen ? "checkmark-circle" : "ellipse-outline"}
          color={isChosen ? COLORS.action : COLORS.subtle}
          onPress={() => onToggle(measurement.id)}
        />
      </View>
      {problems.map((problem) => (
        <HintStrip
          key={problem}
          tone="caution"
          icon="warning"
          text={t(`measure.problems.${problem}`)}
          className="mx-2 mb-2"
        />
      ))}
    </View>
  );
});
