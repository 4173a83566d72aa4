// Every tool of the Measure screen. A row needs `name` (its title is measure.tools.NAME, or `titleKey`) and `icon`:
//
//   isOffered(drawing)   it suits this kind of drawing; a tool stops once this is false
//   canUse(drawing)      it can start now, and is shown only then
//   isQuick              it is on the panel itself, not in the menu
//   needsLocation        the permission is asked for first
//   load()               imports the rest of a heavy tool's row, as a default export
//   Dialog               opens over the screen, with { isVisible, mapRef, onDismiss }; the active tool stays
//   run()                does all its work at once; the active tool stays
//   start(), stop()      run as it becomes the active tool, and however it ends
//   isImplied(drawing)   it is active while this holds and no other is, and `leave()` edits the drawing to end it
//   hintKey, Panel       a line with a way out, or its own rows ({ mapRef }), in place of the kind picker
//   isExclusive          its Panel is the whole panel, and the drawing has no handles and takes no touches
//   touch(scene, spot)   gives a touch's callbacks in place of the drawing's (see touch/beginTouch.js)
//   showsPoints          the favorites in view have their pins
//   layOut(drawing, viewport, labelOptions)   its own { handles, labels, guides, numbers? }, in place of the drawing's
//   holdsMap             one finger never pans the map
//   Overlay              draws in the sheet that follows the map, with { viewport, color }
import { editDrawing } from "../../../state/measure/drawingStore";
import { finishWalk, startWalk } from "../../../state/measure/walkStore";
import { kindOf } from "../../../utils/geo/shape";
import { beginCutOut, endCutOut, isComplete, isPolygon, roomIn } from "../../../utils/measure/drawing";
import { onFirstUse } from "../../common/onFirstUse";
import { COMBINE_TOOLS, splitTool } from "../divide/divideTools";
import { pegTool } from "../peg/pegTool";
import { EXACT_TOOLS } from "./exactTools";
import { pointTool } from "./point/pointTool";
import { touchToTrace } from "./trace/touchToTrace";

const PositionRows = onFirstUse(() => require("../gps/PositionRows").default);
const WalkRows = onFirstUse(() => require("../gps/WalkRows").default);
const TypedPointModal = onFirstUse(() => require("./typed/TypedPointModal").default);
const DrawingDetailsModal = onFirstUse(() => require("./DrawingModals").DrawingDetailsModal);
const DrawingShareModal = onFirstUse(() => require("./DrawingModals").DrawingShareModal);

const hasRoom = (drawing) => roomIn(drawing) > 0;
const hasCorners = (drawing) => kindOf(drawing).hasCorners;

export const TOOLS = [
  {
    name: "cutOut",
    icon: "cut-outline",
    isOffered: isPolygon,
    canUse: isComplete,
    start: () => editDrawing(beginCutOut),
    isImplied: (drawing) => drawing.activeRing > 0,
    leave: () => editDrawing(endCutOut),
    hintKey: "measure.hint.cutOut",
    isQuick: true,
  },
  splitTool,
  ...EXACT_TOOLS,
  ...COMBINE_TOOLS,
  {
    name: "trace",
    icon: "brush-outline",
    isOffered: hasCorners,
    canUse: hasRoom,
    hintKey: "measure.hint.trace",
    touch: touchToTrace,
    holdsMap: true,
  },
  { name: "type", icon: "keypad-outline", canUse: hasRoom, Dialog: TypedPointModal },
  { name: "position", icon: "location-outline", canUse: hasRoom, needsLocation: true, Panel: PositionRows },
  {
    name: "walk",
    icon: "walk-outline",
    isOffered: hasCorners,
    // A walked outline is not held to the limit on corners.
    canUse: (drawing) => hasRoom(drawing) || isPolygon(drawing),
    needsLocation: true,
    start: startWalk,
    stop: finishWalk,
    Panel: WalkRows,
    isQuick: true,
    isExclusive: true,
  },
  pointTool,
  pegTool,
  {
    name: "details",
    icon: "list-outline",
    titleKey: "saved.details.title",
    canUse: isComplete,
    Dialog: DrawingDetailsModal,
  },
  {
    name: "share",
    icon: "share-outline",
    titleKey: "saved.share",
    canUse: isComplete,
    Dialog: DrawingShareModal,
    isQuick: true,
  },
];
