import { View } from "react-native";
import { shortName } from "../../../utils/measurements/names";
import AppText from "../../common/AppText";
import { useSizeText } from "../../measurements/useSizeText";

/** Each of the `shapes` on a picture with its number, colour and size, and each of the `points` with its number. */
export default function PictureLegend({ shapes, points }) {
  const { area, length } = useSizeText();
  const rows = [
    ...shapes.map(({ name, color, areaM2, lengthM }, index) => ({
      color,
      title: `${index + 1}. ${shortName(name)}`,
      size: areaM2 === null ? length(lengthM) : area(areaM2),
    })),
    ...points.map(({ name }, index) => ({ title: `P${index + 1}. ${shortName(name)}` })),
  ];
  if (rows.length === 0) return null;
  return (
    <View testID="picture-legend" className="flex-row flex-wrap bg-white pb-3 pl-4 pr-2">
      {rows.map(({ color, title, size }) => (
        <View key={title} className="w-1/2 flex-row gap-1 py-0.5 pr-2">
          <View className="mt-[3px] size-2 rounded-full" style={{ backgroundColor: color }} />
          <AppText variant="tiny" allowFontScaling={false} className="flex-1 font-regular text-ink">
            {size ? `${title} · ${size.replaceAll(" ", "\u00a0")}` : title}
          </AppText>
        </View>
      ))}
    </View>
  );
}
