import { View } from "react-native";
import { useTranslation } from "../../../../state/app/languageStore";
import { stopTool } from "../../../../state/measure/toolStore";
import { useWorkingGroup } from "../../../../state/saved/savedViewStore";
import Button from "../../../common/Button";
import HintStrip from "../../../common/messages/HintStrip";
import FavoriteModal from "../../../measurements/FavoriteModal";
import { useGpsSignal } from "../../gps/useGpsSignal";
import { usePlacedPoint } from "./usePlacedPoint";

const place = (point) => usePlacedPoint.setState({ point });

export default function PointRows() {
  const { t } = useTranslation();
  const { fix } = useGpsSignal("measure.gps.accuracy");
  const point = usePlacedPoint((state) => state.point);
  const group = useWorkingGroup();
  return (
    <>
      <HintStrip icon="heart" tone="premium" className="rounded-button" text={t("saved.point.hint")} />
      <View className="flex-row flex-wrap gap-1.5">
        {fix && (
          <Button
            title={t("map.myLocation")}
            icon="location"
            className="grow-[3]"
            onPress={() => place({ lat: fix.lat, lng: fix.lng })}
          />
        )}
        <Button title={t("measure.done")} tone="neutral" className="grow" onPress={stopTool} />
      </View>
      {point && <FavoriteModal place={{ ...point, groupId: group?.id }} onDismiss={() => place(null)} />}
    </>
  );
}
