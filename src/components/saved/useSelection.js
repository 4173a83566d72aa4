import { useCallback, useState } from "react";
import { useBackButton } from "../common/useBackButton";

/** `ids` is null outside a selection, and a Set within one. Android's back button ends it. */
export function useSelection() {
  const [ids, setIds] = useState(null);
  const isActive = ids !== null;
  const end = useCallback(() => setIds(null), []);
  const add = (items) => setIds(new Set([...(ids ?? []), ...items.map(({ id }) => id)]));

  const toggle = useCallback((items) => {
    setIds((current) => {
      const next = new Set(current);
      const areAllIn = items.every(({ id }) => next.has(id));
      items.forEach(({ id }) => (areAllIn ? next.delete(id) : next.add(id)));
      return next;
    });
  }, []);

  useBackButton(isActive && end);

  return { ids, isActive, add, toggle, end };
}
