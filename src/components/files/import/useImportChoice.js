import { useDeferredValue, useMemo, useState } from "react";
import { useMeasurementsStore } from "../../../state/saved/measurementsStore";
import { findSavedCopies } from "../../../utils/measurements/copies";
import { searchItems } from "../../../utils/measurements/listing";

/** Which of a file's `measurements` to save. All start ticked but those already saved, and a search only hides rows. */
export function useImportChoice(measurements) {
  const saved = useMeasurementsStore((state) => state.measurements);
  const [search, setSearch] = useState("");
  const [ticks, setTicks] = useState(() => new Map());
  const query = useDeferredValue(search);

  const savedIds = useMemo(() => findSavedCopies(measurements, saved), [measurements, saved]);
  const listed = useMemo(() => searchItems(measurements, query), [measurements, query]);
  const chosen = useMemo(
    () => measurements.filter(({ id }) => ticks.get(id) ?? !savedIds.has(id)),
    [measurements, ticks, savedIds],
  );
  const chosenIds = useMemo(() => new Set(chosen.map(({ id }) => id)), [chosen]);
  const isAllChosen = listed.every(({ id }) => chosenIds.has(id));

  const tick = (ids, isTicked) => setTicks(new Map([...ticks, ...ids.map((id) => [id, isTicked])]));
  const toggle = (id) => tick([id], !chosenIds.has(id));
  const toggleAll = () =>
    tick(
      listed.map(({ id }) => id),
      !isAllChosen,
    );

  return { search, setSearch, listed, chosen, chosenIds, savedIds, isAllChosen, toggle, toggleAll };
}
