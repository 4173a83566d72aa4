import Page from "../components/common/Page";

export default function LandmarksScreen() {
  return <Page title="Landmarks" />;
}
