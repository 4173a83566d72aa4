import { View } from "react-native";
import MapSurface from "../components/map/MapSurface";
import { rememberCamera, useCameraStore } from "../state/cameraStore";

export default function MapScreen() {
  const camera = useCameraStore((state) => state.camera);
  return (
    <View className="flex-1">
      <MapSurface initialCamera={camera} onCameraIdle={rememberCamera} />
    </View>
  );
}
