import { useMemo, useState } from "react";
import { useLocationStore } from "../../state/gps/locationStore";
import { useSettingsStore } from "../../state/app/settingsStore";
import { useMapType } from "../../state/map/useMapType";
import { COLORS } from "../../theme/tokens";
import { routePoints } from "../../utils/guidance/routeLine";
import MapSurface from "../map/MapSurface";

const START_ZOOM = 14;

/** The map with `routes` drawn on it, the `chosen` one glowing above the others. */
export default function RouteMap({ routes, chosen, destination, ...surface }) {
  const mapType = useMapType();
  const traffic = useSettingsStore((state) => state.traffic);
  const fix = useLocationStore((state) => state.fix);
  const [initialViewpoint] = useState({ lat: destination.lat, lng: destination.lng, zoom: START_ZOOM });
  const pins = useMemo(
    () => [
      {
        id: "destination",
        lat: destination.lat,
        lng: destination.lng,
        color: COLORS.dangerBright,
        icon: "flag",
        label: destination.name,
      },
    ],
    [destination],
  );
  const shapes = useMemo(
    () =>
      [...routes.filter((route) => route !== chosen), ...(chosen ? [chosen] : [])].map((route) => ({
        id: `${route.id} ${route === chosen}`,
        kind: "distance",
        points: routePoints(route),
        color: route === chosen ? COLORS.actionBright : COLORS.subtle,
        isGlowing: route === chosen,
      })),
    [routes, chosen],
  );
  return (
    <MapSurface
      testID="route-map"
      userFix={fix}
      {...{ initialViewpoint, mapType, traffic, shapes, pins }}
      {...surface}
    />
  );
}
