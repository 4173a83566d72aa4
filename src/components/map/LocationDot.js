import { View } from "react-native";

export default function LocationDot() {
  return (
    <View collapsable={false} className="size-7 items-center justify-center">
      <View
        className="size-5 rounded-full border-[3px] border-white bg-actionBright"
        style={{ boxShadow: "0 0 4px rgba(0,0,0,0.45)" }}
      />
    </View>
  );
}
