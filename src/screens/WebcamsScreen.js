import Page from "../components/common/Page";

export default function WebcamsScreen() {
  return <Page title="Webcams" />;
}
