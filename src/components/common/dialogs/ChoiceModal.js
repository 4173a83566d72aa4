import { View } from "react-native";
import { COLORS } from "../../../theme/tokens";
import CardModal from "./CardModal";
import Icon from "../Icon";
import ListRow from "../lists/ListRow";

/** Picks one of `options` ({ value, title, detail?, icon? }) and closes. Without `value` it is a menu of actions. */
export default function ChoiceModal({ options, value, onChoose, ...dialog }) {
  const isMenu = value === undefined;

  function handleChoose(chosen) {
    dialog.onDismiss();
    onChoose(chosen);
  }

  return (
    <CardModal {...dialog}>
      <View {...(!isMenu && { role: "radiogroup", "aria-label": dialog.title })} className="-m-4">
        {options.map(({ value: own, ...row }) => (
          <ListRow
            key={own}
            {...row}
            {...(!isMenu && { role: "radio", "aria-checked": own === value })}
            trailing={own === value && <Icon name="checkmark" color={COLORS.action} />}
            onPress={() => handleChoose(own)}
          />
        ))}
      </View>
    </CardModal>
  );
}
