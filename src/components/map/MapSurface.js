import { Fragment, useImperativeHandle, useRef } from "react";
import { StyleSheet, View } from "react-native";
import MapView, { Circle, PROVIDER_GOOGLE } from "react-native-maps";
import { buildSettings } from "../../services/device/device";
import { useTranslation } from "../../state/app/languageStore";
import { MAX_ZOOM } from "../../utils/geo/viewport";
import StatusMessage from "../common/messages/StatusMessage";
import LocationDot from "./LocationDot";
import MapName from "./MapName";
import MapPin from "./MapPin";
import { ACCURACY_FILL } from "./mapStyling";
import { fromLatLng, toLatLng } from "./phone/googleViewpoint";
import GoogleMarker from "./phone/GoogleMarker";
import GoogleShape from "./phone/GoogleShape";
import { useGoogleViewpoint } from "./phone/useGoogleViewpoint";
import { useTapZoomGuard } from "./phone/useTapZoomGuard";

// A tap on one of Google's own places never reaches the map, so a map that is drawn on shows none.
const WITHOUT_PLACES = ["poi", "transit.station"].map((featureType) => ({
  featureType,
  elementType: "labels",
  stylers: [{ visibility: "off" }],
}));

// iOS empties a polygon that changes its place among the others, so the order follows from the keys. Glowing is last.
const keyOf = ({ id, isGlowing }) => `${isGlowing ? 1 : 0} ${id}`;
const byKey = (a, b) => (keyOf(a) < keyOf(b) ? -1 : 1);

/**
 * The map, filling its parent: Google Maps here, MapLibre in MapSurface.web.js, behind the same props.
 *
 * A viewpoint is { lat, lng, zoom } of the view's true centre. `shapes` are { id, …shape, color, isGlowing?, isEdited? },
 * the last for one that changes often, and `pins` { id, lat, lng, color, icon?, count?, label }; a pin with `lines` and
 * a `width` is written out instead.
 * The map is north-up and flat unless `buildings3d` is on; `isFlat`
 * overrules that and turns off zooming by double tap. `creditInset` lifts the credit above a panel.
 * The ref has flyTo(viewpoint), jumpTo(viewpoint), fitPoints(points, padding), setPanEnabled(flag) and snapshot().
 */
export default function MapSurface({
  ref,
  initialViewpoint,
  mapType = "standard",
  traffic = false,
  buildings3d = false,
  isFlat = false,
  isPanEnabled = true,
  shapes = [],
  pins = [],
  userFix,
  creditInset = 0,
  onViewpointChange,
  onViewpointIdle,
  onPress,
  onLongPress,
  onPinPress,
  testID = "map",
}) {
  const { t } = useTranslation();
  const view = useRef(null);
  const isTilted = buildings3d && !isFlat;
  const viewpoint = useGoogleViewpoint(view, {
    initialViewpoint,
    creditInset,
    isTilted,
    onViewpointChange,
    onViewpointIdle,
  });
  const zoomProps = useTapZoomGuard(isFlat);

  useImperativeHandle(ref, () => viewpoint.controls, [viewpoint.controls]);

  // Without a key, Google's view crashes on Android and is not linked on iOS.
  if (!buildSettings().googleMapsKey) {
    return (
      <View testID={testID} className="absolute inset-0 bg-page" style={{ paddingBottom: creditInset }}>
        <StatusMessage icon="key-outline" title={t("map.noKey")} message={t("map.noKeyHelp")} />
      </View>
    );
  }

  function handlePress({ nativeEvent }) {
    if (nativeEvent.action !== "marker-press") onPress?.(fromLatLng(nativeEvent.coordinate));
  }

  return (
    <MapView
      ref={view}
      testID={testID}
      provider={PROVIDER_GOOGLE}
      style={StyleSheet.absoluteFill}
      {...viewpoint.viewProps}
      {...zoomProps}
      mapType={mapType}
      userInterfaceStyle="light"
      customMapStyle={isFlat ? WITHOUT_PLACES : undefined}
      maxZoomLevel={MAX_ZOOM}
      showsTraffic={traffic}
      showsBuildings={isTilted}
      rotateEnabled={isTilted}
      pitchEnabled={isTilted}
      scrollEnabled={isPanEnabled && !viewpoint.isHeld}
      showsCompass={false}
      showsIndoors={false}
      showsMyLocationButton={false}
      toolbarEnabled={false}
      poiClickEnabled={false}
      moveOnMarkerPress={false}
      onPress={handlePress}
      onLongPress={({ nativeEvent }) => onLongPress?.(fromLatLng(nativeEvent.coordinate))}
    >
      {/* When its screen returns, Android draws each shape as it was first mounted. */}
      <Fragment key={viewpoint.readyCount}>
        {[...shapes].sort(byKey).map((shape) => (
          <GoogleShape key={keyOf(shape)} shape={shape} />
        ))}
        {userFix?.accuracyM > 0 && (
          <Circle center={toLatLng(userFix)} radius={userFix.accuracyM} fillColor={ACCURACY_FILL} strokeWidth={0} />
        )}
      </Fragment>
      {userFix && (
        <GoogleMarker point={userFix} anchorY={0.5} label={t("map.myLocation")}>
          <LocationDot />
        </GoogleMarker>
      )}
      {pins.map((pin) => (
        <GoogleMarker
          key={[pin.id, pin.color, pin.icon, pin.count, pin.lines].join()}
          point={pin}
          anchorY={pin.lines ? 0.5 : 1}
          label={pin.label}
          onPress={onPinPress && (() => onPinPress(pin.id))}
        >
          {pin.lines ? <MapName {...pin} /> : <MapPin {...pin} />}
        </GoogleMarker>
      ))}
    </MapView>
  );
}
