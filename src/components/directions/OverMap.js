import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { scaled } from "../../theme/scale";
import GlassPanel from "../common/GlassPanel";

const MARGIN = 10;

/** A glass panel at the `edge` ("top" or "bottom") of a map. `onCover` is told how many points of it are hidden. */
export default function OverMap({ edge, onCover, children }) {
  const offset = useSafeAreaInsets()[edge] + MARGIN;
  return (
    <View pointerEvents="box-none" className="absolute inset-x-2.5 max-h-[55%] items-start" style={{ [edge]: offset }}>
      <GlassPanel
        style={{ width: "100%", maxWidth: scaled(480), flexShrink: 1 }}
        onLayout={({ nativeEvent }) => onCover?.(offset + nativeEvent.layout.height)}
      >
        <ScrollView bounces={false}>{children}</ScrollView>
      </GlassPanel>
    </View>
  );
}
