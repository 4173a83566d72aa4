import { useIsFocused } from "@react-navigation/native";
import { useCallback, useImperativeHandle, useLayoutEffect, useMemo, useRef, useState } from "react";
import { View } from "react-native";
import { useTranslation } from "../../state/languageStore";
import { mapCredit } from "./mapCredit";
import { baseMapStyle } from "./web/baseMapStyle";
import GroundAnchors from "./web/GroundAnchors";
import MapCaption from "./web/MapCaption";
import { createWebMap } from "./web/webMap";

const NONE = [];

/** The web's half of the map. MapSurface.js describes the props. */
export default function MapSurface({
  ref,
  initialCamera,
  mapType = "standard",
  buildings3d = false,
  isFlat = false,
  isPanEnabled = true,
  shapes = NONE,
  pins = NONE,
  userFix,
  creditInset = 0,
  testID = "map",
  ...listeners
}) {
  const { t, language } = useTranslation();
  const isFocused = useIsFocused();
  const frame = useRef(null);
  const [hasGround, setHasGround] = useState(true);
  const [map] = useState(() => createWebMap(initialCamera));
  const isTilted = buildings3d && !isFlat;
  const isDark = mapType !== "standard";
  const style = useMemo(
    () =>
      baseMapStyle({
        theme: isDark ? "dark" : "light",
        hasLabels: mapType !== "satellite",
        buildings3d: isTilted,
        language,
      }),
    [isDark, mapType, isTilted, language],
  );
  const label = t("common.tabs.Map");

  useLayoutEffect(() => map.listen({ ...listeners, onGroundChange: setHasGround }), [map, listeners]);
  useLayoutEffect(() => map.mount(frame.current), [map]);
  // A hidden map is told nothing, so it draws nothing.
  useLayoutEffect(() => {
    if (isFocused) map.show({ style, shapes, label, isDark, isTilted, isFlat, isPanEnabled });
  }, [map, isFocused, style, shapes, label, isDark, isTilted, isFlat, isPanEnabled]);
  useImperativeHandle(ref, () => map.controls, [map]);
  const handlePinPress = useCallback((id) => map.emit("onPinPress", id), [map]);

  const note = hasGround ? isDark && t("map.satelliteNeedsKey") : t("map.noWebGl");
  return (
    <View ref={frame} testID={testID} className="absolute inset-0">
      <GroundAnchors map={map} pins={pins} userFix={userFix} onPinPress={listeners.onPinPress && handlePinPress} />
      <MapCaption credit={mapCredit(mapType)} note={note} inset={creditInset} />
    </View>
  );
}
