import { useNavigation } from "@react-navigation/native";
import { useCallback, useMemo, useRef, useState } from "react";
import { useTranslation } from "../../state/app/languageStore";
import { useMeasurementsStore } from "../../state/saved/measurementsStore";
import { chooseOrder, useSavedChoices, useSavedViewStore } from "../../state/saved/savedViewStore";
import { searchItems, sortMeasurements } from "../../utils/measurements/listing";
import ImportButton from "../files/import/ImportButton";
import MeasurementDialogs from "./MeasurementDialogs";
import MeasurementRow from "./MeasurementRow";
import NothingSaved from "./NothingSaved";
import SavedList from "./SavedList";
import SearchRow from "./SearchRow";
import SelectionBar from "./SelectionBar";
import SortButton from "./SortButton";

export default function MeasurementList({ selection }) {
  const { t, language } = useTranslation();
  const navigation = useNavigation();
  const measurements = useMeasurementsStore((state) => state.measurements);
  const list = useRef(null);
  const query = useSavedViewStore((state) => state.query);
  const revealedAt = useSavedViewStore((state) => state.revealedAt);
  const order = useSavedChoices((state) => (revealedAt ? "newest" : state.order));
  const [unfoldedId, setUnfoldedId] = useState(null);
  const [dialog, setDialog] = useState(null);
  const sorted = useMemo(() => sortMeasurements(measurements, order, language), [measurements, order, language]);
  const shown = useMemo(() => searchItems(sorted, query), [sorted, query]);
  const { ids, toggle } = selection;
  const selected = ids && sorted.filter(({ id }) => ids.has(id));

  const handleAction = useCallback(
    (action, measurement) => {
      const { id } = measurement;
      // A row near the bottom would unfold out of sight.
      if (action === "unfold")
        requestAnimationFrame(() => list.current?.scrollToItem({ item: measurement, viewPosition: 0.3 }));
      if (action === "show") navigation.navigate("Map", { measurementId: id });
      else if (action === "reopen") navigation.navigate("Measure", { measurementId: id });
      else if (action === "unfold" || action === "fold") setUnfoldedId(action === "unfold" ? id : null);
      else if (action === "select") toggle(id);
      else setDialog({ action, measurements: [measurement] });
    },
    [navigation, toggle],
  );

  const renderItem = ({ item }) => (
    <MeasurementRow
      measurement={item}
      isUnfolded={item.id === unfoldedId}
      isSelected={ids?.has(item.id)}
      onAction={handleAction}
    />
  );

  return (
    <>
      {measurements.length === 0 ? (
        <NothingSaved
          icon="shapes-outline"
          message={t("saved.emptyMeasurements")}
          actionTitle={t("saved.startMeasuring")}
          onAction={() => navigation.navigate("Measure")}
        >
          <ImportButton hasTitle />
        </NothingSaved>
      ) : (
        <>
          <SearchRow>
            <SortButton order={order} onChange={chooseOrder} />
          </SearchRow>
          <SavedList key={revealedAt ?? order} ref={list} data={shown} renderItem={renderItem} />
        </>
      )}
      {selected && (
        <SelectionBar
          selected={selected}
          onSelectAll={() => selection.add(shown)}
          onAction={(action) => setDialog({ action, measurements: selected })}
        />
      )}
      {dialog && <MeasurementDialogs {...dialog} onDeleted={selection.end} onDismiss={() => setDialog(null)} />}
    </>
  );
}
