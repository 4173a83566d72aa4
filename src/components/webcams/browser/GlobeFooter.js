import { useWindowDimensions, View } from "react-native";
import { useWebcamBrowserStore } from "../../../state/webcams/webcamBrowserStore";
import GlassPanel from "../../common/GlassPanel";
import { onFirstUse } from "../../common/onFirstUse";
import QueryStatus from "../../common/messages/QueryStatus";
import PicturesInView from "./PicturesInView";
import SamplesNote from "./SamplesNote";
import WanderButtons from "./WanderButtons";

const NoCameras = onFirstUse(() => require("./NoCameras").default);
const PickPanel = onFirstUse(() => require("./PickPanel").default);

const COLUMN = "w-full max-w-[480px] shrink self-center";
// Below these heights each would leave the globe no room. The list has the note too, and the markers have pictures.
const MIN_HEIGHT = { note: 640, pictures: 480 };

/** What floats below the globe: the picked camera, why there are no markers, or pictures and ways to wander. */
export default function GlobeFooter({ markers, camerasInView, trouble }) {
  const pick = useWebcamBrowserStore((state) => state.pick);
  const { height } = useWindowDimensions();

  if (pick)
    return (
      <View className={COLUMN}>
        <PickPanel pick={pick} />
      </View>
    );
  if (trouble || markers.data?.lat.length === 0) {
    return (
      <View className={COLUMN}>
        <GlassPanel>{trouble ? <QueryStatus query={trouble} isCompact /> : <NoCameras isCompact />}</GlassPanel>
      </View>
    );
  }

  return (
    <View pointerEvents="box-none" className="gap-2">
      {height >= MIN_HEIGHT.note && <SamplesNote className={COLUMN} />}
      {height >= MIN_HEIGHT.pictures && <PicturesInView cameras={camerasInView} />}
      <View pointerEvents="box-none" className={`${COLUMN} flex-row items-center justify-between gap-2`}>
        <WanderButtons isLoading={markers.isPending} />
      </View>
    </View>
  );
}
