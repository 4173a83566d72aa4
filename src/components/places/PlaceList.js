import { FlatList, Platform } from "react-native";
import PlaceRow from "./PlaceRow";

const keyOf = (place) => place.id ?? place.placeId;

export default function PlaceList({ places, kind, onPick }) {
  return (
    <FlatList
      data={places}
      keyExtractor={keyOf}
      renderItem={({ item }) => <PlaceRow place={item} kind={kind} onPick={onPick} />}
      initialNumToRender={15}
      keyboardShouldPersistTaps="handled"
      // On the web any scroll would take the focus from the field, even one caused by new results.
      keyboardDismissMode={Platform.OS === "web" ? "none" : "on-drag"}
      automaticallyAdjustKeyboardInsets
    />
  );
}
