import { useTranslation } from "../../state/app/languageStore";
import { updateSettings, useSettingsStore } from "../../state/app/settingsStore";
import PickerRow from "../common/lists/PickerRow";

/** Shows the value of `setting`, and opens its `options` ({ value, title, detail? }). */
export default function ChoiceRow({ setting, icon, options }) {
  const { t } = useTranslation();
  const value = useSettingsStore((state) => state[setting]);
  return (
    <PickerRow
      icon={icon}
      title={t(`settings.${setting}`)}
      options={options}
      value={value}
      onChoose={(chosen) => updateSettings({ [setting]: chosen })}
    />
  );
}
