import { useMemo, useState } from "react";
import { View } from "react-native";
import { WEBCAM_CATEGORIES } from "../../../utils/webcams/categories";
import Globe from "../Globe";

const ignore = () => {};

/** Covers the picture while it flies to `camera`. It waits unseen between flights, so that each starts where the last ended. */
export default function TourGlobe({ camera: { lat, lng, category }, isFlying, frame }) {
  const [hasTrouble, setHasTrouble] = useState(false);
  const focus = useMemo(() => ({ lat, lng }), [lat, lng]);
  const markers = useMemo(
    () => ({
      lat: [Math.round(lat * 1e4)],
      lng: [Math.round(lng * 1e4)],
      flags: [WEBCAM_CATEGORIES.indexOf(category)],
    }),
    [lat, lng, category],
  );
  return (
    <View
      testID="tour-globe"
      aria-hidden
      pointerEvents="none"
      className="absolute"
      style={{ ...frame, opacity: isFlying && !hasTrouble ? 1 : 0 }}
    >
      <Globe
        markers={markers}
        focus={focus}
        selected={focus}
        onPick={ignore}
        onTrouble={(trouble) => setHasTrouble(Boolean(trouble))}
        onUnavailable={() => setHasTrouble(true)}
      />
    </View>
  );
}
