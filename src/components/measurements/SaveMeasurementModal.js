import { useState } from "react";
import { useTranslation } from "../../state/app/languageStore";
import { postNotice } from "../../state/app/noticeStore";
import { storedGroup, useGroup, useGroupsStore } from "../../state/saved/groupsStore";
import { editMeasurement, saveMeasurements, useMeasurementsStore } from "../../state/saved/measurementsStore";
import { useWorkingGroup, workInGroup } from "../../state/saved/savedViewStore";
import { COLORS } from "../../theme/tokens";
import { pickShape } from "../../utils/measurements/measurement";
import { membershipOf } from "../../utils/saved/group";
import TextField from "../common/TextField";
import FormModal from "./FormModal";
import ColorChoice from "./groups/ColorChoice";
import GroupField from "./groups/GroupField";
import { useNamedForm } from "./useNamedForm";

async function saveNew(shape, details, { name, notes, group: chosen }) {
  const group = await storedGroup(chosen);
  const [saved] = await saveMeasurements([{ ...details, ...pickShape(shape), name, notes, ...membershipOf(group) }]);
  await workInGroup(group);
  return saved;
}

async function saveEdit(original, shape, { name, notes, color, group: chosen }) {
  const group = await storedGroup(chosen);
  const changes = { ...(shape && pickShape(shape)), name, notes };
  if (group?.id !== original.groupId) Object.assign(changes, membershipOf(group));
  return editMeasurement(original.id, color === original.color ? changes : { ...changes, color });
}

function OpenForm({ shape, details, measurementId, onSaved, onDismiss }) {
  const { t } = useTranslation();
  const [original] = useState(() =>
    useMeasurementsStore.getState().measurements.find(({ id }) => id === measurementId),
  );
  const ownGroup = useGroup(original?.groupId);
  const workingGroup = useWorkingGroup();
  const hasGroups = useGroupsStore((state) => state.groups.length > 0);
  const { name = "", notes = "", color } = original ?? {};

  const form = useNamedForm({
    initial: { name, notes, color, group: original ? ownGroup : workingGroup },
    store: (values) => (original ? saveEdit(original, shape, values) : saveNew(shape, details, values)),
    onSaved(saved) {
      postNotice(t("saved.form.saved", { name: saved.name }));
      onSaved(saved);
    },
  });

  return (
    <FormModal
      form={form}
      title={t(original ? "saved.form.editTitle" : "saved.form.saveTitle")}
      icon="bookmark"
      color={COLORS.premium}
      onDismiss={onDismiss}
    >
      <TextField {...form.field("name")} autoFocus placeholder={t(`saved.form.example.${(shape ?? original).kind}`)} />
      <TextField {...form.field("notes")} multiline />
      {(hasGroups || !shape) && <GroupField {...form.choice("group")} />}
      {!shape && <ColorChoice {...form.choice("color")} />}
    </FormModal>
  );
}

/**
 * Names and stores `shape` with any further `details`, or changes the measurement `measurementId` (only its details,
 * without `shape`). `onSaved(measurement)` follows a successful write; the parent closes the form then.
 */
export default function SaveMeasurementModal({ isVisible, ...form }) {
  return isVisible ? <OpenForm {...form} /> : null;
}
