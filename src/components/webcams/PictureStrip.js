import { memo } from "react";
import { FlatList, View } from "react-native";
import { scaled } from "../../theme/scale";
import AppText from "../common/AppText";
import Tappable from "../common/Tappable";
import { useSteadyCallback } from "../common/useSteadyCallback";
import BadgeRow from "./BadgeRow";
import Thumbnail from "./Thumbnail";
import { useWebcamLabels } from "./useWebcamLabels";

export const TILE = { width: 132, height: 84, gap: 8 };
const CENTERED = { flexGrow: 1, justifyContent: "center" };

const Tile = memo(function Tile({ camera, onOpen }) {
  const { badges, opens, distance } = useWebcamLabels(camera);
  return (
    <Tappable
      role={opens ? "link" : "button"}
      label={[camera.title, ...badges.map(({ text }) => text), opens, distance].filter(Boolean).join(", ")}
      onPress={() => onOpen(camera)}
      style={{ width: scaled(TILE.width), height: scaled(TILE.height) }}
    >
      <Thumbnail camera={camera} className="size-full justify-between rounded-field border border-white/30">
        <BadgeRow badges={badges} className="p-1" />
        <View className="flex-row gap-1 bg-smoke px-1.5 py-0.5">
          <AppText variant="tiny" numberOfLines={1} maxFontSizeMultiplier={1.15} className="flex-1 text-white">
            {camera.title}
          </AppText>
          {distance && (
            <AppText variant="tiny" maxFontSizeMultiplier={1.15} className="text-white">
              {distance}
            </AppText>
          )}
        </View>
      </Thumbnail>
    </Tappable>
  );
});

/** A row of cameras' pictures, which reaches over its parent's side padding of 16. */
export default function PictureStrip({ cameras, label, isCentered = false, onOpen }) {
  const open = useSteadyCallback(onOpen);
  return (
    <FlatList
      horizontal
      role="group"
      aria-label={label}
      data={cameras}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <Tile camera={item} onOpen={open} />}
      initialNumToRender={6}
      windowSize={3}
      showsHorizontalScrollIndicator={false}
      style={{ flexGrow: 0, marginHorizontal: -scaled(16) }}
      contentContainerStyle={{ gap: scaled(TILE.gap), paddingHorizontal: scaled(16), ...(isCentered && CENTERED) }}
    />
  );
}
