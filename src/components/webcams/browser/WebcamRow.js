import { memo } from "react";
import { View } from "react-native";
import BadgeRow from "../BadgeRow";
import Thumbnail from "../Thumbnail";
import { useWebcamLabels } from "../useWebcamLabels";
import WebcamFacts from "../WebcamFacts";

export default memo(function WebcamRow({ camera }) {
  const { badges } = useWebcamLabels(camera);
  return (
    <View className="flex-1 flex-row items-center gap-3">
      <Thumbnail camera={camera} className="h-20 w-28 rounded-field">
        <BadgeRow badges={badges} className="p-1" />
      </Thumbnail>
      <WebcamFacts camera={camera} />
    </View>
  );
});
