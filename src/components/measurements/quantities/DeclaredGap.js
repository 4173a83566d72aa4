import { View } from "react-native";
import { useTranslation } from "../../../state/app/languageStore";
import { useSettingsStore } from "../../../state/app/settingsStore";
import { SHIFT_M } from "../../../utils/quantities/declaredGap";
import { sizeOf, smallerUnit } from "../../../utils/units/units";
import AppText from "../../common/AppText";
import { useSizeText } from "../useSizeText";

function Tile({ title, text, lines = [] }) {
  return (
    <View accessible className="min-w-[48%] max-w-full grow basis-0 rounded-field bg-white px-3 py-2">
      <AppText variant="caption">{title}</AppText>
      <AppText variant="strong">{text}</AppText>
      {lines.map((line, index) => (
        <AppText key={index} variant="label" className="font-regular">
          {line}
        </AppText>
      ))}
    </View>
  );
}

/** What `findDeclaredGap` found among `shapeCount` shapes: the difference, and beside it what tracing error can do. */
export default function DeclaredGap({ gap, shapeCount }) {
  const { t, format } = useTranslation();
  const { area } = useSizeText();
  const areaUnit = useSettingsStore((state) => state.areaUnit);
  if (!gap) return null;
  const { declaredM2, measuredM2, differenceM2, shiftM2, worths, isPart } = gap;
  // The two are there to be compared, so they share a unit, and one in which neither reads as nothing.
  const smaller = Math.max(Math.abs(differenceM2), shiftM2) < sizeOf(areaUnit) && smallerUnit(areaUnit);
  const fineArea = (areaM2) => (smaller ? format.inUnit(areaM2, smaller, areaM2 < 10 ? 1 : 0) : area(areaM2));
  const signed = (value, textOf) => (value < 0 ? "−" : "+") + textOf(Math.abs(value));
  const either = (value, textOf) => `±${textOf(value)}`;
  const tileOf = (areaM2, field, mark) => ({
    text: mark(areaM2, fineArea),
    lines: [
      mark(areaM2, (own) => `${format.number((100 * own) / declaredM2, 1)}%`),
      ...worths.map(({ rate, [field]: worth }) => {
        const text = mark(worth, (own) => format.money(own, rate.currency));
        return worths.length > 1 ? `${rate.name}: ${text}` : text;
      }),
    ],
  });
  const equalShiftM = (Math.abs(differenceM2) / shiftM2) * SHIFT_M;
  const verdict = equalShiftM <= SHIFT_M ? "within" : isPart ? "onePart" : "beyond";

  return (
    <View className="gap-1.5">
      <View className="flex-row flex-wrap gap-1.5">
        <Tile title={t("quantities.declared.title")} text={area(declaredM2)} />
        <Tile title={t("quantities.declared.measured")} text={area(measuredM2)} />
        <Tile title={t("quantities.declared.difference")} {...tileOf(differenceM2, "difference", signed)} />
        <Tile
          title={t("quantities.declared.shift", { length: format.inUnit(SHIFT_M, "m", 0).replace(" ", "\u00a0") })}
          {...tileOf(shiftM2, "shift", either)}
        />
      </View>
      {gap.shapeCount < shapeCount && (
        <AppText variant="caption">
          {t("quantities.someShapes", { some: format.number(gap.shapeCount), all: format.number(shapeCount) })}
        </AppText>
      )}
      <AppText variant="caption">
        {t(`quantities.declared.${verdict}`, { length: format.inUnit(equalShiftM, "m", 1) })}
      </AppText>
    </View>
  );
}
