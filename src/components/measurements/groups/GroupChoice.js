import { View } from "react-native";
import { useTranslation } from "../../../state/app/languageStore";
import { useSortedGroups } from "../../../state/saved/groupsStore";
import { COLORS } from "../../../theme/tokens";
import Icon from "../../common/Icon";
import ListRow from "../../common/lists/ListRow";
import TextField from "../../common/TextField";

/** `value` is a group, undefined for none, or `{ name }` for one that `storedGroup` has yet to make. */
export default function GroupChoice({ value, error, onChange, onSubmit }) {
  const { t } = useTranslation();
  const groups = useSortedGroups();
  const isNew = Boolean(value) && !value.id;

  const option = (own, isChosen, title, icon, color = COLORS.subtle) => (
    <ListRow
      key={own?.id ?? icon}
      role="radio"
      aria-checked={isChosen}
      title={title}
      leading={<Icon name={icon} color={color} />}
      trailing={isChosen && <Icon name="checkmark" color={COLORS.action} />}
      className="px-3"
      onPress={() => onChange(own)}
    />
  );

  return (
    <View role="radiogroup" aria-label={t("saved.group.title")}>
      {option(isNew ? value : { name: "" }, isNew, t("saved.group.new"), "add-circle-outline", COLORS.action)}
      {isNew && (
        <TextField
          autoFocus
          label={t("saved.group.name")}
          showLabel={false}
          placeholder={t("saved.group.example")}
          className="px-3 pb-1"
          value={value.name}
          error={error}
          returnKeyType="done"
          onChangeText={(name) => onChange({ name })}
          onSubmitEditing={onSubmit}
        />
      )}
      {groups.map((group) => option(group, group.id === value?.id, group.name, "folder", group.color ?? COLORS.action))}
      {option(undefined, !value, t("saved.group.none"), "remove-circle-outline")}
    </View>
  );
}
