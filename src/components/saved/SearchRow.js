import { View } from "react-native";
import { useTranslation } from "../../state/languageStore";
import TextField from "../common/TextField";

export default function SearchRow({ query, onChange, children }) {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-2 px-4 pb-2">
      <TextField
        label={t("saved.search")}
        placeholder={t("saved.searchHint")}
        showLabel={false}
        icon="search"
        className="flex-1"
        autoCorrect={false}
        returnKeyType="search"
        value={query}
        onChangeText={onChange}
      />
      {children}
    </View>
  );
}
