import { useRef } from "react";
import { View } from "react-native";
import MeasureCanvas from "../components/measure/canvas/MeasureCanvas";
import MeasureControls from "../components/measure/MeasureControls";
import SimplifyModal from "../components/measure/tools/SimplifyModal";
import { useNeighbors } from "../components/measure/canvas/useNeighbors";
import { useReopening } from "../components/measure/useReopening";

export default function MeasureScreen() {
  const mapRef = useRef(null);
  const saved = useNeighbors();
  const { crowded, choose, dismiss } = useReopening(mapRef);
  return (
    <View className="flex-1 bg-page">
      <MeasureCanvas mapRef={mapRef} saved={saved} />
      <MeasureControls mapRef={mapRef} saved={saved} />
      {crowded && <SimplifyModal measurement={crowded} onChoose={choose} onDismiss={dismiss} />}
    </View>
  );
}
