// Browsers give only the magnetic heading, and neither expo-location nor expo-sensors reads it.
import { wrapHeading } from "../../utils/math";

export function watchMagneticHeading(onHeading) {
  function handleOrientation({ alpha }) {
    if (alpha !== null) onHeading({ magnetic: wrapHeading(-alpha), trueNorth: null });
  }
  window.addEventListener("deviceorientationabsolute", handleOrientation);
  return () => window.removeEventListener("deviceorientationabsolute", handleOrientation);
}

export const watchTrueHeading = watchMagneticHeading;
