import { useFreshWebcam } from "../../../state/webcams/webcamQueries";
import Stage from "./Stage";
import StillPage from "./StillPage";
import VideoPage from "./VideoPage";

function OpenPage({ camera: listed, ...page }) {
  const { camera, verdict, failure, recheck } = useFreshWebcam(listed);
  const Page = camera.media === "still" ? StillPage : VideoPage;
  const comesFromBackend = camera.media === "still" || camera.tags.includes("sample");
  return (
    <Page
      camera={camera}
      verdict={verdict}
      recheck={recheck}
      backendFailure={comesFromBackend ? failure : undefined}
      {...page}
    />
  );
}

/** A camera in the pager. Only an open one holds a player; the others show their thumbnail. */
export default function CameraPage({ isOpen, ...page }) {
  return isOpen ? <OpenPage {...page} /> : <Stage camera={page.camera} standing={null} />;
}
