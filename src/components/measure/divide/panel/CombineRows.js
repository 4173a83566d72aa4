import { useTranslation } from "../../../../state/app/languageStore";
import { editDivision } from "../../../../state/divide/division";
import { useMeasurementsStore } from "../../../../state/saved/measurementsStore";
import SegmentedControl from "../../../common/SegmentedControl";

/** Whether a tap picks a saved shape or draws another. With nothing saved, there is no choice. */
export default function CombineRows({ division: { tool, isDrawing } }) {
  const { t } = useTranslation();
  const hasSaved = useMeasurementsStore((state) => state.measurements.length > 0);
  const options = [
    { value: false, title: t("divide.pickSaved") },
    { value: true, title: t("divide.drawOther") },
  ];
  const handleChange = (value) => value !== isDrawing && editDivision({ isDrawing: value });
  return (
    hasSaved && (
      <SegmentedControl
        label={t(`measure.tools.${tool}`)}
        options={options}
        value={isDrawing}
        onChange={handleChange}
      />
    )
  );
}
