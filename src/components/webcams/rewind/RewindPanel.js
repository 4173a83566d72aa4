import { View } from "react-native";
import { useTranslation } from "../../../state/app/languageStore";
import AppText from "../../common/AppText";
import Button from "../../common/Button";
import GlassPanel from "../../common/GlassPanel";
import RoundButton from "../../common/RoundButton";
import Credit from "../player/Credit";
import Scrubber from "./Scrubber";
import { useFrameTime } from "./useFrameTime";

/** Takes the place of the player's panel while an old frame shows. */
export default function RewindPanel({ camera, rewind: { past, go, leave } }) {
  const { t } = useTranslation();
  const { frames, index, isPlaying } = past;
  const time = useFrameTime(camera, frames[index]);
  const playFrom = index === frames.length - 1 ? 0 : index;
  return (
    <GlassPanel className="pl-4 pr-2 pt-3">
      <AppText variant="section" numberOfLines={1}>
        {camera.title}
      </AppText>
      <AppText variant="caption">{time}</AppText>
      <View className="flex-row items-center gap-4 pr-4 pt-1">
        <RoundButton
          icon={isPlaying ? "pause" : "play"}
          look="filled"
          label={t(isPlaying ? "webcams.pause" : "webcams.play")}
          onPress={() => (isPlaying ? go(index) : go(playFrom, true))}
        />
        <Scrubber
          camera={camera}
          frames={frames}
          index={index}
          label={t("webcams.rewind.open")}
          valueText={time}
          onChange={go}
        />
      </View>
      <View className="flex-row items-center gap-2">
        <View className="flex-1">{Boolean(camera.credit) && <Credit camera={camera} />}</View>
        <Button title={t("webcams.rewind.leave")} tone="quiet" className="shrink" onPress={leave} />
      </View>
    </GlassPanel>
  );
}
