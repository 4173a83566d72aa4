import { ScrollView, View } from "react-native";

export default function ChipRow({ className, children }) {
  return (
    <View className={className}>
      <ScrollView horizontal showsHorizontalScrollIndicator={false} keyboardShouldPersistTaps="handled">
        <View className="flex-row gap-2 px-4">{children}</View>
      </ScrollView>
    </View>
  );
}
