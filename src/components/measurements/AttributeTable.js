import { View } from "react-native";
import { useTranslation } from "../../state/app/languageStore";
import { classes } from "../../theme/classes";
import AppText from "../common/AppText";

/** The [key, text] pairs that came with an imported shape. */
export default function AttributeTable({ attributes }) {
  const { t } = useTranslation();
  return (
    <View className="gap-1.5">
      <AppText variant="label" role="heading">
        {t("files.attributes")}
      </AppText>
      <View className="overflow-hidden rounded-button border border-divider bg-white">
        {attributes.map(([key, text], index) => (
          <View key={key} className={classes("flex-row gap-3 px-3 py-2", index > 0 && "border-t border-divider")}>
            <AppText variant="caption" className="w-2/5 pt-0.5">
              {key}
            </AppText>
            <AppText selectable className="min-w-0 flex-1 text-ink">
              {text}
            </AppText>
          </View>
        ))}
      </View>
    </View>
  );
}
