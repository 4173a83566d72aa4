import { useEffect, useState } from "react";
import { watchFullScreenEnd } from "../../../services/device/fullScreen";
import { followDevice, holdLandscape, holdPortrait } from "../../../services/device/orientation";

/** The player turns with the device, holds landscape in full screen, and leaves the app in portrait. */
export function useFullScreen() {
  const [isFullScreen, setIsFullScreen] = useState(false);

  useEffect(() => {
    if (!isFullScreen) return void followDevice();
    holdLandscape();
    return watchFullScreenEnd(() => setIsFullScreen(false));
  }, [isFullScreen]);

  useEffect(
    () => () => {
      holdPortrait();
    },
    [],
  );

  return [isFullScreen, () => setIsFullScreen(!isFullScreen)];
}
