import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";
import { haptics } from "../../services/device/haptics";
import { useIsPremium } from "../../state/billing/entitlementStore";
import { useTranslation } from "../../state/app/languageStore";
import { updateSettings } from "../../state/app/settingsStore";
import CardModal from "../common/dialogs/CardModal";
import HintStrip from "../common/messages/HintStrip";
import SwitchRow from "../common/lists/SwitchRow";
import MapTypeTile from "./MapTypeTile";
import { useLayers } from "./useLayers";

const MAP_TYPES = ["standard", "satellite", "hybrid"];

/** `ownChoice` ({ mapType, freeType, onChoose }) is for a map that keeps its type apart from the settings. */
export default function LayersModal({ ownChoice, onDismiss }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isPremium = useIsPremium();
  const { mapType, traffic, buildings3d } = useLayers();
  const isLocked = (type) => type !== "standard" && type !== ownChoice?.freeType && !isPremium;

  // A locked choice is kept too: it takes effect if the user comes back from the Paywall with premium.
  function handleChoose(type) {
    if (ownChoice) ownChoice.onChoose(type);
    else updateSettings({ mapType: type });
    if (!isLocked(type)) return;
    haptics.warning();
    onDismiss();
    navigation.navigate("Paywall", { reason: "satellite" });
  }

  return (
    <CardModal isVisible title={t("map.layers")} icon="layers" onDismiss={onDismiss}>
      <View role="radiogroup" aria-label={t("map.layers")} className="flex-row gap-2">
        {MAP_TYPES.map((type) => (
          <MapTypeTile
            key={type}
            type={type}
            isChosen={type === (ownChoice?.mapType ?? mapType)}
            isLocked={isLocked(type)}
            onPress={() => handleChoose(type)}
          />
        ))}
      </View>
      <View className="-mx-4">
        <SwitchRow
          icon="car-outline"
          title={t("map.traffic")}
          isOn={traffic}
          onChange={(isOn) => updateSettings({ traffic: isOn })}
        />
        <SwitchRow
          icon="cube-outline"
          title={t("map.buildings")}
          isOn={buildings3d}
          onChange={(isOn) => updateSettings({ buildings3d: isOn })}
        />
      </View>
      <HintStrip icon="information-circle-outline" text={t("map.layersHint")} />
    </CardModal>
  );
}
