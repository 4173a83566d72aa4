import { useState } from "react";
import { useSettledText } from "../app/useSettled";
import { useWebcamsAt } from "./webcamQueries";

const NO_CAMERAS = [];

/**
 * What there is to see where the globe has come to rest, which it tells `onRest`: the working `cameras` that stand for
 * the view, or undefined until they are known.
 */
export function useGlobeSights(query, isShown) {
  const [spots, setSpots] = useState(null);
  // Between two drags, nothing is fetched.
  const settled = useSettledText(spots);
  const cameras = useWebcamsAt({ ...query, spots: settled }, isShown && Boolean(settled)).data;
  return { cameras: settled === "" ? NO_CAMERAS : cameras, onRest: (rest) => setSpots(rest.spots) };
}
