import { useEffect, useState } from "react";
import { followDevice, holdLandscape, holdPortrait } from "../../../services/orientation";

/** The player turns with the device, holds landscape in full screen, and leaves the app in portrait. */
export function useFullScreen() {
  const [isFullScreen, setIsFullScreen] = useState(false);

  useEffect(() => {
    if (isFullScreen) holdLandscape();
    else followDevice();
  }, [isFullScreen]);

  useEffect(
    () => () => {
      holdPortrait();
    },
    [],
  );

  return [isFullScreen, () => setIsFullScreen(!isFullScreen)];
}
