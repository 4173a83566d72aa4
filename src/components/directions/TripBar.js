import { View } from "react-native";
import { useTranslation } from "../../state/app/languageStore";
import { updateSettings, useSettingsStore } from "../../state/app/settingsStore";
import AppText from "../common/AppText";
import Button from "../common/Button";
import RoundButton from "../common/RoundButton";
import { useTripText } from "./useTripText";

export default function TripBar({ progress, shortfall, hasArrived, onEnd }) {
  const { t } = useTranslation();
  const tripText = useTripText();
  const voiceOn = useSettingsStore((state) => state.voiceOn);
  const { duration, distance, arrival } = tripText(progress.remainingS, progress.remainingM);
  if (hasArrived) return <Button title={t("directions.done")} className="m-2.5" onPress={onEnd} />;
  return (
    <View className="flex-row items-center gap-2 p-2.5 pl-4">
      <View className="flex-1">
        <AppText variant="title" className="text-success">
          {duration}
        </AppText>
        <AppText variant="label">{`${distance} · ${arrival}`}</AppText>
        {shortfall && (
          <AppText variant="caption" className="text-caution">
            {shortfall}
          </AppText>
        )}
      </View>
      <RoundButton
        look="filled"
        role="switch"
        icon={voiceOn ? "volume-high" : "volume-mute"}
        label={t("directions.voice")}
        aria-checked={voiceOn}
        onPress={() => updateSettings({ voiceOn: !voiceOn })}
      />
      <Button title={t("directions.end")} tone="danger" className="px-4" onPress={onEnd} />
    </View>
  );
}
