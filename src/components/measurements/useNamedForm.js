import { useNavigation } from "@react-navigation/native";
import { useRef, useState } from "react";
import { haptics } from "../../services/device/haptics";
import { useTranslation } from "../../state/app/languageStore";
import { useSingleAction } from "../../state/app/useSingleAction";
import {
  countCharacters,
  findTextProblems,
  MAX_NAME_LENGTH,
  MAX_NOTES_LENGTH,
  tidyName,
} from "../../utils/measurements/names";

/**
 * A form whose `initial` values are any of a name, notes, a colour and a group (see GroupChoice). Once they are valid,
 * `store(values)` writes them, and `onSaved` is given what it resolved to. `findErrors(values)` may give
 * messages for further values, which show after a try at saving.
 */
export function useNamedForm({ initial, findErrors, store, onSaved }) {
  const { t, format } = useTranslation();
  const navigation = useNavigation();
  const [first] = useState(initial);
  const [values, setValues] = useState(first);
  const [typed, setTyped] = useState({});
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const [failure, setFailure] = useState(null);
  // A write can end between the two taps of a double tap, before the form has closed.
  const isSaved = useRef(false);

  const tooLong = (text, limit) =>
    t("saved.form.long", { length: format.number(countCharacters(text)), limit: format.number(limit) });

  function nameError(name) {
    const problem = name !== undefined && findTextProblems({ name, notes: "" }).name;
    return problem === "long" ? tooLong(tidyName(name), MAX_NAME_LENGTH) : problem && t("saved.form.empty");
  }

  const { notes = "" } = values;
  const errors = {
    name: nameError(values.name),
    group: nameError(values.group?.name),
    notes: countCharacters(notes) > MAX_NOTES_LENGTH && tooLong(notes, MAX_NOTES_LENGTH),
  };
  // Nobody is told off for a name that they have yet to type.
  const further = findErrors?.(values) ?? {};
  const errorOf = (key) =>
    wasSubmitted ? errors[key] || further[key] : errors[key] !== t("saved.form.empty") && errors[key];
  const change = (key) => (value) => setValues((current) => ({ ...current, [key]: value }));

  const [submit, isBusy] = useSingleAction(async () => {
    setWasSubmitted(true);
    if (isSaved.current || [errors, further].flatMap(Object.values).some(Boolean)) return;
    setFailure(null);
    let saved;
    try {
      saved = await store(values);
    } catch ({ reason = "write" }) {
      if (reason === "premium") navigation.navigate("Paywall", { reason: "save" });
      else setFailure(t(`saved.errors.${reason}`));
      return haptics.error();
    }
    isSaved.current = true;
    haptics.success();
    onSaved(saved);
  });

  return {
    values,
    failure,
    submit,
    isBusy,
    hasTypedText: Object.keys(typed).some((key) => values[key] !== first[key]),
    /** The props of a TextField. */
    field: (key, label = t(`saved.form.${key}`)) => ({
      label,
      value: values[key],
      error: errorOf(key),
      onChangeText(text) {
        setTyped((keys) => ({ ...keys, [key]: true }));
        change(key)(text);
      },
      ...(key === "name" && { returnKeyType: "done", onSubmitEditing: submit }),
    }),
    /** The props of a ColorChoice or a GroupChoice. */
    choice: (key) => ({ value: values[key], error: errorOf(key), onChange: change(key) }),
  };
}
