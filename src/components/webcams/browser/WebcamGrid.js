import { useWindowDimensions, View } from "react-native";
import { useTranslation } from "../../../state/app/languageStore";
import { useWatchWebcam } from "../../../state/webcams/useWatchWebcam";
import { useWebcamList } from "../../../state/webcams/webcamQueries";
import { scaled } from "../../../theme/scale";
import { COLORS, TABLET } from "../../../theme/tokens";
import Chip from "../../common/Chip";
import { useSteadyCallback } from "../../common/useSteadyCallback";
import NoCameras from "./NoCameras";
import PagedList from "./PagedList";
import WebcamCard from "./WebcamCard";

export default function WebcamGrid({ query, origin, header, footer, empty = <NoCameras /> }) {
  const list = useWebcamList(query);
  const watch = useWatchWebcam();
  const { t } = useTranslation();
  // The edge of night moves on, so its list is asked for anew and never leads to other cameras.
  const ownList = { next: list.data?.next, renewal: query?.sun && query };
  const open = useSteadyCallback((camera) => watch(camera, list.data, query.sun && ownList));
  const playable = list.data?.cameras.filter(({ media }) => media !== "page") ?? [];
  const tour = playable.length > 1 && (
    <View className="flex-row px-4">
      <Chip
        title={t("webcams.tour.start")}
        icon="airplane"
        iconColor={COLORS.action}
        onPress={() => watch(playable[0], list.data, { ...ownList, isTour: true })}
      />
    </View>
  );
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
      ListHeaderComponent={
        <>
          {header}
          {tour}
        </>
      }
      renderItem={({ item }) => (
        <View className="p-1.5" style={{ width: `${100 / columns}%` }}>
          <WebcamCard camera={item} origin={origin} sunEvent={query.sun} onOpen={open} />
        </View>
      )}
    />
  );
}
