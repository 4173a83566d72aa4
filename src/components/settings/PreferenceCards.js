import { useTranslation } from "../../state/app/languageStore";
import { updateSettings, useSettingsStore } from "../../state/app/settingsStore";
import { coordinateText } from "../../utils/geo/position/coordinateText";
import { LANGUAGES } from "../../utils/languages";
import { SPEED_UNITS } from "../../utils/units/units";
import Card from "../common/Card";
import SwitchRow from "../common/lists/SwitchRow";
import UnitRow from "../measurements/units/UnitRow";
import { useUnitDefinition } from "../measurements/units/useUnitDefinition";
import ChoiceRow from "./ChoiceRow";

const LANGUAGE_OPTIONS = Object.entries(LANGUAGES).map(([value, title]) => ({ value, title }));
const EXAMPLE_POINT = { lat: 48.858222, lng: 2.2945 };

export default function PreferenceCards() {
  const { t } = useTranslation();
  const isVoiceOn = useSettingsStore((state) => state.voiceOn);
  const define = useUnitDefinition();

  const speedOptions = Object.keys(SPEED_UNITS).map((value) => ({ value, ...define(value) }));
  const coordinateOptions = ["decimal", "dms"].map((value) => ({
    value,
    title: t(`settings.coordinates.${value}`),
    detail: coordinateText(EXAMPLE_POINT, value),
  }));

  return (
    <>
      <Card title={t("settings.general")}>
        <ChoiceRow setting="language" icon="language-outline" options={LANGUAGE_OPTIONS} />
        <SwitchRow
          icon="volume-high-outline"
          title={t("settings.voice")}
          isOn={isVoiceOn}
          onChange={(voiceOn) => updateSettings({ voiceOn })}
        />
      </Card>
      <Card title={t("settings.units")}>
        <UnitRow dimension="area" icon="shapes-outline" />
        <UnitRow dimension="length" icon="analytics-outline" />
        <ChoiceRow setting="speedUnit" icon="speedometer-outline" options={speedOptions} />
        <ChoiceRow setting="coordFormat" icon="location-outline" options={coordinateOptions} />
      </Card>
    </>
  );
}
