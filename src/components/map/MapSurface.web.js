import { useIsFocused } from "@react-navigation/native";
import { memo, useCallback, useImperativeHandle, useLayoutEffect, useRef, useState } from "react";
import { useWindowDimensions, View } from "react-native";
import { useTranslation } from "../../state/app/languageStore";
import GroundAnchors from "./web/GroundAnchors";
import MapCaption from "./web/MapCaption";
import { useGround } from "./web/useGround";
import { createWebMap } from "./web/webMap";

const NONE = [];

const MapFrame = memo(function MapFrame({
  map,
  ref,
  initialViewpoint,
  mapType = "standard",
  traffic = false,
  buildings3d = false,
  isFlat = false,
  isPanEnabled = true,
  pins = NONE,
  userFix,
  creditInset = 0,
  testID = "map",
  ...listeners
}) {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const frame = useRef(null);
  const [ground, setGround] = useState("drawn");
  const isTilted = buildings3d && !isFlat;
  const size = useWindowDimensions();
  const [restingViewpoint, setRestingViewpoint] = useState(initialViewpoint);
  const view = { viewpoint: restingViewpoint, size };
  const { style, credit, note, isDark } = useGround({ mapType, traffic, isTilted, view, isActive: isFocused });
  const label = t("common.tabs.Map");

  useLayoutEffect(() => {
    function onViewpointIdle(viewpoint) {
      setRestingViewpoint(viewpoint);
      listeners.onViewpointIdle?.(viewpoint);
    }
    map.listen({ ...listeners, onViewpointIdle, onGroundChange: setGround });
  }, [map, listeners]);
  useLayoutEffect(() => map.mount(frame.current), [map]);
  // A hidden map is told nothing, so it draws nothing.
  useLayoutEffect(() => {
    if (isFocused) map.show({ style, label, isDark, isTilted, isFlat, isPanEnabled });
  }, [map, isFocused, style, label, isDark, isTilted, isFlat, isPanEnabled]);
  useImperativeHandle(ref, () => map.controls, [map]);
  const handlePinPress = useCallback((id) => map.emit("onPinPress", id), [map]);

  return (
    <View ref={frame} testID={testID} className="absolute inset-0">
      <GroundAnchors map={map} pins={pins} userFix={userFix} onPinPress={listeners.onPinPress && handlePinPress} />
      <MapCaption
        credit={ground !== "noWebGl" && credit}
        note={ground === "drawn" ? note : t(`map.${ground}`)}
        inset={creditInset}
      />
    </View>
  );
});

/** The web's half of the map. MapSurface.js describes the props. A change of the shapes alone renders nothing. */
export default function MapSurface({ shapes = NONE, ...props }) {
  const isFocused = useIsFocused();
  const [map] = useState(() => createWebMap(props.initialViewpoint));
  useLayoutEffect(() => {
    if (isFocused) map.show({ shapes });
  }, [map, isFocused, shapes]);
  return <MapFrame map={map} {...props} />;
}
