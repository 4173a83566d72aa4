import { useState } from "react";
import { useTranslation } from "../../../state/app/languageStore";
import Button from "../../common/Button";
import CardModal from "../../common/dialogs/CardModal";
import TextField from "../../common/TextField";
import SizeField from "../../measurements/units/SizeField";

const Field = (props) => (props.unit ? <SizeField {...props} /> : <TextField {...props} />);

const BLANK = { typed: {}, errors: {} };

/**
 * Asks for `fields`, each the props of a TextField with a `name` and perhaps an `initial` text. `onSubmit(texts)` uses
 * them, or returns messages by name for why it cannot. Text that was not used is still there the next time.
 * A size has a `unit`. `renderBelow({ texts, errors, finish })` adds to the form.
 */
export default function FieldsModal({ fields, actionTitle, onSubmit, renderBelow, ...dialog }) {
  const { t } = useTranslation();
  const [{ typed, errors }, setEntry] = useState(BLANK);
  const texts = Object.fromEntries(fields.map(({ name, initial = "" }) => [name, typed[name] ?? initial]));

  function finish() {
    setEntry(BLANK);
    dialog.onDismiss();
  }

  function handleSubmit() {
    const messages = onSubmit(texts) ?? {};
    if (Object.values(messages).some(Boolean)) setEntry({ typed, errors: messages });
    else finish();
  }

  const footer = (
    <>
      <Button title={t("common.cancel")} tone="neutral" className="grow" onPress={dialog.onDismiss} />
      <Button title={actionTitle ?? t("measure.done")} className="grow-[3]" onPress={handleSubmit} />
    </>
  );

  return (
    <CardModal footer={footer} {...dialog}>
      {fields.map(({ name, initial: _initial, ...field }, index) => (
        <Field
          key={name}
          value={texts[name]}
          error={errors[name]}
          autoFocus={index === 0}
          autoCorrect={false}
          autoCapitalize="none"
          {...(!field.multiline && { returnKeyType: "done", submitBehavior: "submit", onSubmitEditing: handleSubmit })}
          onChangeText={(text) => setEntry({ typed: { ...typed, [name]: text }, errors: { ...errors, [name]: null } })}
          {...field}
        />
      ))}
      {dialog.isVisible && renderBelow?.({ texts, errors, finish })}
    </CardModal>
  );
}
