import { useState } from "react";
import { COLORS } from "../../../theme/tokens";
import ChoiceModal from "../dialogs/ChoiceModal";
import Icon from "../Icon";
import ListRow from "./ListRow";

/**
 * A row that shows the chosen `value`, and opens a `Picker` with the other props: by default a ChoiceModal, whose
 * `options` then give the `detail`.
 */
export default function PickerRow({ icon, detail, mark = "chevron-forward", Picker = ChoiceModal, ...picker }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        icon={icon}
        title={picker.title}
        detail={detail ?? picker.options.find(({ value }) => value === picker.value)?.title}
        trailing={<Icon name={mark} size={18} color={COLORS.subtle} />}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <Picker {...picker} isVisible onDismiss={() => setIsOpen(false)} />}
    </>
  );
}
