import { useKeepAwake } from "expo-keep-awake";
import { useEffect, useMemo, useRef, useState } from "react";
import { View } from "react-native";
import HintStrip from "../components/common/messages/HintStrip";
import LocationNeeded from "../components/common/messages/LocationNeeded";
import EndTripModal from "../components/directions/EndTripModal";
import ManeuverBanner from "../components/directions/ManeuverBanner";
import OverMap from "../components/directions/OverMap";
import RouteMap from "../components/directions/RouteMap";
import TripBar from "../components/directions/TripBar";
import { useLocationStore } from "../state/gps/locationStore";
import { useLocationLimit } from "../state/gps/useLocationLimit";
import { shortfallText } from "../state/directions/arrivalText";
import { useTripStore, useTripTracking } from "../state/directions/tripStore";
import { useVoiceGuidance } from "../state/directions/useVoiceGuidance";
import { progressOf } from "../utils/guidance/progress";
import { isUnderWay } from "../utils/guidance/session";

const ZOOMS = { drive: 16.5, walk: 18 };

export default function NavigationScreen({ route: { params }, navigation }) {
  const map = useRef(null);
  const [bottom, setBottom] = useState(0);
  const isRefused = useLocationStore((state) => state.permission !== "granted");
  const limit = useLocationLimit();
  const session = useTripStore((state) => state.session);
  const { route, position } = session;
  const routes = useMemo(() => [route], [route]);
  const progress = progressOf(session);
  const shortfall = shortfallText(route, params.destination);
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  useTripTracking();
  useVoiceGuidance();

  useEffect(() => {
    const { lat, lng } = position ?? route.steps[0];
    map.current.flyTo({ lat, lng, zoom: ZOOMS[route.mode] });
  }, [position, route]);

  return (
    <View className="flex-1 bg-page">
      <RouteMap ref={map} routes={routes} chosen={route} destination={params.destination} creditInset={bottom} />
      <OverMap edge="top">
        {isRefused ? (
          <LocationNeeded isCompact />
        ) : (
          <ManeuverBanner session={session} progress={progress} endsShort={shortfall !== null} />
        )}
        {!isRefused && limit && <HintStrip {...limit} />}
      </OverMap>
      <OverMap edge="bottom" onCover={setBottom}>
        <TripBar
          progress={progress}
          shortfall={shortfall}
          hasArrived={session.state === "arrived"}
          onEnd={() => navigation.popTo("Tabs")}
        />
      </OverMap>
      <EndTripModal isUnderWay={isUnderWay(session)} />
    </View>
  );
}
