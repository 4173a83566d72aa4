import { useTranslation } from "../../state/app/languageStore";
import { postNotice } from "../../state/app/noticeStore";
import { useSettingsStore } from "../../state/app/settingsStore";
import { addFavorites, editFavorites, findFavorite, useFavoritesStore } from "../../state/saved/favoritesStore";
import { storedGroup, useGroup } from "../../state/saved/groupsStore";
import { COLORS } from "../../theme/tokens";
import { coordinateText } from "../../utils/geo/position/coordinateText";
import { fitName } from "../../utils/measurements/names";
import AppText from "../common/AppText";
import TextField from "../common/TextField";
import FormModal from "./FormModal";
import GroupField from "./groups/GroupField";
import { useNamedForm } from "./useNamedForm";

/** Names the favorite at `place` ({ lat, lng, groupId? }), or makes one there. */
export default function FavoriteModal({ place, onDismiss }) {
  const { t } = useTranslation();
  const coordFormat = useSettingsStore((state) => state.coordFormat);
  const own = useFavoritesStore(
    ({ favorites }) => favorites.find(({ id }) => id === place.id) ?? findFavorite(favorites, place),
  );
  const group = useGroup((own ?? place).groupId);

  const form = useNamedForm({
    initial: { name: fitName(own?.name ?? ""), group },
    async store(values) {
      const details = { name: fitName(values.name), groupId: (await storedGroup(values.group))?.id };
      await (own ? editFavorites([own.id], details) : addFavorites([{ ...place, ...details }]));
      return details;
    },
    onSaved({ name }) {
      postNotice(t("saved.form.saved", { name }));
      onDismiss();
    },
  });

  return (
    <FormModal form={form} title={t("saved.point.title")} icon="heart" color={COLORS.danger} onDismiss={onDismiss}>
      <TextField {...form.field("name")} autoFocus placeholder={t("saved.point.example")} />
      <AppText variant="caption">{place.address ?? coordinateText(place, coordFormat)}</AppText>
      <GroupField {...form.choice("group")} />
    </FormModal>
  );
}
