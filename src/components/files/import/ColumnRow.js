import { useTranslation } from "../../../state/app/languageStore";
import { fitName } from "../../../utils/measurements/names";
import PickerRow from "../../common/lists/PickerRow";

/** Picks one of a file's `columns` ({ key, example }), or none, which is null. */
export default function ColumnRow({ title, columns, value, onChange }) {
  const { t } = useTranslation();
  const options = [
    ...columns.map(({ key, example }) => ({ value: key, title: fitName(key), detail: fitName(example) })),
    { value: null, title: t("files.import.noColumn") },
  ];
  return <PickerRow mark="chevron-expand" title={title} options={options} value={value} onChoose={onChange} />;
}
