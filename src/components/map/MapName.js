import { View } from "react-native";
import AppText from "../common/AppText";

/** A shape's name and area, centred on its spot. It is never wider than `width`. */
export default function MapName({ lines: [name, area], width }) {
  const line = { variant: "tiny", allowFontScaling: false, numberOfLines: 1 };
  return (
    <View collapsable={false} className="h-11 min-w-11 items-center justify-center" style={{ width }}>
      <View aria-hidden className="max-w-full items-center rounded-pill bg-glass px-0.5">
        <AppText {...line} className="text-ink">
          {name}
        </AppText>
        <AppText {...line} className="font-regular text-body">
          {area}
        </AppText>
      </View>
    </View>
  );
}
