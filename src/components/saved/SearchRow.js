import { View } from "react-native";
import { useTranslation } from "../../state/app/languageStore";
import { setSavedView, useSavedViewStore } from "../../state/saved/savedViewStore";
import SearchField from "../common/SearchField";

export default function SearchRow({ children }) {
  const { t } = useTranslation();
  const query = useSavedViewStore((state) => state.query);
  return (
    <View className="flex-row items-center gap-2 px-4 pb-2">
      <SearchField
        label={t("saved.search")}
        placeholder={t("saved.searchHint")}
        className="flex-1"
        value={query}
        onChangeText={(text) => setSavedView({ query: text })}
      />
      {children}
    </View>
  );
}
