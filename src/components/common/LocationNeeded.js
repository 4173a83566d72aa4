import { useState } from "react";
import { Linking, Platform } from "react-native";
import { useTranslation } from "../../state/app/languageStore";
import { requestLocation, useLocationStore } from "../../state/gps/locationStore";
import StatusMessage from "./StatusMessage";

/** Explains why location is needed, and asks for it or, once refused, opens the system's settings. */
export default function LocationNeeded({ isCompact = false }) {
  const { t } = useTranslation();
  const isDenied = useLocationStore((state) => state.permission === "denied");
  const [isUpToBrowser, setIsUpToBrowser] = useState(false);

  // A page cannot open the browser's settings.
  async function handleOpenSettings() {
    if (Platform.OS !== "web") await Linking.openSettings();
    else setIsUpToBrowser((await requestLocation()) !== "granted");
  }

  return (
    <StatusMessage
      icon="navigate-outline"
      isCompact={isCompact}
      title={t("common.location.title")}
      message={t(isUpToBrowser ? "common.location.browserHelp" : "common.location.explanation")}
      actionTitle={t(
        isUpToBrowser ? "common.retry" : isDenied ? "common.location.openSettings" : "common.location.allow",
      )}
      onAction={isDenied ? handleOpenSettings : requestLocation}
    />
  );
}
