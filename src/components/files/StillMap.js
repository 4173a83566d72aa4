import { View } from "react-native";
import MapSurface from "../map/MapSurface";

/** A map that fills its parent and ignores touches. It starts afresh whenever `camera` changes. */
export default function StillMap({ camera, ...map }) {
  return (
    <View aria-hidden pointerEvents="none" className="absolute inset-0">
      <MapSurface key={JSON.stringify(camera)} initialCamera={camera} isFlat isPanEnabled={false} {...map} />
    </View>
  );
}
