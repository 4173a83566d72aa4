import { useTranslation } from "../../../state/app/languageStore";
import { editGroup } from "../../../state/saved/groupsStore";
import AppText from "../../common/AppText";
import TextField from "../../common/TextField";
import FormModal from "../../measurements/FormModal";
import ColorChoice from "../../measurements/groups/ColorChoice";
import { useNamedForm } from "../../measurements/useNamedForm";

export default function EditGroupModal({ group, onDismiss }) {
  const { t } = useTranslation();
  const form = useNamedForm({
    initial: { name: group.name, color: group.color },
    store: (values) => editGroup(group.id, values),
    onSaved: onDismiss,
  });
  return (
    <FormModal form={form} title={t("saved.group.editTitle")} icon="folder" onDismiss={onDismiss}>
      <TextField {...form.field("name")} />
      <ColorChoice {...form.choice("color")} />
      <AppText variant="caption">{t("saved.group.colorHelp")}</AppText>
    </FormModal>
  );
}
