import { View } from "react-native";
import { useTranslation } from "../../state/app/languageStore";
import { classes } from "../../theme/classes";
import AppText from "../common/AppText";
import Tappable from "../common/Tappable";

/** The [key, text] pairs that came with an imported shape. A tap copies one. */
export default function AttributeTable({ attributes, onCopy }) {
  const { t } = useTranslation();
  return (
    <View className="gap-1.5">
      <AppText variant="label" role="heading">
        {t("files.attributes")}
      </AppText>
      <View className="overflow-hidden rounded-field bg-white">
        {attributes.map(([key, text], index) => (
          <Tappable
            key={key}
            label={`${key}, ${text}`}
            onPress={() => onCopy(text)}
            className={classes(
              "flex-row flex-wrap content-center items-center justify-between gap-x-3 px-3 py-1.5",
              index > 0 && "border-t border-divider",
            )}
          >
            <AppText variant="caption" className="max-w-full">
              {key}
            </AppText>
            <AppText className="max-w-full text-ink">{text}</AppText>
          </Tappable>
        ))}
      </View>
    </View>
  );
}
