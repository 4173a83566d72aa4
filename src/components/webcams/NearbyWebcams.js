import { View } from "react-native";
import { useTranslation } from "../../state/app/languageStore";
import { useWatchWebcam } from "../../state/webcams/useWatchWebcam";
import { useWebcamList } from "../../state/webcams/webcamQueries";
import { metersBetween } from "../../utils/geo/geodesic";
import { standingOf } from "../../utils/webcams/labels";
import { NEARBY_M, nearbyQuery } from "../../utils/webcams/queries";
import AppText from "../common/AppText";
import PictureStrip from "./PictureStrip";

/** The cameras around a place on the map. Where there are none, it takes no room. */
export default function NearbyWebcams({ place }) {
  const { t } = useTranslation();
  const watch = useWatchWebcam();
  const cameras = (useWebcamList({ ...nearbyQuery(place), roads: 0, pages: 1 }).data?.cameras ?? [])
    .map((camera) => ({ ...camera, distanceM: metersBetween(place, camera) }))
    .filter((camera) => camera.distanceM <= NEARBY_M && standingOf(camera) !== "offline");
  if (cameras.length === 0) return null;
  return (
    <View className="gap-1 pt-1">
      <AppText variant="label" role="heading">
        {t("webcams.nearby")}
      </AppText>
      <PictureStrip cameras={cameras} label={t("webcams.nearby")} onOpen={(camera) => watch(camera, { cameras })} />
    </View>
  );
}
