import { useIsFocused } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import { useMemo } from "react";
import { View } from "react-native";
import { useDrawing } from "../../../state/measure/drawingStore";
import { useLocationStore, useLocationUpdates } from "../../../state/gps/locationStore";
import { useMeasureViewStore } from "../../../state/measure/measureViewStore";
import { useToolStore } from "../../../state/measure/toolStore";
import { shapeColor } from "../../../theme/shapeColor";
import { mapShapesOf } from "../../../utils/measure/drawing";
import MapSurface from "../../map/MapSurface";
import { usePointPins } from "../group/usePointPins";
import { divisionShapes } from "../divide/canvas/divisionShapes";
import LiveLayer from "../overlay/live/LiveLayer";
import RestingLayer from "../overlay/RestingLayer";
import { useActiveTool } from "../tools/useActiveTool";
import { useCanvasMapType } from "./useCanvasMapType";
import { useCanvasTouches } from "../touch/useCanvasTouches";
import { useLabelOptions } from "../overlay/useLabelOptions";
import { useCanvasViewpoint } from "./useCanvasViewpoint";

const asEdited = (shape) => ({ ...shape, isEdited: true });

/** The map with the drawing on it. `saved` holds the saved `shapes` to draw and those `inView` to snap to. */
export default function MeasureCanvas({ mapRef, pins, saved }) {
  const drawing = useDrawing();
  const tool = useActiveTool();
  const toolShapes = useToolStore((state) => state.shapes);
  const pointPins = usePointPins(tool);
  const allPins = useMemo(() => [...pins, ...pointPins], [pins, pointPins]);
  const mapType = useCanvasMapType();
  const isFocused = useIsFocused();
  const fix = useLocationStore((state) => (isFocused ? state.fix : null));
  const bottom = useMeasureViewStore((state) => state.bottom);
  const isLaidOut = useMeasureViewStore((state) => state.isLaidOut);
  const labelOptions = useLabelOptions();
  const viewpointProps = useCanvasViewpoint(mapRef);
  const touchProps = useCanvasTouches(mapRef, tool, saved.inView, labelOptions);
  useLocationUpdates(isFocused);

  const color = shapeColor({ kind: drawing.kind });
  const own = useMemo(() => {
    const pieces = divisionShapes(drawing);
    const outlines = mapShapesOf(drawing).map((shape) => ({ ...shape, color, isGlowing: pieces.length === 0 }));
    return [...outlines, ...pieces].map(asEdited);
  }, [drawing, color]);
  const tools = useMemo(() => toolShapes.map(asEdited), [toolShapes]);
  const shapes = useMemo(() => [...saved.shapes, ...own, ...tools], [saved.shapes, own, tools]);

  return (
    <View testID="measure-canvas" collapsable={false} className="absolute inset-0 overflow-hidden" {...touchProps}>
      <MapSurface
        ref={mapRef}
        testID="measure-map"
        isFlat
        mapType={mapType}
        shapes={shapes}
        pins={allPins}
        userFix={fix}
        creditInset={bottom}
        {...viewpointProps}
      />
      {isFocused && mapType !== "standard" && <StatusBar style="light" />}
      {isLaidOut && <RestingLayer drawing={drawing} tool={tool} color={color} labelOptions={labelOptions} />}
      <LiveLayer color={color} />
    </View>
  );
}
