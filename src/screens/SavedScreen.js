import { useBackButton } from "../components/common/useBackButton";
import Button from "../components/common/Button";
import Page from "../components/common/Page";
import RoundButton from "../components/common/RoundButton";
import SegmentedControl from "../components/common/SegmentedControl";
import ImportButton from "../components/files/import/ImportButton";
import FavoriteList from "../components/saved/FavoriteList";
import MeasurementList from "../components/saved/MeasurementList";
import UnreadableNotice from "../components/saved/UnreadableNotice";
import { useSelection } from "../components/saved/useSelection";
import { useTranslation } from "../state/app/languageStore";
import { useFavoritesStore } from "../state/saved/favoritesStore";
import { useGroup } from "../state/saved/groupsStore";
import { useMeasurementsStore } from "../state/saved/measurementsStore";
import { setSavedView, useSavedViewStore } from "../state/saved/savedViewStore";
import { COLORS } from "../theme/tokens";

const LISTS = ["measurements", "favorites"];

const showList = (list) => setSavedView({ list, groupId: null, query: "" });
const closeGroup = () => showList("measurements");

export default function SavedScreen() {
  const { t } = useTranslation();
  const hasMeasurements = useMeasurementsStore((state) => state.measurements.length > 0);
  const hasFavorites = useFavoritesStore((state) => state.favorites.length > 0);
  const chosenList = useSavedViewStore((state) => state.list);
  const group = useGroup(useSavedViewStore((state) => state.groupId));
  const selection = useSelection();
  const onBack = group && !selection.isActive ? closeGroup : undefined;
  useBackButton(onBack);
  // Until the user chooses, the list with something in it shows.
  const list = chosenList ?? (hasFavorites && !hasMeasurements && !group ? "favorites" : "measurements");

  const actions = selection.isActive ? (
    <Button title={t("common.cancel")} tone="quiet" onPress={selection.end} />
  ) : (
    <>
      {list === "measurements" && hasMeasurements && (
        <RoundButton
          icon="checkmark-circle-outline"
          color={COLORS.action}
          label={t("saved.select")}
          onPress={() => selection.add([])}
        />
      )}
      {!group && <ImportButton />}
    </>
  );

  return (
    <Page isTab title={group?.name ?? t("common.tabs.Saved")} actions={actions} onBack={onBack}>
      {!selection.isActive && !group && (
        <SegmentedControl
          label={t("common.tabs.Saved")}
          className="mx-4 mb-2"
          options={LISTS.map((value) => ({ value, title: t(`saved.${value}`) }))}
          value={list}
          onChange={showList}
        />
      )}
      <UnreadableNotice />
      {list === "measurements" ? <MeasurementList group={group} selection={selection} /> : <FavoriteList />}
    </Page>
  );
}
