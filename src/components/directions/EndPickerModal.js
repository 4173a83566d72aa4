import { View, useWindowDimensions } from "react-native";
import { useTranslation } from "../../state/app/languageStore";
import CardModal from "../common/dialogs/CardModal";
import ListRow from "../common/lists/ListRow";
import PlaceSearch from "../places/PlaceSearch";

/** Picks a trip's `end`, "origin" or "destination". An origin of null is the user's own position. */
export default function EndPickerModal({ end, near, onPick, onDismiss }) {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();

  function handlePick(place) {
    onPick(place);
    onDismiss();
  }

  return (
    <CardModal
      isVisible={end !== null}
      isScrolling={false}
      title={t(end === "origin" ? "directions.from" : "directions.to")}
      onDismiss={onDismiss}
    >
      <View className="shrink pt-2" style={{ height }}>
        {end === "origin" && (
          <ListRow icon="navigate" title={t("directions.myLocation")} onPress={() => handlePick(null)} />
        )}
        <PlaceSearch origin={near} onPick={handlePick} />
      </View>
    </CardModal>
  );
}
