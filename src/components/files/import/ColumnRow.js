import { useState } from "react";
import { useTranslation } from "../../../state/app/languageStore";
import { COLORS } from "../../../theme/tokens";
import { fitName } from "../../../utils/measurements/names";
import ChoiceModal from "../../common/ChoiceModal";
import Icon from "../../common/Icon";
import ListRow from "../../common/ListRow";

/** Picks one of a file's `columns` ({ key, example }), or none, which is null. */
export default function ColumnRow({ title, columns, value, onChange }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const options = [
    ...columns.map(({ key, example }) => ({ value: key, title: fitName(key), detail: fitName(example) })),
    { value: null, title: t("files.import.noColumn") },
  ];
  return (
    <>
      <ListRow
        title={title}
        detail={options.find((option) => option.value === value)?.title}
        trailing={<Icon name="chevron-expand" size={18} color={COLORS.subtle} />}
        onPress={() => setIsOpen(true)}
      />
      <ChoiceModal
        isVisible={isOpen}
        title={title}
        options={options}
        value={value}
        onChoose={onChange}
        onDismiss={() => setIsOpen(false)}
      />
    </>
  );
}
