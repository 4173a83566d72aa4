import { Linking, Platform } from "react-native";
import { useTranslation } from "../../state/languageStore";
import { requestLocation, useLocationStore } from "../../state/locationStore";
import { postNotice } from "../../state/noticeStore";
import StatusMessage from "./StatusMessage";

/** Explains why location is needed, and asks for it or, once refused, opens the system's settings. */
export default function LocationNeeded() {
  const { t } = useTranslation();
  const isDenied = useLocationStore((state) => state.permission === "denied");

  // A page cannot open the browser's settings.
  async function handleOpenSettings() {
    if (Platform.OS !== "web") await Linking.openSettings();
    else if ((await requestLocation()) !== "granted") postNotice(t("common.location.browserHelp"));
  }

  return (
    <StatusMessage
      icon="navigate-outline"
      title={t("common.location.title")}
      message={t("common.location.explanation")}
      actionTitle={t(isDenied ? "common.location.openSettings" : "common.location.allow")}
      onAction={isDenied ? handleOpenSettings : requestLocation}
    />
  );
}
