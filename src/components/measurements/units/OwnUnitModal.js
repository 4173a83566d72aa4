import { useTranslation } from "../../../state/app/languageStore";
import { saveOwnUnit, useOwnUnitsStore } from "../../../state/units/ownUnitsStore";
import { tidyName } from "../../../utils/measurements/names";
import { findNameProblem, MAX_UNIT_NAME } from "../../../utils/units/ownUnit";
import { ownUnit } from "../../../utils/units/units";
import TextField from "../../common/TextField";
import FormModal from "../FormModal";
import { useNamedForm } from "../useNamedForm";
import SizeField from "./SizeField";
import { useSizeEntry } from "./useSizeEntry";

/** Defines a unit of a `dimension`, and gives it to `onSaved`. */
export default function OwnUnitModal({ dimension, onSaved, onDismiss }) {
  const { t } = useTranslation();
  const ownUnits = useOwnUnitsStore((state) => state.ownUnits);
  const entry = useSizeEntry(dimension, dimension === "area" ? "m2" : "m");

  const form = useNamedForm({
    initial: { name: "", size: "" },
    findErrors({ name, size }) {
      const problem = findNameProblem(tidyName(name), dimension, ownUnits);
      return {
        name: problem && t(`units.own.${problem}`, { limit: MAX_UNIT_NAME }),
        size: entry.readPositive(size).error,
      };
    },
    store: ({ name, size }) => saveOwnUnit({ name: tidyName(name), dimension, size: entry.read(size).value }),
    onSaved: (saved) => onSaved(ownUnit(saved)),
  });

  return (
    <FormModal form={form} title={t("units.own.add")} icon="resize-outline" onDismiss={onDismiss}>
      <TextField {...form.field("name")} autoFocus autoCapitalize="none" />
      <SizeField {...form.field("size", t("units.own.size", { unit: entry.symbol }))} unit={entry.unit} />
    </FormModal>
  );
}
