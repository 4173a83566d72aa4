import { useIsFocused } from "@react-navigation/native";
import { useEffect, useRef, useState } from "react";
import { View } from "react-native";
import EndPickerModal from "../components/directions/EndPickerModal";
import OverMap from "../components/directions/OverMap";
import RouteMap from "../components/directions/RouteMap";
import RouteResults from "../components/directions/RouteResults";
import TripEnds from "../components/directions/TripEnds";
import { useTranslation } from "../state/app/languageStore";
import { startTrip } from "../state/directions/tripStore";
import { useRoutePlan } from "../state/directions/useRoutePlan";
import { routePoints } from "../utils/guidance/routeLine";

const GAP = 36;

export default function DirectionsScreen({ route, navigation }) {
  const { t } = useTranslation();
  const map = useRef(null);
  const [ends, setEnds] = useState({ origin: null, destination: route.params.destination });
  const [editedEnd, setEditedEnd] = useState(null);
  const [mode, setMode] = useState("drive");
  const [top, setTop] = useState(0);
  const [bottom, setBottom] = useState(0);
  const { destination } = ends;
  const plan = useRoutePlan({ chosenOrigin: ends.origin, destination, mode, isActive: useIsFocused() });

  useEffect(() => {
    const padding = { top: top + GAP, bottom: bottom + GAP, left: GAP, right: GAP };
    if (plan.routes.length > 0) map.current.fitPoints([...plan.routes.flatMap(routePoints), destination], padding);
  }, [plan.routes, destination, top, bottom]);

  function handleStart() {
    startTrip(destination, plan.chosen);
    navigation.navigate("Navigation", { destination });
  }

  return (
    <View className="flex-1 bg-page">
      <RouteMap ref={map} routes={plan.routes} chosen={plan.chosen} destination={destination} creditInset={bottom} />
      <OverMap edge="top" onCover={setTop}>
        <TripEnds
          originName={ends.origin?.name ?? t("directions.myLocation")}
          destinationName={destination.name}
          mode={mode}
          onMode={setMode}
          onEdit={setEditedEnd}
        />
      </OverMap>
      <OverMap edge="bottom" onCover={setBottom}>
        <RouteResults plan={plan} destination={destination} onStart={handleStart} />
      </OverMap>
      <EndPickerModal
        end={editedEnd}
        near={destination}
        onPick={(place) => setEnds({ ...ends, [editedEnd]: place })}
        onDismiss={() => setEditedEnd(null)}
      />
    </View>
  );
}
