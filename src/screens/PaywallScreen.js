import Page from "../components/common/Page";

export default function PaywallScreen() {
  return <Page title="Paywall" />;
}
