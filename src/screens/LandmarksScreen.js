import Page from "../components/common/Page";
import QueryStatus from "../components/common/messages/QueryStatus";
import LandmarkList from "../components/panoramas/LandmarkList";
import { useTranslation } from "../state/app/languageStore";
import { useLandmarks } from "../state/panoramas/useLandmarks";

export default function LandmarksScreen() {
  const { t } = useTranslation();
  const query = useLandmarks();
  return (
    <Page title={t("panoramas.landmarks")}>
      {query.data ? <LandmarkList landmarks={query.data} /> : <QueryStatus query={query} />}
    </Page>
  );
}
