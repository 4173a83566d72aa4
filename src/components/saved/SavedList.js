import { View } from "react-native";
import { useTranslation } from "../../state/app/languageStore";
import { scaled } from "../../theme/scale";
import LongList from "../common/lists/LongList";
import StatusMessage from "../common/messages/StatusMessage";

// A row that has not been laid out yet cannot be scrolled to, which FlatList treats as an error unless told otherwise.
const stayInPlace = () => {};
const Gap = () => <View className="h-2" />;

/** A list of cards. It is empty only when a search matches nothing. */
export default function SavedList(list) {
  const { t } = useTranslation();
  return (
    <LongList
      // Its rows are costly, and a search or a new order replaces them all.
      windowSize={3}
      contentContainerStyle={{ flexGrow: 1, paddingHorizontal: scaled(16), paddingBottom: scaled(16) }}
      onScrollToIndexFailed={stayInPlace}
      ItemSeparatorComponent={Gap}
      ListEmptyComponent={<StatusMessage icon="search" title={t("saved.noMatch")} />}
      {...list}
    />
  );
}
