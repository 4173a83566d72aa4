import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import { useTranslation } from "../../../state/app/languageStore";
import { useLinkedWebcam } from "../../../state/webcams/webcamQueries";
import { aroundQuery } from "../../../utils/webcams/queries";
import Page from "../../common/Page";
import QueryStatus from "../../common/QueryStatus";
import StatusMessage from "../../common/StatusMessage";

/** Looks up the camera that a link names, and hands it to the player. Those around it follow. */
export default function LinkedCamera({ id }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const answer = useLinkedWebcam(id);
  const camera = answer.data;

  useEffect(() => {
    if (camera) navigation.replaceParams({ cameras: [camera], next: aroundQuery(camera), startId: camera.id });
  }, [camera, navigation]);

  return (
    <Page title={t("common.tabs.Webcams")}>
      {answer.error?.status === 404 ? (
        <StatusMessage
          icon="videocam-off-outline"
          title={t("webcams.gone.one")}
          actionTitle={t("webcams.gone.browse")}
          onAction={() => navigation.popTo("Tabs", { screen: "Webcams" })}
        />
      ) : (
        <QueryStatus query={answer} />
      )}
    </Page>
  );
}
