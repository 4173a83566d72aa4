import { useRef } from "react";
import { View } from "react-native";
import MeasureCanvas from "../components/measure/canvas/MeasureCanvas";
import { useFoundPlace } from "../components/measure/find/useFoundPlace";
import MeasureControls from "../components/measure/MeasureControls";
import { useSavedPegs } from "../components/measure/peg/useSavedPegs";
import ReopeningModal from "../components/measure/ReopeningModal";
import { useNeighbors } from "../components/measure/canvas/useNeighbors";
import { useReopening } from "../components/measure/useReopening";

export default function MeasureScreen() {
  const mapRef = useRef(null);
  const saved = useNeighbors();
  const pins = useFoundPlace(mapRef);
  const question = useReopening(mapRef);
  useSavedPegs();
  return (
    <View className="flex-1 bg-page">
      <MeasureCanvas mapRef={mapRef} saved={saved} pins={pins} />
      <MeasureControls mapRef={mapRef} saved={saved} />
      {question && <ReopeningModal {...question} />}
    </View>
  );
}
