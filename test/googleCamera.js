// Google's camera, for the map's double. It shares no geometry with the app, so it can show a wrong assumption there.
import { Platform } from "react-native";
import { runDue } from "./betweenSteps";

const FLIGHT_FRAMES = 3;
const toNorthing = (latitude) => Math.log(Math.tan(Math.PI / 4 + (latitude * Math.PI) / 360));
const toLatitude = (northing) => (Math.atan(Math.exp(northing)) * 360) / Math.PI - 90;
const within180 = (longitude) => ((longitude + 540) % 360) - 180;

/** The padded view's box: its mean latitude, on Android a negative span across the antimeridian, and never a zoom. */
function regionOf({ center, zoom }, { width, height }) {
  const turnsPerPoint = 2 ** -(zoom + 8);
  const [south, north] = [-1, 1].map((side) =>
    toLatitude(toNorthing(center.latitude) + side * Math.PI * height * turnsPerPoint),
  );
  const span = 360 * width * turnsPerPoint;
  const isAcross = Math.abs(within180(center.longitude)) + span / 2 > 180;
  return {
    latitude: (south + north) / 2,
    longitude: center.longitude,
    latitudeDelta: north - south,
    longitudeDelta: Platform.OS === "android" && isAcross ? span - 360 : span,
  };
}

function partWay(from, to, share) {
  const mix = (a, b) => a + (b - a) * share;
  const [a, b] = [from.center, to.center];
  const center = { latitude: mix(a.latitude, b.latitude), longitude: mix(a.longitude, b.longitude) };
  return { ...to, center, zoom: mix(from.zoom, to.zoom) };
}

/** Events come after the call that caused them, and a flight takes some frames, which any other move cuts short. */
export function createGoogleCamera(position, { paddedSize, emit }) {
  let moveCount = 0;

  async function move(target, { frames = 1, isGesture = false } = {}) {
    const [id, from, to] = [++moveCount, position, { ...position, ...target }];
    const report = (name) => runDue(() => emit(name, regionOf(position, paddedSize()), { isGesture }));
    if (frames === 1) position = { ...to, zoom: Math.min(to.zoom, 21) };
    for (let frame = 1; frame <= frames; frame++) {
      await null;
      if (id !== moveCount) return;
      if (frames > 1) position = frame === frames ? to : partWay(from, to, frame / frames);
      report("onRegionChange");
    }
    if (id === moveCount) report("onRegionChangeComplete");
  }

  return {
    position: () => position,
    move,
    fly: (target) => move(target, { frames: FLIGHT_FRAMES }),
    /** Takes up a saved position, and reports it before the app has had a chance to render. */
    restore(saved) {
      moveCount++;
      position = saved;
      emit("onRegionChangeComplete", regionOf(position, paddedSize()), { isGesture: false });
    },
  };
}
