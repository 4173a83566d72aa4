import { useState } from "react";
import { useTranslation } from "../../../state/app/languageStore";
import { updateSettings, useSettingsStore } from "../../../state/app/settingsStore";
import { useViewpointStore } from "../../../state/map/viewpointStore";
import { COLORS } from "../../../theme/tokens";
import Icon from "../../common/Icon";
import ListRow from "../../common/ListRow";
import UnitModal from "./UnitModal";
import { useUnitDefinition } from "./useUnitDefinition";

/** The setting for the unit of a `dimension`. It suggests the units of the place that the map last showed. */
export default function UnitRow({ dimension, icon }) {
  const { t } = useTranslation();
  const setting = `${dimension}Unit`;
  const unit = useSettingsStore((state) => state[setting]);
  const near = useViewpointStore((state) => state.viewpoint);
  const define = useUnitDefinition();
  const [isOpen, setIsOpen] = useState(false);
  const title = t(`settings.${setting}`);
  return (
    <>
      <ListRow
        icon={icon}
        title={title}
        detail={define(unit).title}
        trailing={<Icon name="chevron-forward" size={18} color={COLORS.subtle} />}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <UnitModal
          title={title}
          dimension={dimension}
          near={near}
          value={unit}
          describe={define}
          onChoose={(chosen) => updateSettings({ [setting]: chosen })}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
