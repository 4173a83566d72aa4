import { haptics } from "../../../../services/device/haptics";
import { currentDrawing, editDrawing } from "../../../../state/measure/drawingStore";
import { currentViewport, useMeasureViewStore } from "../../../../state/measure/measureViewStore";
import { startTool, stopTool } from "../../../../state/measure/toolStore";
import { activePoints, isPolygon, withActivePoints } from "../../../../utils/measure/drawing";
import { rectangleBetween } from "../../../../utils/measure/exact/rectangle";
import { onFirstUse } from "../../../common/onFirstUse";
import { isOnCredit } from "../../../map/touchProps";
import { tappedPoint } from "../../touch/beginTouch";

const RectangleRows = onFirstUse(() => require("./RectangleRows").default);

// In screen points. A thinner one is a slip of the finger.
const THINNEST = 6;

function addCorner(scene, spot, first) {
  const point = tappedPoint(scene, spot);
  if (!first) {
    haptics.medium();
    return startTool(rectangleTool(point));
  }
  const [a, b] = [first, point].map(currentViewport().project);
  if (Math.min(Math.abs(a.x - b.x), Math.abs(a.y - b.y)) < THINNEST) return haptics.error();
  stopTool();
  editDrawing((drawing) => withActivePoints(drawing, rectangleBetween(first, point)));
  haptics.medium();
}

/** The `tapped` first corner waits here, so that the whole rectangle is one step. The drawing's only corner serves too. */
export const rectangleTool = (tapped) => ({
  name: "rectangle",
  icon: "square-outline",
  isOffered: (drawing) => isPolygon(drawing) && activePoints(drawing).length <= 1,
  touch: (scene, spot) =>
    isOnCredit(spot, useMeasureViewStore.getState())
      ? {}
      : { onTap: () => addCorner(scene, spot, tapped ?? activePoints(currentDrawing())[0]) },
  layOut(drawing, viewport) {
    const first = tapped ?? activePoints(drawing)[0];
    return { handles: first ? [{ type: "corner", ...viewport.project(first) }] : [], labels: [], guides: [] };
  },
  Panel: ({ mapRef }) => <RectangleRows mapRef={mapRef} tapped={tapped} />,
});
