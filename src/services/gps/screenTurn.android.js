// Some tablets are built lying on their side, so "landscape" does not say how far the screen has turned. This does.
import { DeviceMotion } from "expo-sensors";

const INTERVAL_MS = 300;

export function watchScreenTurn(onTurn) {
  DeviceMotion.setUpdateInterval(INTERVAL_MS);
  const subscription = DeviceMotion.addListener(({ orientation }) => onTurn(orientation));
  return () => subscription.remove();
}
