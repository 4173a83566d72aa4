import Page from "../components/common/Page";

export default function GpsScreen() {
  return <Page title="Gps" />;
}
