import { useState } from "react";
import { View } from "react-native";
import { useTranslation } from "../../../../state/app/languageStore";
import { useSettingsStore } from "../../../../state/app/settingsStore";
import { editDivision } from "../../../../state/divide/division";
import { smallerUnit } from "../../../../utils/units/units";
import AppText from "../../../common/AppText";
import SegmentedControl from "../../../common/SegmentedControl";
import { useSizeEntry } from "../../../measurements/units/useSizeEntry";
import EntryModal from "../../tools/EntryModal";
import RoleTotals from "./RoleTotals";
import ValueButton from "./ValueButton";

const [LEAST_M, MOST_M] = [0.05, 100_000];

/** The strip's width, and for an area which side of the edge it lies on. */
export default function OffsetRows({ division: { tool, isOutward, meters }, result: { pieces } }) {
  const { t, format } = useTranslation();
  const unit = useSettingsStore(({ lengthUnit }) => smallerUnit(lengthUnit) ?? lengthUnit);
  const entry = useSizeEntry("length", unit);
  const [isTyping, setIsTyping] = useState(false);
  const title = t(`measure.tools.${tool}`);
  const label = t("divide.entry.width", { unit: entry.symbol });
  const sides = [
    { value: false, title: t("divide.inward") },
    { value: true, title: t("divide.outward") },
  ];

  function handleSubmit(text) {
    const { value, error } = entry.read(text);
    if (error) return error;
    if (value < LEAST_M || value > MOST_M) return t("divide.errors.width");
    editDivision({ meters: value });
  }

  return (
    <>
      <RoleTotals pieces={pieces} />
      {tool === "offset" && (
        <SegmentedControl
          label={title}
          options={sides}
          value={isOutward}
          onChange={(value) => value !== isOutward && editDivision({ isOutward: value })}
        />
      )}
      <View className="flex-row items-center gap-2 pl-2">
        <AppText variant="label" className="flex-1">
          {label}
        </AppText>
        <ValueButton title={label} text={format.inUnit(meters, unit)} onPress={() => setIsTyping(true)} />
      </View>
      <EntryModal
        isVisible={isTyping}
        title={title}
        icon="resize-outline"
        label={label}
        unit={unit}
        actionTitle={t("measure.done")}
        onSubmit={handleSubmit}
        onDismiss={() => setIsTyping(false)}
      />
    </>
  );
}
