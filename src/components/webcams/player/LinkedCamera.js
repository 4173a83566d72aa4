import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import { useTranslation } from "../../../state/app/languageStore";
import { useWatchWebcam } from "../../../state/webcams/useWatchWebcam";
import { useLinkedWebcam } from "../../../state/webcams/webcamQueries";
import { siteOf } from "../../../utils/webcams/labels";
import { aroundQuery } from "../../../utils/webcams/queries";
import Page from "../../common/Page";
import QueryStatus from "../../common/messages/QueryStatus";
import StatusMessage from "../../common/messages/StatusMessage";

/** Looks up the camera that a link names, and hands it to the player. Those around it follow. */
export default function LinkedCamera({ id }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const answer = useLinkedWebcam(id);
  const camera = answer.data;
  // Its host may have become link-only since it was shared.
  const isLink = camera?.media === "page";
  const watch = useWatchWebcam();

  useEffect(() => {
    if (camera && !isLink)
      navigation.replaceParams({ cameras: [camera], next: aroundQuery(camera), startId: camera.id });
  }, [camera, isLink, navigation]);

  return (
    <Page title={t("common.tabs.Webcams")}>
      {answer.error?.status === 404 ? (
        <StatusMessage
          icon="videocam-off-outline"
          title={t("webcams.gone.one")}
          actionTitle={t("webcams.gone.browse")}
          onAction={() => navigation.popTo("Tabs", { screen: "Webcams" })}
        />
      ) : isLink ? (
        <StatusMessage
          icon="open-outline"
          title={camera.title}
          actionTitle={t("webcams.opens", { host: siteOf(camera.pageUrl) })}
          onAction={() => watch(camera)}
        />
      ) : (
        <QueryStatus query={answer} />
      )}
    </Page>
  );
}
