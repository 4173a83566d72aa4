import { useState } from "react";
import { useTranslation } from "../../../state/app/languageStore";
import { editGroup } from "../../../state/saved/groupsStore";
import AppText from "../../common/AppText";
import Button from "../../common/Button";
import CardModal from "../../common/dialogs/CardModal";
import CopyStrip from "../CopyStrip";
import Totals from "../Totals";
import { useCopy } from "../useCopy";
import DeclaredGap from "./DeclaredGap";
import QuantityList from "./QuantityList";
import RatesModal from "./rates/RatesModal";
import { useQuantities } from "./useQuantities";

/** What a group's `measurements` come to. A rate chosen here applies to every shape in the group, now and later. */
export default function GroupQuantitiesModal({ group, measurements, onDismiss }) {
  const { t } = useTranslation();
  const { quantities, gap } = useQuantities(measurements);
  const [isChoosing, setIsChoosing] = useState(false);
  const [copy, outcome] = useCopy();

  if (isChoosing) {
    return (
      <RatesModal
        shapes={measurements}
        rateIds={group.rateIds}
        onChange={(changes) => editGroup(group.id, changes)}
        onDismiss={() => setIsChoosing(false)}
      />
    );
  }
  const footer = quantities.length > 0 && <CopyStrip outcome={outcome} />;
  return (
    <CardModal isVisible title={group.name} icon="calculator-outline" footer={footer} onDismiss={onDismiss}>
      <Totals measurements={measurements} />
      <QuantityList quantities={quantities} shapeCount={measurements.length} onCopy={copy} />
      {quantities.length === 0 && <AppText>{t("quantities.empty")}</AppText>}
      <Button title={t("quantities.rates")} icon="calculator-outline" onPress={() => setIsChoosing(true)} />
      <DeclaredGap gap={gap} shapeCount={measurements.length} />
    </CardModal>
  );
}
