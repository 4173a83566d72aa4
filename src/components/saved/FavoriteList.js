import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "../../state/app/languageStore";
import { useFavoritesStore } from "../../state/saved/favoritesStore";
import { useSavedViewStore } from "../../state/saved/savedViewStore";
import { searchItems, sortMeasurements } from "../../utils/measurements/listing";
import FavoriteDialogs from "./FavoriteDialogs";
import FavoriteRow from "./FavoriteRow";
import NothingSaved from "./NothingSaved";
import SavedList from "./SavedList";
import SearchRow from "./SearchRow";

export default function FavoriteList() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const favorites = useFavoritesStore((state) => state.favorites);
  const query = useSavedViewStore((state) => state.query);
  const [dialog, setDialog] = useState(null);
  const renderItem = ({ item }) => <FavoriteRow favorite={item} showsGroup onAction={setDialog} />;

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
          <SavedList data={sortMeasurements(searchItems(favorites, query), "newest")} renderItem={renderItem} />
        </>
      )}
      {dialog && <FavoriteDialogs {...dialog} onDismiss={() => setDialog(null)} />}
    </>
  );
}
