import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { View } from "react-native";
import { removeFavorites, useFavoritesStore } from "../../state/saved/favoritesStore";
import { useTranslation } from "../../state/app/languageStore";
import { useSettingsStore } from "../../state/app/settingsStore";
import { useSavedViewStore } from "../../state/saved/savedViewStore";
import { COLORS } from "../../theme/tokens";
import { coordinateText } from "../../utils/geo/coordinateText";
import { searchItems } from "../../utils/measurements/listing";
import Icon from "../common/Icon";
import ListRow from "../common/ListRow";
import RoundButton from "../common/RoundButton";
import DeleteModal from "./DeleteModal";
import NothingSaved from "./NothingSaved";
import SavedList from "./SavedList";
import SearchRow from "./SearchRow";

const HEART = (
  <View className="size-11 items-center justify-center rounded-field bg-dangerTint">
    <Icon name="heart" color={COLORS.dangerBright} />
  </View>
);

export default function FavoriteList() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const favorites = useFavoritesStore((state) => state.favorites);
  const coordFormat = useSettingsStore((state) => state.coordFormat);
  const query = useSavedViewStore((state) => state.query);
  const [toDelete, setToDelete] = useState(null);

  const renderItem = ({ item }) => (
    <View className="flex-row items-center rounded-panel border border-divider bg-white pr-1">
      <ListRow
        title={item.name}
        detail={item.address ?? coordinateText(item, coordFormat)}
        leading={HEART}
        className="flex-1 py-2.5 pl-2.5 pr-0"
        onPress={() => navigation.navigate("Map", { place: { ...item } })}
      />
      <RoundButton
        icon="trash-outline"
        color={COLORS.subtle}
        label={t("saved.deleteNamed", item)}
        onPress={() => setToDelete(item)}
      />
    </View>
  );

  return (
    <>
      {favorites.length === 0 ? (
        <NothingSaved
          icon="heart-outline"
          message={t("saved.emptyFavorites")}
          actionTitle={t("saved.openMap")}
          onAction={() => navigation.navigate("Map")}
        />
      ) : (
        <>
          <SearchRow />
          <SavedList data={searchItems(favorites, query).slice().reverse()} renderItem={renderItem} />
        </>
      )}
      {toDelete && (
        <DeleteModal
          items={[toDelete]}
          onDelete={() => removeFavorites([toDelete.id])}
          onDismiss={() => setToDelete(null)}
        />
      )}
    </>
  );
}
