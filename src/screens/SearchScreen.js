import Page from "../components/common/Page";

export default function SearchScreen() {
  return <Page title="Search" />;
}
