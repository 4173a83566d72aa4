import { useQuery } from "@tanstack/react-query";
import { hasMapData } from "../../services/backend/places";

/** A query whose data says whether the backend has streets and places at `point`. Without a point it waits. */
export const useCoverage = (point) =>
  useQuery({
    queryKey: ["coverage", point?.lat, point?.lng],
    queryFn: ({ signal }) => hasMapData(point.lat, point.lng, signal),
    enabled: Boolean(point),
  });
