import { useTranslation } from "../../../state/app/languageStore";
import { COLORS } from "../../../theme/tokens";
import Card from "../../common/Card";
import Icon from "../../common/Icon";
import ListRow from "../../common/lists/ListRow";
import SwitchRow from "../../common/lists/SwitchRow";
import ColumnRow from "./ColumnRow";

/** How a file is read. A choice shows only where the file gives something to choose. */
export default function ImportOptions({ found, options, onChange, onChangeGrid }) {
  const { t } = useTranslation();
  const { columns, hasLoops, measurements, chosenGrid } = found;
  const { linesAsAreas, nameColumn, areaColumn } = { ...found, ...options };
  const hasNames = columns.some(({ key }) => key !== "name");
  const amounts = measurements.some(({ areaM2 }) => areaM2 > 0) ? columns.filter(({ isNumeric }) => isNumeric) : [];
  if (!hasLoops && !hasNames && !chosenGrid) return null;
  return (
    <Card>
      {chosenGrid && (
        <ListRow
          title={t("files.grid.system")}
          detail={chosenGrid.name}
          trailing={<Icon name="chevron-forward" size={18} color={COLORS.subtle} />}
          onPress={onChangeGrid}
        />
      )}
      {hasLoops && (
        <SwitchRow
          title={t("files.import.closedLines")}
          isOn={linesAsAreas}
          onChange={(isOn) => onChange({ linesAsAreas: isOn })}
        />
      )}
      {hasNames && (
        <ColumnRow
          title={t("files.import.nameColumn")}
          columns={columns}
          value={nameColumn}
          onChange={(key) => onChange({ nameColumn: key })}
        />
      )}
      {hasNames && amounts.length > 0 && (
        <ColumnRow
          title={t("files.import.areaColumn")}
          columns={amounts}
          value={areaColumn}
          onChange={(key) => onChange({ areaColumn: key })}
        />
      )}
    </Card>
  );
}
