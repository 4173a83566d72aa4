import { useWindowDimensions, View } from "react-native";
import { useTranslation } from "../../../state/app/languageStore";
import { useWatchWebcam } from "../../../state/webcams/useWatchWebcam";
import { pickMarker, useGlobeQuery } from "../../../state/webcams/webcamBrowserStore";
import { useWebcamList } from "../../../state/webcams/webcamQueries";
import AppText from "../../common/AppText";
import Button from "../../common/Button";
import GlassPanel from "../../common/GlassPanel";
import RoundButton from "../../common/RoundButton";
import Tappable from "../../common/Tappable";
import NoCameras from "./NoCameras";
import PagedList from "./PagedList";
import WebcamRow from "./WebcamRow";

const LIST_SHARE_OF_WINDOW = 0.38;

/** The card of the camera tapped on the globe, or the list of those at that spot. */
export default function PickPanel({ pick }) {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const query = useGlobeQuery();
  const list = useWebcamList({ ...query, box: pick.box.join() });
  const watch = useWatchWebcam();
  const { cameras = [], next } = list.data ?? {};
  const open = (camera) => watch(camera, list.data);
  const close = { icon: "close", label: t("common.close"), onPress: () => pickMarker(null) };

  if (cameras.length === 1) {
    const isLink = cameras[0].media === "page";
    return (
      <GlassPanel className="gap-2.5 p-3">
        <View className="flex-row">
          <WebcamRow camera={cameras[0]} />
        </View>
        <View className="flex-row items-center gap-2">
          <Button
            title={t(isLink ? "webcams.badge.link" : "webcams.watch")}
            icon={isLink ? "open-outline" : "play"}
            className="flex-1"
            onPress={() => open(cameras[0])}
          />
          <RoundButton {...close} look="filled" />
        </View>
      </GlassPanel>
    );
  }
  return (
    <GlassPanel>
      <View className="flex-row items-center border-b border-divider pl-4 pr-1">
        <AppText variant="section" role="heading" className="flex-1">
          {t("webcams.cameras", { count: list.data && !next ? cameras.length : pick.count })}
        </AppText>
        <RoundButton {...close} />
      </View>
      <PagedList
        list={list}
        empty={<NoCameras isCompact />}
        style={{ maxHeight: height * LIST_SHARE_OF_WINDOW }}
        renderItem={({ item }) => (
          <Tappable onPress={() => open(item)} className="flex-row px-3 py-1.5">
            <WebcamRow camera={item} />
          </Tappable>
        )}
      />
    </GlassPanel>
  );
}
