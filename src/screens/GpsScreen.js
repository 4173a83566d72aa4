import { useIsFocused } from "@react-navigation/native";
import Card from "../components/common/Card";
import HintStrip from "../components/common/messages/HintStrip";
import LocationNeeded from "../components/common/messages/LocationNeeded";
import Page from "../components/common/Page";
import Compass from "../components/gps/Compass";
import PositionCard from "../components/gps/PositionCard";
import Readouts from "../components/gps/Readouts";
import { useTranslation } from "../state/app/languageStore";
import { useLocationStore, useLocationUpdates } from "../state/gps/locationStore";
import { useLocationLimit } from "../state/gps/useLocationLimit";

export default function GpsScreen() {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const permission = useLocationStore((state) => state.permission);
  const fix = useLocationStore((state) => (isFocused ? state.fix : null));
  const isLost = useLocationStore((state) => state.isLost);
  const limit = useLocationLimit();
  useLocationUpdates(isFocused);

  return (
    <Page title={t("gps.title")} isTab isScrolling>
      <Compass isActive={isFocused} />
      {permission === "granted" && limit && <HintStrip {...limit} />}
      {fix && isLost && <HintStrip tone="caution" icon="locate" text={t("gps.signalLost")} />}
      {permission === "granted" && <Readouts fix={isLost ? null : fix} />}
      {permission === "granted" &&
        (fix ? <PositionCard fix={fix} /> : <HintStrip icon="locate" text={t("gps.noFix")} />)}
      {permission !== null && permission !== "granted" && (
        <Card>
          <LocationNeeded />
        </Card>
      )}
    </Page>
  );
}
