import WebcamBrowser from "../components/webcams/browser/WebcamBrowser";

export default function WebcamsScreen() {
  return <WebcamBrowser />;
}
