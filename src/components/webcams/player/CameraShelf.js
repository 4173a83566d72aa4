import { memo } from "react";
import { FlatList, View } from "react-native";
import { useTranslation } from "../../../state/app/languageStore";
import { useSettingsStore } from "../../../state/app/settingsStore";
import { scaled } from "../../../theme/scale";
import { metersBetween } from "../../../utils/geo/geodesic";
import AppText from "../../common/AppText";
import Tappable from "../../common/Tappable";
import BadgeRow from "../BadgeRow";
import Thumbnail from "../Thumbnail";
import { useWebcamLabels } from "../useWebcamLabels";

const Tile = memo(function Tile({ camera, origin, onOpen }) {
  const { format } = useTranslation();
  const lengthUnit = useSettingsStore((state) => state.lengthUnit);
  const { badges, town } = useWebcamLabels(camera);
  const detail = origin ? format.travel(metersBetween(origin, camera), lengthUnit) : town;
  return (
    <Tappable
      label={[camera.title, detail, ...badges.map(({ text }) => text)].join(", ")}
      onPress={() => onOpen(camera)}
      className="w-36 justify-start"
    >
      <Thumbnail camera={camera} className="mb-1 aspect-video w-full rounded-field">
        <BadgeRow badges={badges} className="p-1" />
      </Thumbnail>
      <AppText variant="label" numberOfLines={1} className="text-white">
        {camera.title}
      </AppText>
      <AppText variant="caption" numberOfLines={1} className="text-white opacity-80">
        {detail}
      </AppText>
    </Tappable>
  );
});

/** A titled row of cameras on the dark. With an `origin`, it tells how far away each is. */
export default function CameraShelf({ title, cameras, origin, action, onOpen }) {
  if (cameras.length === 0) return null;
  return (
    <View className="pt-1.5">
      <View className="min-h-9 flex-row flex-wrap items-center justify-between gap-x-2 px-4 pb-0.5">
        <AppText variant="strong" role="heading" className="text-white">
          {title}
        </AppText>
        {action}
      </View>
      <FlatList
        horizontal
        data={cameras}
        keyExtractor={({ id }) => id}
        initialNumToRender={3}
        windowSize={2}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={{ gap: scaled(10), paddingHorizontal: scaled(16) }}
        renderItem={({ item }) => <Tile camera={item} origin={origin} onOpen={onOpen} />}
      />
    </View>
  );
}
