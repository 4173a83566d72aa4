import AppText from "../../common/AppText";
import FieldsModal from "./FieldsModal";

/**
 * Asks for one line of text. `onSubmit(text)` uses it, or returns the message for why it cannot.
 * `renderHelp(text, finish)` adds ways out of a refusal.
 */
export default function EntryModal({ label, inputMode, unit, examples, onSubmit, renderHelp, ...dialog }) {
  return (
    <FieldsModal
      fields={[{ name: "entry", label, inputMode, ...(unit && { unit }) }]}
      onSubmit={({ entry }) => ({ entry: onSubmit(entry) })}
      renderBelow={({ texts, errors, finish }) => (
        <>
          {Boolean(errors.entry) && renderHelp?.(texts.entry, finish)}
          {examples && <AppText variant="caption">{examples.join("\n")}</AppText>}
        </>
      )}
      {...dialog}
    />
  );
}
