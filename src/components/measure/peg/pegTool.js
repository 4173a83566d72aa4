import { haptics } from "../../../services/device/haptics";
import { shownShapes } from "../../../state/divide/division";
import { currentDrawing } from "../../../state/measure/drawingStore";
import { currentViewport } from "../../../state/measure/measureViewStore";
import { choosePeg, startPegging, usePegStore } from "../../../state/measure/pegStore";
import { gapBetween } from "../../../utils/geo/plane";
import { nearestPeg } from "../../../utils/measure/peg/peg";
import { onFirstUse } from "../../common/onFirstUse";

const PegMarks = onFirstUse(() => require("./PegMarks").default);
const PegRows = onFirstUse(() => require("./PegRows").default);

// Nothing else here takes a tap, so a thumb may miss by this much.
const REACH = 44;

function touchToChoose(_scene, spot) {
  function onTap() {
    const { project } = currentViewport();
    const { index, gap } = nearestPeg(usePegStore.getState().pegs, (peg) => gapBetween(project(peg), spot));
    if (gap > REACH) return;
    choosePeg(index);
    haptics.light();
  }
  return { onTap };
}

export const pegTool = {
  name: "peg",
  icon: "flag-outline",
  isOffered: ({ points }) => points.length > 0,
  needsLocation: true,
  start: () => startPegging(shownShapes(currentDrawing())),
  Panel: PegRows,
  Overlay: PegMarks,
  touch: touchToChoose,
  isExclusive: true,
};
