import { keepPreviousData, useQuery } from "@tanstack/react-query";
import { useState } from "react";
import { listVillages } from "../../services/backend/webcams";
import { useSettledText } from "../app/useSettledText";
import { useWebcamsAt } from "./webcamQueries";

const NO_CAMERAS = [];

/**
 * What there is to see where the globe has come to rest, which it tells `onRest`: the working `cameras` that stand for
 * the view, and close up its `villages`. Each is undefined until it is known.
 */
export function useGlobeSights(query, isShown) {
  const [spots, setSpots] = useState(null);
  const [box, setBox] = useState(null);
  // Between two drags, nothing is fetched.
  const settled = useSettledText(spots);
  const cameras = useWebcamsAt({ ...query, spots: settled }, isShown && Boolean(settled)).data;
  const { data: villages } = useQuery({
    enabled: isShown && Boolean(box),
    queryKey: ["webcams", "villages", box],
    queryFn: ({ signal }) => listVillages(box, signal),
    placeholderData: keepPreviousData,
    staleTime: Infinity,
    gcTime: 0,
  });

  function onRest(rest) {
    setSpots(rest.spots);
    setBox(rest.box);
  }
  return { cameras: settled === "" ? NO_CAMERAS : cameras, villages, onRest };
}
