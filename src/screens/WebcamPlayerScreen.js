import { useEffect } from "react";
import Player from "../components/webcams/player/Player";
import { useWebcamQueue } from "../state/webcams/useWebcamQueue";

export default function WebcamPlayerScreen({ navigation, route }) {
  // From iOS 26 a swipe anywhere goes back, which here means the previous camera. The edge still goes back.
  useEffect(() => navigation.setOptions({ fullScreenGestureEnabled: false }), [navigation]);
  return <Player queue={useWebcamQueue(route.params)} />;
}
