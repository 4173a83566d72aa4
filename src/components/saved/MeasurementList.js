import { useNavigation } from "@react-navigation/native";
import { useCallback, useMemo, useRef, useState } from "react";
import { useTranslation } from "../../state/app/languageStore";
import { chooseOrder, setSavedView } from "../../state/saved/savedViewStore";
import ImportButton from "../files/import/ImportButton";
import FavoriteDialogs from "./FavoriteDialogs";
import FavoriteRow from "./FavoriteRow";
import GroupCard from "./groups/GroupCard";
import GroupRow from "./groups/GroupRow";
import MeasurementDialogs from "./MeasurementDialogs";
import MeasurementRow from "./MeasurementRow";
import NothingSaved from "./NothingSaved";
import SavedList from "./SavedList";
import SearchRow from "./SearchRow";
import SelectionBar from "./SelectionBar";
import SortButton from "./SortButton";
import { useSavedRows } from "./useSavedRows";

/** The groups and the measurements in none, or all that the open `group` holds. */
export default function MeasurementList({ group, selection }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const rows = useSavedRows(group);
  const list = useRef(null);
  const [unfoldedId, setUnfoldedId] = useState(null);
  const [dialog, setDialog] = useState(null);
  const dismiss = () => setDialog(null);
  const { ids, toggle } = selection;
  const selected = useMemo(() => ids && rows.sorted.filter(({ id }) => ids.has(id)), [ids, rows.sorted]);
  const data = useMemo(() => [...rows.groups, ...rows.measurements, ...rows.favorites], [rows]);
  const shapesIn = (own) => rows.membersOf(own).measurements;

  const handleAction = useCallback(
    (action, measurement) => {
      const { id } = measurement;
      // A row near the bottom would unfold out of sight.
      if (action === "unfold")
        requestAnimationFrame(() => list.current?.scrollToItem({ item: measurement, viewPosition: 0.3 }));
      if (action === "show") navigation.navigate("Map", { measurementId: id });
      else if (action === "reopen") navigation.navigate("Measure", { measurementId: id });
      else if (action === "split") navigation.navigate("Measure", { measurementId: id, isSplitting: true });
      else if (action === "unfold" || action === "fold") setUnfoldedId(action === "unfold" ? id : null);
      else if (action === "select") toggle([measurement]);
      else setDialog({ action, measurements: [measurement] });
    },
    [navigation, toggle],
  );

  function renderItem({ item, index }) {
    if (index < rows.groups.length) {
      return (
        <GroupRow
          group={item}
          {...rows.membersOf(item)}
          isSelected={ids ? shapesIn(item).length > 0 && shapesIn(item).every(({ id }) => ids.has(id)) : undefined}
          onOpen={() => setSavedView({ groupId: item.id, query: "" })}
          onSelect={() => toggle(shapesIn(item))}
        />
      );
    }
    if (!item.points) return <FavoriteRow favorite={item} onAction={setDialog} />;
    return (
      <MeasurementRow
        measurement={item}
        showsGroup={!group}
        isUnfolded={item.id === unfoldedId}
        isSelected={ids?.has(item.id)}
        onAction={handleAction}
      />
    );
  }

  const isEmpty = !group && data.length === 0 && (!rows.isSearching || rows.sorted.length === 0);

  return (
    <>
      {isEmpty ? (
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
            <SortButton order={rows.order} onChange={chooseOrder} />
          </SearchRow>
          <SavedList
            key={[rows.order, rows.revealedAt, group?.id].join()}
            ref={list}
            data={data}
            renderItem={renderItem}
            ListHeaderComponent={
              group && !rows.isSearching ? <GroupCard group={group} {...rows.membersOf(group)} /> : null
            }
            {...(!rows.isSearching && { ListEmptyComponent: null })}
          />
        </>
      )}
      {selected && (
        <SelectionBar
          selected={selected}
          onSelectAll={() => selection.add([...rows.groups.flatMap(shapesIn), ...rows.measurements])}
          onAction={(action) => setDialog({ action, measurements: selected })}
        />
      )}
      {dialog?.measurements && <MeasurementDialogs {...dialog} onGone={selection.end} onDismiss={dismiss} />}
      {dialog?.favorite && <FavoriteDialogs {...dialog} onDismiss={dismiss} />}
    </>
  );
}
