import Page from "../components/common/Page";

export default function MapScreen() {
  return <Page title="Map" />;
}
