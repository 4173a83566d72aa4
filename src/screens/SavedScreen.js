import Page from "../components/common/Page";

export default function SavedScreen() {
  return <Page title="Saved" />;
}
