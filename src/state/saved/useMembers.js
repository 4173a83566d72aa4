import { useMemo } from "react";
import { useFavoritesStore } from "./favoritesStore";
import { useMeasurementsStore } from "./measurementsStore";

/** The `measurements` and `favorites` of a group. */
export function useMembers({ id }) {
  const measurements = useMeasurementsStore((state) => state.measurements);
  const favorites = useFavoritesStore((state) => state.favorites);
  return useMemo(() => {
    const isMember = ({ groupId }) => groupId === id;
    return { measurements: measurements.filter(isMember), favorites: favorites.filter(isMember) };
  }, [measurements, favorites, id]);
}
