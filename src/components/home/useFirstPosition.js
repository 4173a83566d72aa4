import { useEffect } from "react";
import { claimFirstViewpoint } from "../../state/map/viewpointStore";

/** On a first launch, takes the map to the first `fix`, unless it has been moved by then. */
export function useFirstPosition(map, fix, zoom) {
  useEffect(() => {
    if (fix && claimFirstViewpoint()) map.current.jumpTo({ lat: fix.lat, lng: fix.lng, zoom });
  }, [map, fix, zoom]);
}
