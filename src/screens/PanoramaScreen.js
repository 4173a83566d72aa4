import Page from "../components/common/Page";

export default function PanoramaScreen() {
  return <Page title="Panorama" />;
}
