import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";
import { useTranslation } from "../../../state/app/languageStore";
import { toggleFavoriteWebcam, useWebcamShelfStore } from "../../../state/webcams/webcamShelfStore";
import { classes } from "../../../theme/classes";
import { COLORS } from "../../../theme/tokens";
import { isOwn } from "../../../utils/webcams/ownWebcam";
import GlassPanel from "../../common/GlassPanel";
import RoundButton from "../../common/RoundButton";
import SunTime from "../SunTime";
import WebcamFacts from "../WebcamFacts";
import Credit from "./Credit";

/** What is playing, and its controls: in two rows, or side by side when `isWide`. */
export default function PlayerPanel({ queue, isWide, isMuted, isPaused, hasFailed, onToggleMuted, onTogglePaused }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { cameras, index, move } = queue;
  const camera = cameras[index];
  const isFavorite = useWebcamShelfStore((state) => state.favoriteIds.includes(camera.id));
  const isVideo = camera.media === "video";
  const place = { name: camera.title, lat: camera.lat, lng: camera.lng };

  const credit = Boolean(camera.credit) && <Credit camera={camera} className={isWide ? "w-56 px-3" : "-mb-3 -mt-1"} />;
  const stepButton = (step, icon, label) => (
    <RoundButton icon={icon} label={t(label)} isDisabled={!cameras[index + step]} onPress={() => move(step)} />
  );
  return (
    <GlassPanel className={isWide ? "flex-row items-center pr-2 pt-1" : undefined}>
      <View className={classes("flex-row items-start py-3 pl-4 pr-1", isWide && "flex-1 items-center py-2")}>
        <WebcamFacts camera={camera} titleVariant={isWide ? "strong" : "section"} titleLines={isWide ? 1 : 2}>
          <SunTime camera={camera} />
          {!isWide && credit}
        </WebcamFacts>
        {!isOwn(camera) && (
          <RoundButton
            icon={isFavorite ? "heart" : "heart-outline"}
            color={isFavorite ? COLORS.dangerBright : COLORS.ink}
            role="checkbox"
            aria-checked={isFavorite}
            label={t("webcams.favorite")}
            onPress={() => toggleFavoriteWebcam(camera.id)}
            className={!isWide && "-mt-2"}
          />
        )}
      </View>
      <View>
        <View
          className={classes("flex-row items-center justify-between", !isWide && "border-t border-divider px-1 py-1.5")}
        >
          <RoundButton
            icon={isMuted ? "volume-mute-outline" : "volume-high"}
            label={t(isMuted ? "webcams.unmute" : "webcams.mute")}
            isDisabled={!isVideo}
            onPress={onToggleMuted}
          />
          {stepButton(-1, "play-skip-back", "webcams.previous")}
          <RoundButton
            icon={isPaused ? "play" : "pause"}
            look="filled"
            label={t(isPaused ? "webcams.play" : "webcams.pause")}
            isDisabled={!isVideo || hasFailed}
            onPress={onTogglePaused}
          />
          {stepButton(1, "play-skip-forward", "webcams.next")}
          <RoundButton
            icon="map-outline"
            label={t("webcams.showOnMap")}
            // The map would ask the backend about the spot.
            isDisabled={isOwn(camera)}
            onPress={() => navigation.popTo("Tabs", { screen: "Map", params: { place } })}
          />
        </View>
        {isWide && credit}
      </View>
    </GlassPanel>
  );
}
