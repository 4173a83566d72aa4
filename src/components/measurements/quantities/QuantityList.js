import { View } from "react-native";
import { useTranslation } from "../../../state/app/languageStore";
import { totalCostText } from "../../../utils/quantities/quantities";
import AppText from "../../common/AppText";
import Tappable from "../../common/Tappable";

function Answer({ name, text, lines, onCopy }) {
  return (
    <Tappable
      label={[name, text, ...lines].join(", ")}
      className="rounded-field bg-white px-3 py-2"
      onPress={() => onCopy([`${name}: ${text}`, ...lines].join("\n"), text)}
    >
      <AppText variant="label">{name}</AppText>
      <AppText variant="section">{text}</AppText>
      {lines.map((line) => (
        <AppText key={line} variant="caption">
          {line}
        </AppText>
      ))}
    </Tappable>
  );
}

/** Each answer with its working, for `shapeCount` shapes. A tap copies both. */
export default function QuantityList({ quantities, shapeCount, onCopy }) {
  const words = useTranslation();
  const { t, format } = words;
  const total = totalCostText(quantities, words);
  const scopeOf = (count) =>
    count < shapeCount
      ? [t("quantities.someShapes", { some: format.number(count), all: format.number(shapeCount) })]
      : [];
  if (quantities.length === 0) return null;
  return (
    <View className="gap-1.5">
      <AppText variant="label" role="heading">
        {t("quantities.title")}
      </AppText>
      {quantities.map(({ rate, text, working, shapeCount: own }) => (
        <Answer key={rate.id} name={rate.name} text={text} lines={[...scopeOf(own), ...working]} onCopy={onCopy} />
      ))}
      {Boolean(total) && <Answer name={t("quantities.total")} text={total} lines={[]} onCopy={onCopy} />}
    </View>
  );
}
