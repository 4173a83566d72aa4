import { useTranslation } from "../../../state/app/languageStore";
import { typedNumber } from "../../../utils/units/typedSize";
import { sizeOf } from "../../../utils/units/units";
import FormModal from "../FormModal";
import { useNamedForm } from "../useNamedForm";
import SizeField from "../units/SizeField";
import { useSizeEntry } from "../units/useSizeEntry";

/** Asks for the area in a deed, and hands `{ declaredAreaM2 }` to `onChange`. An emptied field takes it away. */
export default function DeclaredModal({ declaredAreaM2, onChange, onDismiss }) {
  const { t, format } = useTranslation();
  const { unit, symbol, readPositive } = useSizeEntry("area");
  const first = declaredAreaM2 ? typedNumber(declaredAreaM2 / sizeOf(unit), format.decimalMark) : "";
  const read = (text) => (text === first ? { value: declaredAreaM2 } : text.trim() ? readPositive(text) : {});

  const form = useNamedForm({
    initial: { area: first },
    findErrors: ({ area }) => ({ area: read(area).error }),
    store: ({ area }) => onChange({ declaredAreaM2: read(area).value }),
    onSaved: onDismiss,
  });

  return (
    <FormModal form={form} title={t("quantities.declared.title")} icon="document-text-outline" onDismiss={onDismiss}>
      <SizeField
        {...form.field("area", t("quantities.declared.label", { unit: symbol }))}
        unit={unit}
        autoFocus
        returnKeyType="done"
        onSubmitEditing={form.submit}
      />
    </FormModal>
  );
}
