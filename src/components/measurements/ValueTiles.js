import { View } from "react-native";
import AppText from "../common/AppText";
import Tappable from "../common/Tappable";

/** One quantity written in several ways, the first of them large. A tap copies one. */
export default function ValueTiles({ title, texts, onCopy }) {
  return (
    <View className="gap-1.5">
      <AppText variant="label" role="heading">
        {title}
      </AppText>
      <View className="flex-row flex-wrap gap-1.5">
        {texts.map((text, index) => (
          <Tappable
            key={text}
            label={`${title}, ${text}`}
            onPress={() => onCopy(text)}
            className={`grow rounded-field bg-white px-3 py-1 ${index === 0 ? "w-full" : "min-w-[48%] max-w-full"}`}
          >
            <AppText variant={index === 0 ? "title" : "body"}>{text}</AppText>
          </Tappable>
        ))}
      </View>
    </View>
  );
}
