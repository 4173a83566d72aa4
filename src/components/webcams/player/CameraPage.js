import { useFreshWebcam } from "../../../state/webcamQueries";
import Stage from "./Stage";
import StillPage from "./StillPage";
import VideoPage from "./VideoPage";

/** A camera in the pager. Only an open one holds a player; the others show their thumbnail. */
export default function CameraPage({ camera: listed, isOpen, ...page }) {
  const camera = useFreshWebcam(listed, isOpen && page.isCurrent);
  if (!isOpen) return <Stage camera={camera} standing={null} />;
  const Page = camera.media === "still" ? StillPage : VideoPage;
  return <Page camera={camera} {...page} />;
}
