// Both watches call back with { magnetic, trueNorth } in degrees, `trueNorth` being null where it is unknown,
// and return a function that stops them.
import { watchHeadingAsync } from "expo-location";
import { Accelerometer, Magnetometer } from "expo-sensors";
import { Platform } from "react-native";
import { magneticHeading } from "../../utils/gps/heading";
import { wrapHeading } from "../../utils/math";

const SENSOR_INTERVAL_MS = 100;

/** Needs the location permission. */
export function watchTrueHeading(onHeading) {
  // Both systems give -1 for an unknown true heading. Android also gives real ones below zero.
  const started = watchHeadingAsync(({ trueHeading, magHeading }) =>
    onHeading({ magnetic: magHeading, trueNorth: trueHeading === -1 ? null : wrapHeading(trueHeading) }),
  ).catch(() => null);
  return () => started.then((subscription) => subscription?.remove());
}

export function watchMagneticHeading(onHeading) {
  // At rest, Android's accelerometer points up and iOS's points down.
  const sign = Platform.OS === "ios" ? -1 : 1;
  let up = { x: 0, y: 0, z: 1 };
  Accelerometer.setUpdateInterval(SENSOR_INTERVAL_MS);
  Magnetometer.setUpdateInterval(SENSOR_INTERVAL_MS);
  const subscriptions = [
    Accelerometer.addListener(({ x, y, z }) => {
      up = { x: sign * x, y: sign * y, z: sign * z };
    }),
    Magnetometer.addListener((field) => {
      const magnetic = magneticHeading(field, up);
      if (magnetic !== null) onHeading({ magnetic, trueNorth: null });
    }),
  ];
  return () => subscriptions.forEach((subscription) => subscription.remove());
}
