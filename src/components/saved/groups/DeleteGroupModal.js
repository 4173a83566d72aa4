import { View } from "react-native";
import { useTranslation } from "../../../state/app/languageStore";
import { useSingleAction } from "../../../state/app/useSingleAction";
import { deleteWithUndo } from "../../../state/saved/deletion";
import { removeGroup } from "../../../state/saved/groupsStore";
import { COLORS } from "../../../theme/tokens";
import AppText from "../../common/AppText";
import Button from "../../common/Button";
import CardModal from "../../common/dialogs/CardModal";

/** Asks what becomes of the `count` items in the group. */
export default function DeleteGroupModal({ group, count, onDismiss }) {
  const { t } = useTranslation();

  const [remove, isBusy] = useSingleAction(async (withMembers) => {
    await deleteWithUndo([group], () => removeGroup(group.id, { withMembers }));
    onDismiss();
  });

  const footer = (
    <View className="flex-1 gap-2">
      {count > 0 && <Button title={t("saved.group.deleteKeep")} isDisabled={isBusy} onPress={() => remove(false)} />}
      <Button
        title={t(count > 0 ? "saved.group.deleteAll" : "common.delete")}
        tone="danger"
        isDisabled={isBusy}
        onPress={() => remove(true)}
      />
      <Button title={t("common.cancel")} tone="neutral" onPress={onDismiss} />
    </View>
  );

  return (
    <CardModal
      isVisible
      title={t("saved.group.deleteTitle")}
      icon="warning"
      color={COLORS.danger}
      footer={footer}
      onDismiss={onDismiss}
    >
      <AppText>
        {count > 0
          ? t("saved.group.holds", { name: group.name, items: t("saved.group.items", { count }) })
          : t("saved.deleteOne", group)}
      </AppText>
    </CardModal>
  );
}
