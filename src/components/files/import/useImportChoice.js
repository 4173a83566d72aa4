import { useDeferredValue, useMemo, useState } from "react";
import { foldText } from "../../../utils/text/foldText";

/** Which of a file's `measurements` to save: those that the search `listed`, less the ones that were unticked. */
export function useImportChoice(measurements) {
  const [search, setSearch] = useState("");
  const [unticked, setUnticked] = useState(() => new Set());
  const wanted = foldText(useDeferredValue(search).trim());
  const isSearching = wanted !== "";

  const texts = useMemo(
    () => isSearching && measurements.map(({ name, notes }) => foldText(`${name}\n${notes}`)),
    [measurements, isSearching],
  );
  const listed = useMemo(
    () => (texts ? measurements.filter((_, index) => texts[index].includes(wanted)) : measurements),
    [measurements, texts, wanted],
  );
  const chosen = useMemo(() => listed.filter(({ id }) => !unticked.has(id)), [listed, unticked]);
  const isAllChosen = chosen.length === listed.length;

  function toggle(id) {
    const next = new Set(unticked);
    if (!next.delete(id)) next.add(id);
    setUnticked(next);
  }

  const toggleAll = () => setUnticked(new Set(isAllChosen ? listed.map(({ id }) => id) : []));

  return { search, setSearch, listed, chosen, isAllChosen, isChosen: (id) => !unticked.has(id), toggle, toggleAll };
}
