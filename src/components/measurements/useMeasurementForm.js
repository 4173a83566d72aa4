import { useNavigation } from "@react-navigation/native";
import { useRef, useState } from "react";
import { haptics } from "../../services/device/haptics";
import { useTranslation } from "../../state/app/languageStore";
import { editMeasurement, saveMeasurements, useMeasurementsStore } from "../../state/saved/measurementsStore";
import { postNotice } from "../../state/app/noticeStore";
import { useSingleAction } from "../../state/app/useSingleAction";
import { pickShape } from "../../utils/measurements/measurement";
import {
  countCharacters,
  findTextProblems,
  MAX_NAME_LENGTH,
  MAX_NOTES_LENGTH,
  tidyName,
} from "../../utils/measurements/names";

/** The name and notes form. It edits `measurementId` while that exists, and otherwise saves `shape` as a new one. */
export function useMeasurementForm({ shape, measurementId, onSaved }) {
  const { t, format } = useTranslation();
  const navigation = useNavigation();
  const [original] = useState(() =>
    useMeasurementsStore.getState().measurements.find(({ id }) => id === measurementId),
  );
  const initial = { name: original?.name ?? "", notes: original?.notes ?? "" };
  const [values, setValues] = useState(initial);
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const [failure, setFailure] = useState(null);
  // A write can end between the two taps of a double tap, before the form has closed.
  const isSaved = useRef(false);
  const problems = findTextProblems(values);

  async function store() {
    const fields = { ...(shape && pickShape(shape)), ...values };
    return original ? editMeasurement(original.id, fields) : (await saveMeasurements([fields]))[0];
  }

  function handleFailure({ reason }) {
    if (reason === "premium") navigation.navigate("Paywall", { reason: "save" });
    else setFailure(t(`saved.errors.${reason}`));
  }

  const [submit, isBusy] = useSingleAction(async () => {
    setWasSubmitted(true);
    if (isSaved.current || problems.name || problems.notes) return;
    setFailure(null);
    const saved = await store().catch(handleFailure);
    if (!saved) return haptics.error();
    isSaved.current = true;
    haptics.success();
    postNotice(t("saved.form.saved", { name: saved.name }));
    onSaved(saved);
  });

  const tooLong = (text, limit) =>
    t("saved.form.long", { length: format.number(countCharacters(text)), limit: format.number(limit) });
  const errors = {
    name:
      problems.name === "long"
        ? tooLong(tidyName(values.name), MAX_NAME_LENGTH)
        : problems.name && wasSubmitted && t("saved.form.empty"),
    notes: problems.notes && tooLong(values.notes, MAX_NOTES_LENGTH),
  };

  return {
    original,
    failure,
    submit,
    isBusy,
    isChanged: values.name !== initial.name || values.notes !== initial.notes,
    field: (key) => ({
      label: t(`saved.form.${key}`),
      value: values[key],
      error: errors[key],
      onChangeText: (text) => setValues((current) => ({ ...current, [key]: text })),
    }),
  };
}
