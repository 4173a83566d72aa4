import { View } from "react-native";
import { useTranslation } from "../../../state/app/languageStore";
import Button from "../../common/Button";
import HintStrip from "../../common/messages/HintStrip";
import LocateButton from "../../map/LocateButton";
import { viewpointAt } from "../canvas/framing";
import { useLandSearch } from "./useLandSearch";

/** Stands in for the hint while the map is too far out to show a field. */
export default function FindLandRows({ mapRef }) {
  const { t } = useTranslation();
  const search = useLandSearch();
  return (
    <>
      <HintStrip className="rounded-button py-1" text={t("measure.find.hint")} />
      <View className="flex-row flex-wrap gap-1.5">
        <Button title={t("measure.find.search")} icon="search" className="grow" onPress={search} />
        <LocateButton title={t("measure.find.position")} onLocate={(fix) => mapRef.current.flyTo(viewpointAt(fix))} />
      </View>
    </>
  );
}
