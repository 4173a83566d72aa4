import { useState } from "react";
import { View } from "react-native";
import { useTranslation } from "../../../state/app/languageStore";
import { removeOwnUnit, useOwnUnitsStore } from "../../../state/units/ownUnitsStore";
import { COLORS } from "../../../theme/tokens";
import { unitTitle } from "../../../utils/units/unitTitle";
import { ownUnit } from "../../../utils/units/units";
import AppText from "../../common/AppText";
import CardModal from "../../common/dialogs/CardModal";
import Icon from "../../common/Icon";
import ListRow from "../../common/lists/ListRow";
import RoundButton from "../../common/RoundButton";
import { useRemoval } from "../../common/useRemoval";
import OwnUnitModal from "./OwnUnitModal";
import { useUnitSections } from "./useUnitSections";

/** Picks a unit of a `dimension` for land `near` a point, and closes. `describe(unit)` may change a row's texts. */
export default function UnitModal({ title, dimension, near, value, describe, isOffered, onChoose, onDismiss }) {
  const { t } = useTranslation();
  const [view, setView] = useState("short");
  const sections = useUnitSections({ dimension, near, chosen: value, isWhole: view !== "short" });
  const ownUnits = useOwnUnitsStore((state) => state.ownUnits);
  const [remove, outcome] = useRemoval(removeOwnUnit);

  function choose(unit) {
    onDismiss();
    onChoose(unit);
  }

  function renderRow(unit) {
    const own = view !== "short" && ownUnits.find((record) => ownUnit(record) === unit);
    return (
      <View key={unit} className="flex-row items-center">
        <ListRow
          title={unitTitle(unit, t)}
          {...describe(unit)}
          role="radio"
          aria-checked={unit === value}
          className="flex-1"
          trailing={unit === value && <Icon name="checkmark" color={COLORS.action} />}
          onPress={() => choose(unit)}
        />
        {own && (
          <RoundButton
            icon="trash-outline"
            color={COLORS.danger}
            label={`${t("common.delete")}, ${own.name}`}
            className="mr-2"
            onPress={() => remove(own)}
          />
        )}
      </View>
    );
  }

  const renderSection = ({ title: heading, units }, index) => (
    <View
      key={index}
      role="radiogroup"
      aria-label={heading ?? title}
      className={index > 0 && "border-t border-divider"}
    >
      {heading && (
        <AppText variant="label" role="heading" className="px-4 pt-3">
          {heading}
        </AppText>
      )}
      {units.map(renderRow)}
    </View>
  );
  const [usual, local, own, rest] = sections
    .map((section) => ({ ...section, units: section.units.filter(isOffered ?? Boolean) }))
    .map((section, index) => section.units.length > 0 && renderSection(section, index));

  if (view === "adding") {
    return <OwnUnitModal dimension={dimension} onSaved={choose} onDismiss={() => setView("whole")} />;
  }
  const [icon, actionKey, next] =
    view === "short" ? ["ellipsis-horizontal", "units.more", "whole"] : ["add", "units.own.add", "adding"];
  return (
    <CardModal isVisible title={title} footer={outcome} onDismiss={onDismiss}>
      <View className="-m-4">
        {usual}
        {local}
        {own}
        {view === "short" && rest}
        <ListRow icon={icon} title={t(actionKey)} className="border-t border-divider" onPress={() => setView(next)} />
        {view !== "short" && rest}
      </View>
    </CardModal>
  );
}
