import { memo } from "react";
import { View } from "react-native";
import { metersBetween } from "../../../utils/geo/geodesic";
import AppText from "../../common/AppText";
import Tappable from "../../common/Tappable";
import BadgeRow from "../BadgeRow";
import LocalTime from "../LocalTime";
import SunTime from "../SunTime";
import Thumbnail from "../Thumbnail";
import { useWebcamLabels } from "../useWebcamLabels";

/** A camera in the grid. With an `origin`, it tells how far away the camera is. */
export default memo(function WebcamCard({ camera, origin, sunEvent, onOpen }) {
  const measured = origin ? { ...camera, distanceM: metersBetween(origin, camera) } : camera;
  const { badges, town, opens, distance, time, timeIcon } = useWebcamLabels(measured);
  return (
    <Tappable
      role={opens ? "link" : "button"}
      label={[camera.title, ...badges.map(({ text }) => text), town, opens, distance].filter(Boolean).join(", ")}
      onPress={() => onOpen(camera)}
      className="grow justify-start overflow-hidden rounded-button border border-divider bg-white"
    >
      <Thumbnail camera={camera} className="aspect-[3/2] w-full">
        <BadgeRow badges={badges} className="p-1.5" />
      </Thumbnail>
      <View className="grow gap-0.5 px-2.5 py-2">
        <AppText variant="label" numberOfLines={2} className="grow text-ink">
          {camera.title}
        </AppText>
        <AppText variant="caption" numberOfLines={1}>
          {town}
        </AppText>
        {sunEvent && <SunTime camera={camera} event={sunEvent} />}
        {opens && (
          <AppText variant="caption" numberOfLines={2} className="text-action">
            {opens}
          </AppText>
        )}
        <View className="flex-row flex-wrap justify-between gap-x-2">
          {time && <LocalTime text={time} icon={timeIcon} />}
          {distance && <AppText variant="caption">{distance}</AppText>}
        </View>
      </View>
    </Tappable>
  );
});
