import { haptics } from "../../services/haptics";
import { addFavorite, findFavorite, removeFavorite, useFavoritesStore } from "../../state/favoritesStore";
import { useTranslation } from "../../state/languageStore";
import { postNotice } from "../../state/noticeStore";
import { useSingleAction } from "../../state/useSingleAction";
import { COLORS } from "../../theme/tokens";
import SheetAction from "../map/SheetAction";

/** Its heart fills only once the favorite is stored. */
export default function FavoriteAction({ place }) {
  const { t } = useTranslation();
  const favorite = useFavoritesStore((state) => findFavorite(state.favorites, place));

  const [toggle] = useSingleAction(async () => {
    try {
      await (favorite ? removeFavorite(favorite.id) : addFavorite(place));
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
