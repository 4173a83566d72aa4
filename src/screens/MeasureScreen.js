import Page from "../components/common/Page";

export default function MeasureScreen() {
  return <Page title="Measure" />;
}
