import { useNavigation } from "@react-navigation/native";
import { haptics } from "../../services/device/haptics";
import { canOpenView } from "../../state/panoramas/quotaStore";

/** Gives `open(panoId, title)`, which shows the 360° viewer or, once today's free views are used, the Paywall. */
export default function useOpenPanorama() {
  const navigation = useNavigation();
  return (panoId, title) => {
    if (canOpenView()) {
      navigation.navigate("Panorama", { panoId, title });
    } else {
      haptics.warning();
      navigation.navigate("Paywall", { reason: "views" });
    }
  };
}
