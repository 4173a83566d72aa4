import { useState } from "react";
import { useTranslation } from "../../../../state/app/languageStore";
import { kindOf } from "../../../../utils/geo/shape";
import { MAX_NAME_LENGTH } from "../../../../utils/measurements/names";
import { RATE_KINDS } from "../../../../utils/quantities/rateKinds";
import { partsOf } from "../../../../utils/units/units";
import Button from "../../../common/Button";
import Chip from "../../../common/Chip";
import TextField from "../../../common/TextField";
import FormModal from "../../FormModal";
import UnitModal from "../../units/UnitModal";
import { useUnitDefinition } from "../../units/useUnitDefinition";
import ChipChoice from "./ChipChoice";
import RateFigures from "./RateFigures";
import { useRateForm } from "./useRateForm";

/** Makes or changes a saved `rate`, which is {} when new. It offers what suits `shapes`. */
export default function RateFormModal({ rate, shapes, onSaved, onDelete, onDismiss }) {
  const { t, format } = useTranslation();
  const hasArea = shapes.some((shape) => kindOf(shape).hasArea);
  const { form, fields, units, unit } = useRateForm({ rate, hasArea, onSaved });
  const define = useUnitDefinition();
  const [isChoosingUnit, setIsChoosingUnit] = useState(false);
  const { kind } = form.values;
  const kinds = Object.keys(RATE_KINDS).filter((own) => hasArea || RATE_KINDS[own].dimensions.includes("length"));
  const chooseUnit = form.choice("unit").onChange;
  const dimension = hasArea ? "area" : "length";

  function chooseKind(chosen) {
    form.choice("kind").onChange(chosen);
    if (chosen !== kind) chooseUnit(undefined);
  }

  if (isChoosingUnit) {
    return (
      <UnitModal
        title={t("quantities.form.unit")}
        dimension={dimension}
        near={shapes[0].points[0]}
        value={unit}
        describe={define}
        isOffered={(own) => partsOf(own).length === 1}
        onChoose={chooseUnit}
        onDismiss={() => setIsChoosingUnit(false)}
      />
    );
  }

  const title = t(rate.id ? "quantities.editRate" : "quantities.newRate");
  return (
    <FormModal form={form} title={title} icon="calculator-outline" onDismiss={onDismiss}>
      <ChipChoice
        label={t("quantities.form.kind")}
        options={kinds.map((value) => ({ value, title: t(`quantities.kind.${value}`) }))}
        value={kind}
        onChange={chooseKind}
      />
      {kind !== "posts" && (
        <ChipChoice
          label={t("quantities.form.unit")}
          options={units.map((value) => ({ value, title: format.symbol(value) }))}
          value={unit}
          onChange={chooseUnit}
        >
          {kind !== "volume" && <Chip title="…" label={t("units.more")} onPress={() => setIsChoosingUnit(true)} />}
        </ChipChoice>
      )}
      <RateFigures form={form} fields={fields} unit={unit} />
      <TextField
        {...form.field("title", t("saved.form.name"))}
        placeholder={t(`quantities.kind.${kind}`)}
        maxLength={MAX_NAME_LENGTH}
      />
      {rate.id && <Button title={t("common.delete")} icon="trash-outline" tone="neutral" onPress={onDelete} />}
    </FormModal>
  );
}
