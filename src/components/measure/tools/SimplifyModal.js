import { useMemo } from "react";
import { View } from "react-native";
import { useTranslation } from "../../../state/app/languageStore";
import { useSettingsStore } from "../../../state/app/settingsStore";
import { drawingOf, MAX_CORNERS } from "../../../utils/measure/drawing";
import { figuresOf } from "../../../utils/measure/figures";
import { simplifiedCopy } from "../../../utils/measure/thinning";
import AppText from "../../common/AppText";
import Button from "../../common/Button";
import Card from "../../common/Card";
import CardModal from "../../common/dialogs/CardModal";
import HintStrip from "../../common/messages/HintStrip";
import ListRow from "../../common/lists/ListRow";

/** Offers a copy of `measurement` within the limit on corners, and shows first what that does to its area. */
export default function SimplifyModal({ measurement, warning, onChoose, onDismiss }) {
  const { t, format } = useTranslation();
  const unit = useSettingsStore((state) => state.areaUnit);
  const copy = useMemo(() => simplifiedCopy(drawingOf(measurement)), [measurement]);
  const { areaM2, problems } = figuresOf(copy);
  const changeM2 = Math.abs(areaM2 - measurement.areaM2);
  const sign = areaM2 < measurement.areaM2 ? "−" : "+";
  const percent = format.number((100 * changeM2) / (measurement.areaM2 || 1), 2);
  const describe = ({ points }, size) =>
    `${format.quantity(size, unit)} · ${t("measure.corners", { count: points.length })}`;

  const footer = (
    <View className="mt-2 flex-1 gap-1">
      <Button title={t("measure.simplify.editCopy")} onPress={() => onChoose(copy)} />
      <Button
        title={t("measure.simplify.editOriginal")}
        tone="quiet"
        onPress={() => onChoose(drawingOf(measurement))}
      />
    </View>
  );

  return (
    <CardModal isVisible title={t("measure.simplify.title")} footer={footer} onDismiss={onDismiss}>
      {warning && <HintStrip tone="caution" icon="warning" text={warning} />}
      <Card>
        <ListRow title={t("measure.simplify.original")} detail={describe(measurement, measurement.areaM2)} />
        <ListRow title={t("measure.simplify.copy")} detail={describe(copy, areaM2)} />
        <ListRow
          title={t("measure.simplify.change")}
          detail={`${sign}${format.quantity(changeM2, unit)} · ${sign}${percent}%`}
          className="border-t border-divider"
        />
      </Card>
      {problems.length > 0 && <HintStrip tone="caution" icon="warning" text={t(`measure.problems.${problems[0]}`)} />}
      <AppText variant="caption">{t("measure.simplify.message", { limit: format.number(MAX_CORNERS) })}</AppText>
    </CardModal>
  );
}
