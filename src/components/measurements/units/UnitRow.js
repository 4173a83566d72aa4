import { useTranslation } from "../../../state/app/languageStore";
import { updateSettings, useSettingsStore } from "../../../state/app/settingsStore";
import { useViewpointStore } from "../../../state/map/viewpointStore";
import PickerRow from "../../common/lists/PickerRow";
import UnitModal from "./UnitModal";
import { useUnitDefinition } from "./useUnitDefinition";

/** The setting for the unit of a `dimension`. It suggests the units of the place that the map last showed. */
export default function UnitRow({ dimension, icon }) {
  const { t } = useTranslation();
  const setting = `${dimension}Unit`;
  const unit = useSettingsStore((state) => state[setting]);
  const near = useViewpointStore((state) => state.viewpoint);
  const define = useUnitDefinition();
  return (
    <PickerRow
      icon={icon}
      title={t(`settings.${setting}`)}
      detail={define(unit).title}
      Picker={UnitModal}
      dimension={dimension}
      near={near}
      value={unit}
      describe={define}
      onChoose={(chosen) => updateSettings({ [setting]: chosen })}
    />
  );
}
