// The land tools' rows of the tool table. Each is active for as long as the drawing holds its division.
import { translate } from "../../../state/app/languageStore";
import { postNotice } from "../../../state/app/noticeStore";
import { useSettingsStore } from "../../../state/app/settingsStore";
import { loadGeometry } from "../../../state/divide/division";
import { editDrawing } from "../../../state/measure/drawingStore";
import { startTool } from "../../../state/measure/toolStore";
import { useMeasurementsStore } from "../../../state/saved/measurementsStore";
import { beginDivision, equalShares } from "../../../utils/divide/division";
import { kindOf } from "../../../utils/geo/shape";
import { endCutOut, isComplete } from "../../../utils/measure/drawing";
import { figuresOf } from "../../../utils/measure/figures";
import { sizeOf, smallerUnit } from "../../../utils/units/units";
import { onFirstUse } from "../../common/onFirstUse";
import { layOutDivision } from "./canvas/layOutDivision";
import { touchDivision } from "./canvas/touchDivision";

const CutHandles = onFirstUse(() => require("./canvas/CutHandles").default);
const DividePanel = onFirstUse(() => require("./panel/DividePanel").default);

const USUAL_STRIP_M = 3;
const hasArea = (drawing) => kindOf(drawing).hasArea;

/** A round distance in the user's unit, which leaves most of a small plot standing. */
function firstDistance(drawing) {
  const { lengthUnit } = useSettingsStore.getState();
  const unitM = sizeOf(smallerUnit(lengthUnit) ?? lengthUnit);
  const meters = Math.min(USUAL_STRIP_M, Math.sqrt(figuresOf(drawing).areaM2 || Infinity) / 10);
  return Number((meters / unitM).toPrecision(1)) * unitM;
}

/** With no other area saved, the other shape has to be drawn. */
function noOthers({ measurementId }) {
  const { measurements } = useMeasurementsStore.getState();
  return { others: [], isDrawing: !measurements.some((own) => own.id !== measurementId && hasArea(own)) };
}

const row = (name, icon, isOffered, settingsFor) => ({
  name,
  icon,
  isOffered,
  canUse: isComplete,
  load: loadGeometry,
  start: () => editDrawing((drawing) => beginDivision({ tool: name, ...settingsFor(drawing) })(endCutOut(drawing))),
  isImplied: ({ division }) => division?.tool === name,
  isExclusive: true,
  Panel: DividePanel,
  layOut: layOutDivision,
  Overlay: CutHandles,
  touch: touchDivision,
});

export const splitTool = { ...row("split", "grid-outline", hasArea, () => equalShares(2)), isQuick: true };

/** Splits the drawing, for a shape that was opened in order to be split. */
export const startSplit = () =>
  loadGeometry().then(
    () => startTool(splitTool),
    () => postNotice(translate("common.offlineHelp")),
  );

export const COMBINE_TOOLS = [
  row("merge", "git-merge-outline", hasArea, noOthers),
  row("subtract", "remove-circle-outline", hasArea, noOthers),
  row("offset", "contract-outline", hasArea, (drawing) => ({ isOutward: false, meters: firstDistance(drawing) })),
  row(
    "widen",
    "expand-outline",
    (drawing) => !hasArea(drawing),
    (drawing) => ({ meters: firstDistance(drawing) }),
  ),
];
