import { haptics } from "../../services/device/haptics";
import { addFavorites, findFavorite, removeFavorites, useFavoritesStore } from "../../state/saved/favoritesStore";
import { deleteWithUndo } from "../../state/saved/deletion";
import { useTranslation } from "../../state/app/languageStore";
import { postNotice } from "../../state/app/noticeStore";
import { useSingleAction } from "../../state/app/useSingleAction";
import { COLORS } from "../../theme/tokens";
import SheetAction from "../map/SheetAction";

/** Its heart fills only once the favorite is stored. */
export default function FavoriteAction({ place }) {
  const { t } = useTranslation();
  const favorite = useFavoritesStore((state) => findFavorite(state.favorites, place));

  const [toggle] = useSingleAction(async () => {
    if (favorite) return deleteWithUndo([favorite], () => removeFavorites([favorite.id]));
    try {
      await addFavorites([place]);
    } catch {
      haptics.error();
      postNotice(t("common.writeFailed"));
    }
  });

  return (
    <SheetAction
      role="checkbox"
      aria-checked={Boolean(favorite)}
      icon={favorite ? "heart" : "heart-outline"}
      iconColor={favorite ? COLORS.dangerBright : COLORS.action}
      title={t("places.favorite")}
      onPress={toggle}
    />
  );
}
