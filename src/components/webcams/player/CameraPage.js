import { useContext } from "react";
import { View } from "react-native";
import { useOwnWebcam } from "../../../state/webcams/useOwnWebcam";
import { useFreshWebcam } from "../../../state/webcams/webcamQueries";
import { isOwn } from "../../../utils/webcams/ownWebcam";
import Blur from "./Blur";
import { StageLayout } from "./stageLayout";
import StillPage from "./StillPage";
import VideoPage from "./VideoPage";

function ClosedPage({ camera }) {
  return (
    <View className="absolute overflow-hidden" style={useContext(StageLayout).frame}>
      <Blur camera={camera} />
    </View>
  );
}

function MediaPage(page) {
  return page.camera.media === "still" ? <StillPage {...page} /> : <VideoPage {...page} />;
}

function ListedPage(page) {
  const { failure, ...fresh } = useFreshWebcam(page.camera);
  const comesFromBackend = fresh.camera.media === "still" || fresh.camera.tags.includes("sample");
  return <MediaPage {...page} {...fresh} backendFailure={comesFromBackend ? failure : undefined} />;
}

function OwnPage(page) {
  return <MediaPage {...page} {...useOwnWebcam(page.camera)} />;
}

/** A camera in the pager. Only an open one holds a player; the others show their thumbnail. */
export default function CameraPage({ isOpen, ...page }) {
  if (!isOpen) return <ClosedPage camera={page.camera} />;
  return isOwn(page.camera) ? <OwnPage {...page} /> : <ListedPage {...page} />;
}
