import { useTranslation } from "../../../state/app/languageStore";
import Card from "../../common/Card";
import SwitchRow from "../../common/lists/SwitchRow";
import ColumnRow from "./ColumnRow";

/** The choices of `useImportSorting`, where the file gives something to choose. */
export default function ImportSorting({ found, sorting }) {
  const { t, format } = useTranslation();
  const { columns, choose } = sorting;
  const shapeCount = found.measurements.length;
  const hasPoints = found.points.length > 0;
  const canSort = columns.length > 0 && shapeCount + sorting.points.length > 1;
  const rowFor = (name, title) => (
    <ColumnRow title={title} columns={columns} value={sorting[name]} onChange={(key) => choose({ [name]: key })} />
  );
  if (!canSort && !hasPoints) return null;
  return (
    <Card>
      {canSort && rowFor("groupColumn", t("files.import.groupBy"))}
      {canSort && shapeCount > 1 && rowFor("colorColumn", t("files.import.colorBy"))}
      {hasPoints && (
        <SwitchRow
          title={t("files.import.pointsAsFavorites", { number: format.number(found.points.length) })}
          isOn={sorting.keepsPoints}
          onChange={(keepsPoints) => choose({ keepsPoints })}
        />
      )}
    </Card>
  );
}
