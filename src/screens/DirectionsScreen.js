import Page from "../components/common/Page";

export default function DirectionsScreen() {
  return <Page title="Directions" />;
}
