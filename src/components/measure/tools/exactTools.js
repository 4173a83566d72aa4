// The rows of the tool table that make a shape exact.
import { kindOf } from "../../../utils/geo/shape";
import { activePoints, isComplete } from "../../../utils/measure/drawing";
import { onFirstUse } from "../../common/onFirstUse";
import { duplicateTool } from "./move/duplicateTool";
import { moveTool } from "./move/moveTool";
import { rectangleTool } from "./rectangle/rectangleTool";

const PartCircleModal = onFirstUse(() => require("./circle/PartCircleModal").default);
const CornersModal = onFirstUse(() => require("./paste/CornersModal").default);
const DeedModal = onFirstUse(() => require("./paste/DeedModal").default);

const hasCorners = (drawing) => kindOf(drawing).hasCorners;

export const EXACT_TOOLS = [
  rectangleTool(),
  {
    name: "corners",
    icon: "clipboard-outline",
    isOffered: hasCorners,
    canUse: (drawing) => activePoints(drawing).length === 0,
    Dialog: CornersModal,
  },
  {
    name: "deed",
    icon: "document-text-outline",
    isOffered: hasCorners,
    canUse: ({ points }) => points.length <= 1,
    Dialog: DeedModal,
  },
  {
    name: "partCircle",
    icon: "pie-chart-outline",
    isOffered: (drawing) => !hasCorners(drawing),
    canUse: isComplete,
    Dialog: PartCircleModal,
  },
  moveTool(),
  duplicateTool,
];
