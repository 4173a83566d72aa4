import LongList from "../common/lists/LongList";
import { useSteadyCallback } from "../common/useSteadyCallback";
import PlaceRow from "./PlaceRow";

const keyOf = (place) => place.id ?? place.placeId;

export default function PlaceList({ places, kind, onPick }) {
  const pick = useSteadyCallback(onPick);
  return (
    <LongList
      data={places}
      keyExtractor={keyOf}
      renderItem={({ item }) => <PlaceRow place={item} kind={kind} onPick={pick} />}
      automaticallyAdjustKeyboardInsets
    />
  );
}
