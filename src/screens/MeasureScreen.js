import { useRef } from "react";
import { View } from "react-native";
import { onFirstUse } from "../components/common/onFirstUse";
import MeasureCanvas from "../components/measure/canvas/MeasureCanvas";
import { useFoundPlace } from "../components/measure/find/useFoundPlace";
import MeasureControls from "../components/measure/MeasureControls";
import { useSavedPegs } from "../components/measure/peg/useSavedPegs";
import { useNeighbors } from "../components/measure/canvas/useNeighbors";
import { useReopening } from "../components/measure/useReopening";
import { useReportedLayout } from "../components/measure/useReportedLayout";

const ReopeningModal = onFirstUse(() => require("../components/measure/ReopeningModal").default);

const asSize = (size) => ({ size });

export default function MeasureScreen() {
  const mapRef = useRef(null);
  const saved = useNeighbors();
  const pins = useFoundPlace(mapRef);
  const question = useReopening(mapRef);
  const layoutProps = useReportedLayout(asSize);
  useSavedPegs();
  return (
    <View className="flex-1 bg-page" {...layoutProps}>
      <MeasureCanvas mapRef={mapRef} saved={saved} pins={pins} />
      <MeasureControls mapRef={mapRef} />
      {question && <ReopeningModal {...question} />}
    </View>
  );
}
