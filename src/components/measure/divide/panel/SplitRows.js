import { useState } from "react";
import { View } from "react-native";
import { useTranslation } from "../../../../state/app/languageStore";
import { editDivision } from "../../../../state/divide/division";
import { useDrawing } from "../../../../state/measure/drawingStore";
import { equalShares } from "../../../../utils/divide/division";
import { MAX_SHARES } from "../../../../utils/divide/pieces";
import { figuresOf } from "../../../../utils/measure/figures";
import Button from "../../../common/Button";
import RoundButton from "../../../common/RoundButton";
import SegmentedControl from "../../../common/SegmentedControl";
import EntryModal from "../../tools/EntryModal";
import { useShareEntries } from "./useShareEntries";
import ValueButton from "./ValueButton";

const ICONS = {
  equal: "grid-outline",
  percent: "pie-chart-outline",
  area: "resize-outline",
  line: "analytics-outline",
};

/** How to split, and into what. Percentages and an area are typed first, and only then take effect. */
export default function SplitRows({ division: { by, weights }, result: { plan } }) {
  const { t } = useTranslation();
  const entries = useShareEntries(weights, figuresOf(useDrawing()).areaM2);
  const [typing, setTyping] = useState(null);
  const ways = Object.entries(ICONS).map(([value, icon]) => ({ value, icon, title: t(`divide.by.${value}`) }));

  function handleWay(way) {
    if (way === "percent" || way === "area") setTyping(way);
    else if (way !== by) editDivision(way === "equal" ? equalShares(weights.length) : { by: way });
  }

  function handleSubmit(text) {
    const { error, ...changes } = entries[typing].read(text);
    if (!error) editDivision(changes);
    return error;
  }

  const stepper = (icon, key, count) =>
    by === "equal" && (
      <RoundButton
        icon={icon}
        look="filled"
        label={t(key)}
        isDisabled={count < 2 || count > MAX_SHARES}
        onPress={() => editDivision(equalShares(count))}
      />
    );

  return (
    <>
      <SegmentedControl label={t("measure.tools.split")} options={ways} value={by} onChange={handleWay} />
      {plan && (
        <View className="flex-row items-center gap-1">
          {stepper("remove", "divide.fewer", weights.length - 1)}
          <ValueButton title={entries[by].label} text={entries[by].text} onPress={() => setTyping(by)} />
          {stepper("add", "divide.more", weights.length + 1)}
          <Button
            title="90°"
            label={t("divide.square")}
            icon="refresh"
            tone="neutral"
            mostTextScale={1}
            className="gap-0.5 px-1.5"
            onPress={() => editDivision({ bearing: (plan.bearing + 90) % 360 })}
          />
        </View>
      )}
      {Object.entries(entries).map(([way, { label, inputMode, unit, examples }]) => (
        <EntryModal
          key={way}
          isVisible={typing === way}
          title={t("measure.tools.split")}
          icon={ICONS[way]}
          actionTitle={t("measure.done")}
          onSubmit={handleSubmit}
          onDismiss={() => setTyping(null)}
          {...{ label, inputMode, unit, examples }}
        />
      ))}
    </>
  );
}
