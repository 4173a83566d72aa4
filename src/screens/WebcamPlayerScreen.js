import Page from "../components/common/Page";

export default function WebcamPlayerScreen() {
  return <Page title="WebcamPlayer" />;
}
