import Button from "../components/common/Button";
import Page from "../components/common/Page";
import RoundButton from "../components/common/RoundButton";
import SegmentedControl from "../components/common/SegmentedControl";
import ImportButton from "../components/files/import/ImportButton";
import FavoriteList from "../components/saved/FavoriteList";
import MeasurementList from "../components/saved/MeasurementList";
import UnreadableNotice from "../components/saved/UnreadableNotice";
import { useSelection } from "../components/saved/useSelection";
import { useFavoritesStore } from "../state/saved/favoritesStore";
import { useTranslation } from "../state/app/languageStore";
import { useMeasurementsStore } from "../state/saved/measurementsStore";
import { setSavedView, useSavedViewStore } from "../state/saved/savedViewStore";
import { COLORS } from "../theme/tokens";

const LISTS = ["measurements", "favorites"];

export default function SavedScreen() {
  const { t } = useTranslation();
  const hasMeasurements = useMeasurementsStore((state) => state.measurements.length > 0);
  const hasFavorites = useFavoritesStore((state) => state.favorites.length > 0);
  const chosenList = useSavedViewStore((state) => state.list);
  const selection = useSelection();
  // Until the user chooses, the list with something in it shows.
  const list = chosenList ?? (hasFavorites && !hasMeasurements ? "favorites" : "measurements");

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
      <ImportButton />
    </>
  );

  return (
    <Page isTab title={t("common.tabs.Saved")} actions={actions}>
      {!selection.isActive && (
        <SegmentedControl
          label={t("common.tabs.Saved")}
          className="mx-4 mb-2"
          options={LISTS.map((value) => ({ value, title: t(`saved.${value}`) }))}
          value={list}
          onChange={(chosen) => setSavedView({ list: chosen, query: "" })}
        />
      )}
      <UnreadableNotice />
      {list === "measurements" ? <MeasurementList selection={selection} /> : <FavoriteList />}
    </Page>
  );
}
