import { useState } from "react";
import { useTranslation } from "../../state/app/languageStore";
import { updateSettings, useSettingsStore } from "../../state/app/settingsStore";
import { COLORS } from "../../theme/tokens";
import ChoiceModal from "../common/ChoiceModal";
import Icon from "../common/Icon";
import ListRow from "../common/ListRow";

/** Shows the value of `setting`, and opens its `options` ({ value, title, detail? }). */
export default function ChoiceRow({ setting, icon, options }) {
  const { t } = useTranslation();
  const value = useSettingsStore((state) => state[setting]);
  const [isOpen, setIsOpen] = useState(false);
  const title = t(`settings.${setting}`);
  return (
    <>
      <ListRow
        icon={icon}
        title={title}
        detail={options.find((option) => option.value === value).title}
        trailing={<Icon name="chevron-forward" size={18} color={COLORS.subtle} />}
        onPress={() => setIsOpen(true)}
      />
      <ChoiceModal
        isVisible={isOpen}
        title={title}
        options={options}
        value={value}
        onChoose={(chosen) => updateSettings({ [setting]: chosen })}
        onDismiss={() => setIsOpen(false)}
      />
    </>
  );
}
