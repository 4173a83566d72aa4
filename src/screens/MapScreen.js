import { useIsFocused } from "@react-navigation/native";
import { useRef, useState } from "react";
import { useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import NoticeSpot from "../components/common/messages/NoticeSpot";
import { useSteadyCallback } from "../components/common/useSteadyCallback";
import LocateButton from "../components/map/LocateButton";
import MapHeader from "../components/home/MapHeader";
import MapSurface from "../components/map/MapSurface";
import MeasurementSheet from "../components/home/MeasurementSheet";
import ScaleBar from "../components/map/ScaleBar";
import ShapeLegend from "../components/measurements/ShapeLegend";
import { useLayers } from "../components/map/useLayers";
import { useFirstPosition } from "../components/home/useFirstPosition";
import { useMapSelection } from "../components/home/useMapSelection";
import { usePins } from "../components/home/usePins";
import { useSavedShapes } from "../components/measurements/useSavedShapes";
import { useSharedViewpoint } from "../components/home/useSharedViewpoint";
import PlaceSheet from "../components/places/PlaceSheet";
import NearbyWebcams from "../components/webcams/NearbyWebcams";
import { useLocationStore, useLocationUpdates } from "../state/gps/locationStore";

const STREET_ZOOM = 16;

export default function MapScreen({ route }) {
  const map = useRef(null);
  const { top, left, right } = useSafeAreaInsets();
  const [size, setSize] = useState(useWindowDimensions());
  const [sheetHeight, setSheetHeight] = useState(0);
  const { viewpoint, viewpointProps } = useSharedViewpoint(map);
  const selection = useMapSelection(map, { request: route.params, viewpoint, size, topInset: top, sheetHeight });
  const { place, measurement } = selection;
  const { shapes, inView } = useSavedShapes(viewpoint, size, measurement?.id);
  const pins = usePins(viewpoint, size, place);
  const layers = useLayers();
  const isFocused = useIsFocused();
  const fix = useLocationStore((state) => (isFocused ? state.fix : null));
  useLocationUpdates(isFocused);
  useFirstPosition(map, route.params ? null : fix, STREET_ZOOM);
  const hasSheet = Boolean(place || measurement);
  const openMeasurement = useSteadyCallback(selection.openMeasurement);
  const showFix = useSteadyCallback(({ lat, lng }) =>
    map.current.flyTo({ lat, lng, zoom: Math.max(viewpoint.zoom, STREET_ZOOM) }),
  );

  return (
    <View className="flex-1 bg-page" onLayout={({ nativeEvent: { layout } }) => layout.height > 0 && setSize(layout)}>
      <MapSurface
        ref={map}
        {...viewpointProps}
        {...layers}
        shapes={shapes}
        pins={pins}
        userFix={fix}
        creditInset={hasSheet ? sheetHeight : 0}
        onPress={selection.close}
        onLongPress={selection.dropPin}
        onPinPress={(id) => selection.followPin(pins.find((pin) => pin.id === id))}
      />
      <View
        pointerEvents="box-none"
        className="flex-1"
        style={{ paddingTop: top, paddingLeft: left, paddingRight: right }}
      >
        <MapHeader />
        <View pointerEvents="box-none" className="mb-11 mt-2 grow flex-row items-end gap-2 px-3">
          <View pointerEvents="box-none" className="flex-1 items-start gap-2">
            <NoticeSpot />
            {!hasSheet && <ShapeLegend measurements={inView} onPick={openMeasurement} />}
            <ScaleBar viewpoint={viewpoint} />
          </View>
          <LocateButton onLocate={showFix} />
        </View>
        {hasSheet && (
          <View
            pointerEvents="box-none"
            className="shrink"
            onLayout={({ nativeEvent: { layout } }) => layout.height > 0 && setSheetHeight(layout.height)}
          >
            {place && (
              <PlaceSheet place={place} onClose={selection.close}>
                <NearbyWebcams place={place} />
              </PlaceSheet>
            )}
            {measurement && <MeasurementSheet measurement={measurement} onClose={selection.close} />}
          </View>
        )}
      </View>
    </View>
  );
}
