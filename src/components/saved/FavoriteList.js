import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "../../state/app/languageStore";
import { useFavoritesStore } from "../../state/saved/favoritesStore";
import { useSavedViewStore } from "../../state/saved/savedViewStore";
import { COLORS } from "../../theme/tokens";
import { searchItems, sortMeasurements } from "../../utils/measurements/listing";
import RoundButton from "../common/RoundButton";
import ShareModal from "../files/share/ShareModal";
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
  const [isSharing, setIsSharing] = useState(false);
  const listed = sortMeasurements(searchItems(favorites, query), "newest");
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
          <SearchRow>
            <RoundButton
              icon="share-outline"
              color={COLORS.action}
              label={t("saved.share")}
              isDisabled={listed.length === 0}
              onPress={() => setIsSharing(true)}
            />
          </SearchRow>
          <SavedList data={listed} renderItem={renderItem} />
        </>
      )}
      <ShareModal
        isVisible={isSharing}
        favorites={listed}
        title={t("saved.favorites")}
        onDismiss={() => setIsSharing(false)}
      />
      {dialog && <FavoriteDialogs {...dialog} onDismiss={() => setDialog(null)} />}
    </>
  );
}
