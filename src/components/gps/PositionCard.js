import { keepPreviousData } from "@tanstack/react-query";
import { useState } from "react";
import { View } from "react-native";
import { useTranslation } from "../../state/app/languageStore";
import { useNetworkStore } from "../../state/app/networkStore";
import { updateSettings, useSettingsStore } from "../../state/app/settingsStore";
import { useAddress } from "../../state/places/useAddress";
import { coordinateText } from "../../utils/geo/position/coordinateText";
import { metersBetween } from "../../utils/geo/geodesic";
import AppText from "../common/AppText";
import Button from "../common/Button";
import Card from "../common/Card";
import SegmentedControl from "../common/SegmentedControl";

const ADDRESS_STEP_M = 30;
const ADDRESS_STEP_MS = 5000;

/** The fix that the address is for. It follows in steps, so that neither jitter nor a drive asks every second. */
function useAddressPoint(fix) {
  const [point, setPoint] = useState(fix);
  const moved = metersBetween(point, fix);
  const isDue = fix.timestamp - point.timestamp >= ADDRESS_STEP_MS || moved > 10 * ADDRESS_STEP_M;
  if (moved > ADDRESS_STEP_M && isDue) setPoint(fix);
  return point;
}

export default function PositionCard({ fix }) {
  const { t } = useTranslation();
  const coordFormat = useSettingsStore((state) => state.coordFormat);
  const isOnline = useNetworkStore((state) => state.isOnline);
  const address = useAddress(useAddressPoint(fix), { placeholderData: keepPreviousData });

  function addressLine() {
    if (!isOnline || address.error?.reason === "offline") return t("gps.addressOffline");
    if (address.isError) return t(`common.${address.error.reason}`);
    return address.isPending ? t("common.loading") : (address.data ?? t("gps.noAddress"));
  }

  return (
    <Card className="gap-3 p-3.5">
      <View>
        <AppText variant="caption">{t("gps.coordinates")}</AppText>
        <AppText variant="section" selectable>
          {coordinateText(fix, coordFormat)}
        </AppText>
      </View>
      <SegmentedControl
        label={t("gps.coordinates")}
        options={["decimal", "dms"].map((value) => ({ value, title: t(`gps.${value}`) }))}
        value={coordFormat}
        onChange={(value) => updateSettings({ coordFormat: value })}
      />
      <View>
        <AppText variant="caption">{t("gps.address")}</AppText>
        <AppText variant="strong" selectable>
          {addressLine()}
        </AppText>
      </View>
      {isOnline && address.isError && (
        <Button title={t("common.retry")} tone="neutral" onPress={() => address.refetch()} />
      )}
    </Card>
  );
}
