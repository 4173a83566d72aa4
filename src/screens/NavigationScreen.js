import Page from "../components/common/Page";

export default function NavigationScreen() {
  return <Page title="Navigation" />;
}
