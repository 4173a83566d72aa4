import { View } from "react-native";
import { useTranslation } from "../../state/app/languageStore";
import { useNetworkStore } from "../../state/app/networkStore";
import { useSettingsStore } from "../../state/app/settingsStore";
import { arrivalText } from "../../state/directions/arrivalText";
import { useLocationStore } from "../../state/gps/locationStore";
import { COLORS } from "../../theme/tokens";
import AppText from "../common/AppText";
import HintStrip from "../common/messages/HintStrip";
import Icon from "../common/Icon";

// An icon, and the degrees to turn it by.
const SIGNS = {
  arrive: ["flag", 0],
  left: ["arrow-undo", 0],
  right: ["arrow-redo", 0],
  "slight-left": ["arrow-up", -40],
  "slight-right": ["arrow-up", 40],
  uturn: ["return-down-back", -90],
  roundabout: ["sync", 0],
  ferry: ["boat", 0],
};

export default function ManeuverBanner({ session, progress: { step, toStepM }, endsShort }) {
  const { t, format } = useTranslation();
  const lengthUnit = useSettingsStore((state) => state.lengthUnit);
  const isOnline = useNetworkStore((state) => state.isOnline);
  const hasArrived = session.state === "arrived";
  const isLost = useLocationStore((state) => state.isLost) && session.position !== null && !hasArrived;
  const distance = isLost ? "—" : format.travel(toStepM, lengthUnit);
  const [icon, angle] = SIGNS[hasArrived ? "arrive" : step.maneuver] ?? ["arrow-up", 0];
  const failure = [!isOnline && t("common.offline"), t("directions.rerouteFailed")].filter(Boolean).join(" · ");

  return (
    <View className="gap-2 p-3">
      <View className="flex-row items-center gap-3">
        <View className="size-14 items-center justify-center rounded-button bg-action">
          <View style={{ transform: [{ rotate: `${angle}deg` }] }}>
            <Icon name={icon} size={32} color={COLORS.white} />
          </View>
        </View>
        <View className="flex-1">
          <AppText variant={hasArrived ? "title" : "page"}>{hasArrived ? arrivalText(session) : distance}</AppText>
          {!hasArrived && (
            <AppText variant="strong">
              {step.maneuver === "arrive"
                ? t(endsShort ? "directions.toRouteEnd" : "directions.toDestination")
                : step.instruction}
            </AppText>
          )}
        </View>
      </View>
      {isLost && <HintStrip tone="caution" icon="locate" text={t("gps.signalLost")} />}
      {session.state === "rerouting" && <HintStrip icon="sync" text={t("directions.rerouting")} />}
      {session.state === "navigating" && session.hasFailedReroute && <HintStrip tone="caution" text={failure} />}
    </View>
  );
}
