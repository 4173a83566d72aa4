import { View } from "react-native";
import { useTranslation } from "../../../state/app/languageStore";
import { postNotice } from "../../../state/app/noticeStore";
import { moveToGroup, storedGroup, useGroup, useGroupsStore } from "../../../state/saved/groupsStore";
import FormModal from "../../measurements/FormModal";
import GroupChoice from "../../measurements/groups/GroupChoice";
import { useNamedForm } from "../../measurements/useNamedForm";

export default function MoveModal({ measurements, onMoved, onDismiss }) {
  const { t } = useTranslation();
  const hasGroups = useGroupsStore((state) => state.groups.length > 0);
  const current = useGroup(measurements[0].groupId);

  const form = useNamedForm({
    initial: { group: hasGroups ? current : { name: "" } },
    async store(values) {
      const group = await storedGroup(values.group);
      await moveToGroup(measurements, group);
      return group;
    },
    onSaved(group) {
      postNotice(t("saved.group.moved", { name: group?.name ?? t("saved.measurements") }));
      onMoved();
      onDismiss();
    },
  });

  return (
    <FormModal
      form={form}
      title={t("saved.group.moveTitle")}
      icon="folder"
      actionTitle={t("saved.group.move")}
      onDismiss={onDismiss}
    >
      <View className="-mx-3 -my-2">
        <GroupChoice {...form.choice("group")} onSubmit={form.submit} />
      </View>
    </FormModal>
  );
}
