import { View } from "react-native";
import MapSurface from "../map/MapSurface";

/** A map that fills its parent and ignores touches. It starts afresh whenever `viewpoint` changes. */
export default function StillMap({ viewpoint, ...map }) {
  return (
    <View aria-hidden pointerEvents="none" className="absolute inset-0">
      <MapSurface key={JSON.stringify(viewpoint)} initialViewpoint={viewpoint} isFlat isPanEnabled={false} {...map} />
    </View>
  );
}
