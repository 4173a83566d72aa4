import { useQuery } from "@tanstack/react-query";
import { reverseGeocode } from "../../services/backend/places";

/** A query whose data is the address at `point`, or null where there is none. Without a point it waits. */
export const useAddress = (point, options) =>
  useQuery({
    queryKey: ["address", point?.lat, point?.lng],
    queryFn: ({ signal }) => reverseGeocode(point.lat, point.lng, signal),
    enabled: Boolean(point),
    ...options,
  });
