import { useWindowDimensions, View } from "react-native";
import { useWatchWebcam } from "../../../state/webcams/useWatchWebcam";
import { useWebcamList } from "../../../state/webcams/webcamQueries";
import { scaled } from "../../../theme/scale";
import { TABLET } from "../../../theme/tokens";
import { useSteadyCallback } from "../../common/useSteadyCallback";
import NoCameras from "./NoCameras";
import PagedList from "./PagedList";
import WebcamCard from "./WebcamCard";

export default function WebcamGrid({ query, origin, header, footer, empty = <NoCameras /> }) {
  const list = useWebcamList(query);
  const watch = useWatchWebcam();
  const open = useSteadyCallback((camera) => watch(camera, list.data));
  const columns = useWindowDimensions().width >= TABLET.shortSide ? 3 : 2;
  return (
    <PagedList
      key={columns}
      testID="webcam-grid"
      list={list}
      empty={empty}
      footer={footer}
      numColumns={columns}
      columnWrapperStyle={{ paddingHorizontal: scaled(10) }}
      contentContainerStyle={{ flexGrow: 1, paddingBottom: scaled(10) }}
      ListHeaderComponent={header}
      renderItem={({ item }) => (
        <View className="p-1.5" style={{ width: `${100 / columns}%` }}>
          <WebcamCard camera={item} origin={origin} onOpen={open} />
        </View>
      )}
    />
  );
}
