import { useQuery } from "@tanstack/react-query";
import { searchNearby } from "../../services/backend/places";
import { liftNamedTown } from "../../utils/text/liftNamedTown";

/** A query for the places round `origin` that match `wanted`, which is { category } or { text }. */
export const useNearby = ({ lat, lng }, wanted) =>
  useQuery({
    queryKey: ["nearby", lat, lng, wanted],
    queryFn: ({ signal }) =>
      searchNearby(lat, lng, wanted, signal).then((places) => liftNamedTown(places, wanted.text)),
    // While the user types on, the last matches stay in view.
    placeholderData: (places, previous) => (wanted.text && previous?.queryKey[3].text ? places : undefined),
  });
