import { useMemo } from "react";
import { View } from "react-native";
import { useDrawing } from "../../state/measure/drawingStore";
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

/** The buttons that float at the right. The last one finds land, finds the drawing, or hides its labels. */
export default function SideButtons({ mapRef }) {
  const { t } = useTranslation();
  const drawing = useDrawing();
  const mapType = useCanvasMapType();
  const isUnfound = useIsLandUnfound();
  const search = useLandSearch();
  const viewpoint = useMeasureViewStore((state) => state.restingViewpoint);
  const size = useMeasureViewStore((state) => state.size);
  const showLabels = useMeasureOptionsStore((state) => state.showLabels);
  const isInView = useMemo(() => {
    const viewport = viewportOf(viewpoint, size);
    return drawing.points.some((point) => isOnScreen(viewport.project(point), viewport));
  }, [drawing, viewpoint, size]);

  return (
    <View pointerEvents="box-none" className="gap-2">
      <LocateButton onLocate={(fix) => mapRef.current.flyTo(viewpointAt(fix))} />
      <LayerButton ownChoice={isPolygon(drawing) ? { mapType, ...AREA_LAYERS } : undefined} />
      {drawing.points.length === 0 ? (
        !isUnfound && <RoundButton look="glass" icon="search" label={t("places.search")} onPress={search} />
      ) : !isInView ? (
        <RoundButton
          look="glass"
          icon="scan-outline"
          label={t("measure.showDrawing")}
          onPress={() => mapRef.current.flyTo(viewpointFor(drawing))}
        />
      ) : (
        <RoundButton
          look="glass"
          icon={showLabels ? "eye-outline" : "eye-off-outline"}
          label={t(showLabels ? "measure.hideLabels" : "measure.showLabels")}
          onPress={() => setMeasureOptions({ showLabels: !showLabels })}
        />
      )}
    </View>
  );
}
