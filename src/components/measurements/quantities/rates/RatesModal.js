import { useState } from "react";
import { View } from "react-native";
import { useTranslation } from "../../../../state/app/languageStore";
import { removeRate, useRatesStore } from "../../../../state/quantities/ratesStore";
import { suits } from "../../../../utils/quantities/quantities";
import Button from "../../../common/Button";
import CardModal from "../../../common/dialogs/CardModal";
import HintStrip from "../../../common/messages/HintStrip";
import { useRemoval } from "../../../common/useRemoval";
import RateFormModal from "./RateFormModal";
import RateRow from "./RateRow";

/**
 * Ticks the saved rates that apply to `shapes`, and makes new ones. `onChange({ rateIds })` stores the choice.
 * `groupRateIds` apply whatever is ticked.
 */
export default function RatesModal({ shapes, rateIds = [], groupRateIds = [], onChange, onDismiss }) {
  const { t } = useTranslation();
  const rates = useRatesStore((state) => state.rates).filter((rate) => shapes.some((shape) => suits(rate, shape)));
  const [hadNone] = useState(rates.length === 0);
  // A rate, or {} for a new one.
  const [edited, setEdited] = useState(hadNone ? {} : null);
  const [hasFailed, setHasFailed] = useState(false);
  const [remove, outcome] = useRemoval(removeRate);

  async function toggle({ id }) {
    try {
      await onChange({ rateIds: rateIds.includes(id) ? rateIds.filter((own) => own !== id) : [...rateIds, id] });
      setHasFailed(false);
      return true;
    } catch {
      setHasFailed(true);
      return false;
    }
  }

  // A new rate is made in order to see its answer.
  async function handleSaved(rate) {
    if (!edited.id && (await toggle(rate))) onDismiss();
    else setEdited(null);
  }

  if (edited) {
    return (
      <RateFormModal
        rate={edited}
        shapes={shapes}
        onSaved={handleSaved}
        onDelete={() => remove(edited).then(() => setEdited(null))}
        onDismiss={hadNone ? onDismiss : () => setEdited(null)}
      />
    );
  }

  const footer = (
    <>
      {outcome}
      {hasFailed && <HintStrip tone="danger" className="w-full" text={t("common.writeFailed")} />}
      <Button
        title={t("quantities.newRate")}
        icon="add"
        tone="neutral"
        className="grow"
        onPress={() => setEdited({})}
      />
      <Button title={t("measure.done")} className="grow" onPress={onDismiss} />
    </>
  );
  return (
    <CardModal isVisible title={t("quantities.rates")} icon="calculator-outline" footer={footer} onDismiss={onDismiss}>
      <View className="-mx-4 -my-2">
        {rates.map((rate) => (
          <RateRow
            key={rate.id}
            rate={rate}
            isChosen={rateIds.includes(rate.id)}
            isFromGroup={groupRateIds.includes(rate.id)}
            onToggle={() => toggle(rate)}
            onEdit={() => setEdited(rate)}
          />
        ))}
      </View>
    </CardModal>
  );
}
