import { View } from "react-native";
import { currentDrawing, useDrawingStore } from "../../state/measure/drawingStore";
import { useTranslation } from "../../state/app/languageStore";
import { setMeasureOptions, useMeasureOptionsStore } from "../../state/measure/measureOptionsStore";
import { useMeasureViewStore, viewportOf } from "../../state/measure/measureViewStore";
import { isOnScreen } from "../../utils/geo/screenEdges";
import { isPolygon } from "../../utils/measure/drawing";
import RoundButton from "../common/RoundButton";
import LayerButton from "../map/LayerButton";
import LocateButton from "../map/LocateButton";
import { viewpointAt, viewpointFor } from "./canvas/framing";
import { useCanvasMapType } from "./canvas/useCanvasMapType";
import { useIsLandUnfound, useLandSearch } from "./find/useLandSearch";

const AREA_LAYERS = { freeType: "satellite", onChoose: (areaMapType) => setMeasureOptions({ areaMapType }) };

/** Finds land, finds the drawing, or hides its labels. */
function DrawingButton({ mapRef }) {
  const { t } = useTranslation();
  const isBlank = useDrawingStore((state) => state.present.points.length === 0);
  const isUnfound = useIsLandUnfound();
  const search = useLandSearch();
  const showLabels = useMeasureOptionsStore((state) => state.showLabels);
  const viewpoint = useMeasureViewStore((state) => state.restingViewpoint);
  const size = useMeasureViewStore((state) => state.size);
  const viewport = viewportOf(viewpoint, size);
  const isInView = useDrawingStore(({ present }) =>
    present.points.some((point) => isOnScreen(viewport.project(point), viewport)),
  );

  if (isBlank)
    return !isUnfound && <RoundButton look="glass" icon="search" label={t("places.search")} onPress={search} />;
  if (!isInView) {
    const showDrawing = () => mapRef.current.flyTo(viewpointFor(currentDrawing()));
    return <RoundButton look="glass" icon="scan-outline" label={t("measure.showDrawing")} onPress={showDrawing} />;
  }
  return (
    <RoundButton
      look="glass"
      icon={showLabels ? "eye-outline" : "eye-off-outline"}
      label={t(showLabels ? "measure.hideLabels" : "measure.showLabels")}
      onPress={() => setMeasureOptions({ showLabels: !showLabels })}
    />
  );
}

/** The buttons that float at the right. */
export default function SideButtons({ mapRef }) {
  const isArea = useDrawingStore((state) => isPolygon(state.present));
  const mapType = useCanvasMapType();
  return (
    <View pointerEvents="box-none" className="gap-2">
      <LocateButton onLocate={(fix) => mapRef.current.flyTo(viewpointAt(fix))} />
      <LayerButton ownChoice={isArea ? { mapType, ...AREA_LAYERS } : undefined} />
      <DrawingButton mapRef={mapRef} />
    </View>
  );
}
