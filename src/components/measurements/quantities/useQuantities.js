import { useMemo } from "react";
import { useTranslation } from "../../../state/app/languageStore";
import { useRatesStore } from "../../../state/quantities/ratesStore";
import { useGroupsStore } from "../../../state/saved/groupsStore";
import { findDeclaredGap } from "../../../utils/quantities/declaredGap";
import { listQuantities } from "../../../utils/quantities/quantities";

/** The `quantities` of `shapes`, and their `gap` to what was declared. Pass the same array while they are the same. */
export function useQuantities(shapes) {
  const words = useTranslation();
  const rates = useRatesStore((state) => state.rates);
  const groups = useGroupsStore((state) => state.groups);
  return useMemo(
    () => ({
      quantities: listQuantities(shapes, { rates, groups }, words),
      gap: findDeclaredGap(shapes, { rates, groups }),
    }),
    [shapes, rates, groups, words],
  );
}
