import { ScrollView, View } from "react-native";

export default function ChipRow({ children }) {
  return (
    <View>
      <ScrollView horizontal showsHorizontalScrollIndicator={false} keyboardShouldPersistTaps="handled">
        <View className="flex-row gap-2 px-4">{children}</View>
      </ScrollView>
    </View>
  );
}
