import { View } from "react-native";
import { altitudeOf } from "../../services/gps/altitude";
import { resetMaxSpeed, useMaxSpeed } from "../../state/gps/gpsStatsStore";
import { useTranslation } from "../../state/app/languageStore";
import { useSettingsStore } from "../../state/app/settingsStore";
import { COLORS } from "../../theme/tokens";
import { speedOf } from "../../utils/gps/speed";
import { isImperial } from "../../utils/units/units";
import RoundButton from "../common/RoundButton";
import Readout from "./Readout";

const ROOM = { speeds: 160, heights: 100 };

export default function Readouts({ fix }) {
  const { t, format } = useTranslation();
  const speedUnit = useSettingsStore((state) => state.speedUnit);
  const heightUnit = useSettingsStore((state) => (isImperial(state.lengthUnit) ? "ft" : "m"));
  const maxSpeedMps = useMaxSpeed();
  const shown = (value, unit, decimals) => (Number.isFinite(value) ? format.inUnit(value, unit, decimals) : null);
  const accuracy = shown(fix?.accuracyM, heightUnit, 0);

  return (
    <View className="gap-2">
      <View className="flex-row flex-wrap gap-2">
        <Readout title={t("gps.speed")} room={ROOM.speeds} value={shown(speedOf(fix), speedUnit, 1)} />
        <Readout
          title={t("gps.maxSpeed")}
          room={ROOM.speeds}
          value={shown(maxSpeedMps, speedUnit, 1)}
          action={
            <RoundButton icon="refresh" color={COLORS.action} label={t("gps.resetMaxSpeed")} onPress={resetMaxSpeed} />
          }
        />
      </View>
      <View className="flex-row flex-wrap gap-2">
        <Readout title={t("gps.altitude")} room={ROOM.heights} value={shown(fix && altitudeOf(fix), heightUnit, 0)} />
        <Readout title={t("gps.accuracy")} room={ROOM.heights} value={accuracy && `±${accuracy}`} />
      </View>
    </View>
  );
}
