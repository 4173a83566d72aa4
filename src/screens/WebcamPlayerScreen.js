import Player from "../components/webcams/player/Player";
import { useWebcamQueue } from "../state/webcams/useWebcamQueue";

export default function WebcamPlayerScreen({ route }) {
  return <Player queue={useWebcamQueue(route.params)} />;
}
