import { useState } from "react";
import { Platform } from "react-native";
import { openLocationSettings } from "../../../services/gps/location";
import { useTranslation } from "../../../state/app/languageStore";
import { requestLocation, useLocationStore } from "../../../state/gps/locationStore";
import StatusMessage from "./StatusMessage";

/** Explains why location is needed, and asks for it or, once refused, opens the system's settings. */
export default function LocationNeeded({ isCompact = false }) {
  const { t } = useTranslation();
  const isOff = useLocationStore((state) => state.permission === "off");
  const isDenied = useLocationStore((state) => state.permission === "denied") || isOff;
  const [isUpToBrowser, setIsUpToBrowser] = useState(false);

  // A page cannot open the browser's settings.
  async function handleOpenSettings() {
    if (Platform.OS !== "web") await openLocationSettings(isOff);
    else setIsUpToBrowser((await requestLocation()) !== "granted");
  }

  return (
    <StatusMessage
      icon="navigate-outline"
      isCompact={isCompact}
      title={t(isOff ? "common.location.off" : "common.location.title")}
      message={t(isUpToBrowser ? "common.location.browserHelp" : "common.location.explanation")}
      actionTitle={t(
        isUpToBrowser ? "common.retry" : isDenied ? "common.location.openSettings" : "common.location.allow",
      )}
      onAction={isDenied ? handleOpenSettings : requestLocation}
    />
  );
}
