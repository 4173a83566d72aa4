import { useState } from "react";
import { useTranslation } from "../../../state/app/languageStore";
import AppText from "../../common/AppText";
import Button from "../../common/Button";
import CardModal from "../../common/CardModal";
import TextField from "../../common/TextField";

/**
 * Asks for one line of text. `onSubmit(text)` uses it, or returns the message for why it cannot. Text that was not
 * used is still there the next time. `renderHelp(text, finish)` adds ways out of a refusal.
 */
export default function EntryModal({ label, inputMode, examples, actionTitle, onSubmit, renderHelp, ...dialog }) {
  const { t } = useTranslation();
  const [{ text, error }, setEntry] = useState({ text: "" });

  function finish() {
    setEntry({ text: "" });
    dialog.onDismiss();
  }

  function handleSubmit() {
    const message = onSubmit(text);
    if (message) setEntry({ text, error: message });
    else finish();
  }

  const footer = (
    <>
      <Button title={t("common.cancel")} tone="neutral" className="grow" onPress={dialog.onDismiss} />
      <Button title={actionTitle} className="grow-[3]" onPress={handleSubmit} />
    </>
  );

  return (
    <CardModal footer={footer} {...dialog}>
      <TextField
        label={label}
        value={text}
        error={error}
        inputMode={inputMode}
        autoFocus
        autoCorrect={false}
        autoCapitalize="none"
        returnKeyType="done"
        submitBehavior="submit"
        onChangeText={(typed) => setEntry({ text: typed })}
        onSubmitEditing={handleSubmit}
      />
      {error && renderHelp?.(text, finish)}
      {examples && <AppText variant="caption">{examples.join("\n")}</AppText>}
    </CardModal>
  );
}
