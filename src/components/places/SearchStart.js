import { useFavoritesStore } from "../../state/saved/favoritesStore";
import { useTranslation } from "../../state/app/languageStore";
import AppText from "../common/AppText";
import PlaceList from "./PlaceList";

/** Before anything is typed: what can be searched for, and the favorites, newest first. */
export default function SearchStart({ onPick }) {
  const { t } = useTranslation();
  const favorites = useFavoritesStore((state) => state.favorites);
  if (favorites.length === 0)
    return <AppText className="px-6 py-4 text-center text-subtle">{t("places.help")}</AppText>;
  return (
    <>
      <AppText variant="label" role="heading" className="px-4 pt-2">
        {t("saved.favorites")}
      </AppText>
      <PlaceList places={[...favorites].reverse()} kind="favorite" onPick={onPick} />
    </>
  );
}
