import { useMemo, useState } from "react";
import { useTranslation } from "../../state/app/languageStore";
import { useSettingsStore } from "../../state/app/settingsStore";
import { editDetails, useMeasurementsStore } from "../../state/saved/measurementsStore";
import { coordinateText } from "../../utils/geo/position/coordinateText";
import { kindOf, measureShape } from "../../utils/geo/shape";
import { listSizes, sizeTitleKey } from "../../utils/measurements/sizes";
import { AREA_UNITS, LENGTH_UNITS } from "../../utils/units/units";
import { angleText } from "../../utils/units/angleText";
import AppText from "../common/AppText";
import CardModal from "../common/dialogs/CardModal";
import HintStrip from "../common/messages/HintStrip";
import AttributeTable from "./AttributeTable";
import CopyStrip from "./CopyStrip";
import CornerList from "./CornerList";
import EdgeList from "./EdgeList";
import ShapeDialogs from "./quantities/ShapeDialogs";
import ShapeQuantities from "./quantities/ShapeQuantities";
import { useCopy } from "./useCopy";
import { useParcelLines } from "./useParcelLines";
import ValueTiles from "./ValueTiles";

function OpenDetails({ measurement: given, onChange, onDismiss }) {
  const stored = useMeasurementsStore((state) => state.measurements.find(({ id }) => id === given.id));
  const measurement = stored ?? given;
  const change = stored ? (changes) => editDetails([stored.id], changes) : onChange;
  const [dialog, setDialog] = useState(null);
  const { t, format } = useTranslation();
  const areaUnit = useSettingsStore((state) => state.areaUnit);
  const lengthUnit = useSettingsStore((state) => state.lengthUnit);
  const coordFormat = useSettingsStore((state) => state.coordFormat);
  const sizes = useMemo(() => listSizes(measurement), [measurement]);
  const { problems = [] } = useMemo(() => measureShape(measurement), [measurement]);
  const [copy, outcome] = useCopy();
  const parcelLines = useParcelLines();

  function inEveryUnit({ value, isArea }) {
    const units = isArea ? [areaUnit, ...Object.keys(AREA_UNITS)] : [lengthUnit, ...Object.keys(LENGTH_UNITS)];
    return [...new Set(units)].map((unit) => format.inUnit(value, unit));
  }

  if (dialog)
    return <ShapeDialogs name={dialog} shape={measurement} onChange={change} onDismiss={() => setDialog(null)} />;

  const [mainSize, ...otherSizes] = sizes.map((size) => (
    <ValueTiles key={size.name} title={t(sizeTitleKey(size.name))} texts={inEveryUnit(size)} onCopy={copy} />
  ));
  const footer = <CopyStrip outcome={outcome} />;
  return (
    <CardModal isVisible title={measurement.name || t("saved.details.title")} footer={footer} onDismiss={onDismiss}>
      {Boolean(measurement.notes) && <AppText selectable>{measurement.notes}</AppText>}
      {problems.map((problem) => (
        <HintStrip key={problem} tone="caution" icon="warning" text={t(`measure.problems.${problem}`)} />
      ))}
      {parcelLines({ ...measurement, declaredAreaM2: undefined }).map((line) => (
        <AppText key={line} variant="strong">
          {line}
        </AppText>
      ))}
      {mainSize}
      <ShapeQuantities shape={measurement} onOpen={change && setDialog} onCopy={copy} />
      {otherSizes}
      {measurement.attributes && <AttributeTable attributes={measurement.attributes} onCopy={copy} />}
      {kindOf(measurement).hasCorners ? (
        <>
          <EdgeList shape={measurement} onCopy={copy} />
          <CornerList shape={measurement} onCopy={copy} />
        </>
      ) : (
        <ValueTiles
          title={t("saved.details.center")}
          texts={[coordinateText(measurement.points[0], coordFormat)]}
          onCopy={copy}
        />
      )}
      {measurement.bearings && (
        <ValueTiles
          title={t("measure.tools.partCircle")}
          texts={[measurement.bearings.map((bearing) => angleText(format, bearing, 1)).join(" – ")]}
          onCopy={copy}
        />
      )}
    </CardModal>
  );
}

/**
 * Every size of `measurement` (any complete shape) in every unit, with its quantities, edges and corners. A saved one
 * takes changes to its details itself, and any other through `onChange`, if it has that.
 */
export default function DetailsModal({ isVisible, ...details }) {
  return isVisible ? <OpenDetails {...details} /> : null;
}
