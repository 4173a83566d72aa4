import { View } from "react-native";
import { useTranslation } from "../../state/app/languageStore";
import SearchField from "../common/SearchField";

export default function SearchRow({ query, onChange, children }) {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-2 px-4 pb-2">
      <SearchField
        label={t("saved.search")}
        placeholder={t("saved.searchHint")}
        className="flex-1"
        value={query}
        onChangeText={onChange}
      />
      {children}
    </View>
  );
}
