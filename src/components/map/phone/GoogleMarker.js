import { useEffect, useState } from "react";
import { Marker } from "react-native-maps";
import { toLatLng } from "./googleViewpoint";

const SETTLE_MS = 600;

/** Google redraws a marker's view on every frame while it tracks changes, so tracking ends once the view is drawn. */
export default function GoogleMarker({ point, anchorY, label, onPress, children }) {
  const [isSettled, setIsSettled] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setIsSettled(true), SETTLE_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Marker
      coordinate={toLatLng(point)}
      anchor={{ x: 0.5, y: anchorY }}
      zIndex={onPress ? 2 : 1}
      tracksViewChanges={!isSettled}
      tappable={Boolean(onPress)}
      stopPropagation
      accessibilityLabel={label}
      onPress={onPress}
    >
      {children}
    </Marker>
  );
}
