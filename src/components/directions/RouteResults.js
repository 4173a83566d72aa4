import { View } from "react-native";
import { useTranslation } from "../../state/app/languageStore";
import { shortfallText } from "../../state/directions/arrivalText";
import { useLocationStore } from "../../state/gps/locationStore";
import Button from "../common/Button";
import HintStrip from "../common/messages/HintStrip";
import LocationNeeded from "../common/messages/LocationNeeded";
import QueryStatus from "../common/messages/QueryStatus";
import StatusMessage from "../common/messages/StatusMessage";
import NoRoute from "./NoRoute";
import RouteChoices from "./RouteChoices";

export default function RouteResults({ plan, destination, onStart }) {
  const { t } = useTranslation();
  const isGranted = useLocationStore((state) => state.permission === "granted");
  if (!plan.origin) return isGranted ? <StatusMessage title={t("gps.noFix")} /> : <LocationNeeded isCompact />;
  if (!plan.query.data) return <QueryStatus query={plan.query} isCompact />;
  if (!plan.chosen) return <NoRoute origin={plan.origin} destination={destination} />;
  const shortfall = shortfallText(plan.chosen, destination);
  return (
    <View className="gap-2 p-2.5">
      <RouteChoices routes={plan.routes} chosen={plan.chosen} onChoose={plan.choose} />
      {shortfall && <HintStrip tone="caution" icon="flag" text={shortfall} />}
      <Button title={t("directions.start")} icon="navigate" onPress={onStart} />
    </View>
  );
}
