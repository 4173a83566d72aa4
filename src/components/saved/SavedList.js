import { FlatList, Platform, View } from "react-native";
import { useTranslation } from "../../state/languageStore";
import { scaled } from "../../theme/scale";
import StatusMessage from "../common/StatusMessage";

// A row that has not been laid out yet cannot be scrolled to, which FlatList treats as an error unless told otherwise.
const stayInPlace = () => {};
const Gap = () => <View className="h-2" />;

/** A list of cards that draws only those near the screen. It is empty only when a search matches nothing. */
export default function SavedList(list) {
  const { t } = useTranslation();
  return (
    <FlatList
      initialNumToRender={12}
      windowSize={3}
      keyboardShouldPersistTaps="handled"
      // On the web any scroll counts as a drag, also the one that a shorter list causes while typing.
      keyboardDismissMode={Platform.OS === "web" ? "none" : "on-drag"}
      contentContainerStyle={{ flexGrow: 1, paddingHorizontal: scaled(16), paddingBottom: scaled(16) }}
      onScrollToIndexFailed={stayInPlace}
      ItemSeparatorComponent={Gap}
      ListEmptyComponent={<StatusMessage icon="search" title={t("saved.noMatch")} />}
      {...list}
    />
  );
}
