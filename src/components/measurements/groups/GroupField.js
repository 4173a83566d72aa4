import { useState } from "react";
import { View } from "react-native";
import { useTranslation } from "../../../state/app/languageStore";
import { COLORS } from "../../../theme/tokens";
import AppText from "../../common/AppText";
import Icon from "../../common/Icon";
import ListRow from "../../common/lists/ListRow";
import GroupChoice from "./GroupChoice";

/** A GroupChoice that takes one line of a form until it is opened. */
export default function GroupField({ value, error, onChange }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const title = value?.name ?? t("saved.group.none");

  function handleChange(group) {
    onChange(group);
    setIsOpen(Boolean(group) && !group.id);
  }

  return (
    <View className="gap-1">
      <AppText variant="label">{t("saved.group.title")}</AppText>
      <View className="rounded-field border-2 border-outline bg-white">
        {isOpen ? (
          <GroupChoice value={value} error={error} onChange={handleChange} />
        ) : (
          <ListRow
            title={title}
            label={`${t("saved.group.title")}, ${title}`}
            aria-expanded={false}
            leading={<Icon name={value ? "folder" : "folder-outline"} color={value?.color ?? COLORS.action} />}
            trailing={<Icon name="chevron-down" size={18} color={COLORS.subtle} />}
            className="min-h-11 px-3"
            onPress={() => setIsOpen(true)}
          />
        )}
      </View>
    </View>
  );
}
