import { useQuery } from "@tanstack/react-query";
import { useEffect } from "react";
import { findWebcamPlace } from "../../services/backend/webcams";
import { focusOnPlace } from "./webcamBrowserStore";

/** The place that the query's `text` names, if any. The globe flies there when it is next seen. */
export function useSearchedPlace(query) {
  const { data: place } = useQuery({
    enabled: Boolean(query.text),
    queryKey: ["webcams", "place", query],
    queryFn: ({ signal }) => findWebcamPlace(query, signal),
  });
  useEffect(() => {
    if (place) focusOnPlace(place);
  }, [place]);
  return place;
}
