import LinkedCamera from "../components/webcams/player/LinkedCamera";
import Player from "../components/webcams/player/Player";
import { useWebcamQueue } from "../state/webcams/useWebcamQueue";

function ListedCamera({ isTour, ...start }) {
  return <Player queue={useWebcamQueue(start)} startsTouring={isTour} />;
}

/** Opens on a list for `useWebcamQueue`, or on the `linkedId` of a shared link. */
export default function WebcamPlayerScreen({ route: { params } }) {
  return params.linkedId ? <LinkedCamera id={params.linkedId} /> : <ListedCamera {...params} />;
}
