import { useMemo } from "react";
import { useTranslation } from "../../state/app/languageStore";
import { useLocationStore } from "../../state/gps/locationStore";
import { useCoverage } from "../../state/places/useCoverage";
import { useNearby } from "../../state/places/useNearby";
import { metersBetween } from "../../utils/geo/geodesic";
import QueryStatus from "../common/messages/QueryStatus";
import StatusMessage from "../common/messages/StatusMessage";
import PlaceList from "./PlaceList";
import SearchStatus from "./SearchStatus";

/** The places round `origin` that match `wanted`, or why there are none. */
export default function NearbyResults({ origin, wanted, onPick }) {
  const { t } = useTranslation();
  const nearby = useNearby(origin, wanted);
  const fix = useLocationStore((state) => state.fix);
  const found = nearby.isPaused && nearby.isPlaceholderData ? undefined : nearby.data;
  // A distance is from the user, as on the place's sheet, wherever the search was centred.
  const places = useMemo(
    () => found?.map((place) => ({ ...place, distanceM: fix ? metersBetween(fix, place) : undefined })),
    [found, fix],
  );
  const coverage = useCoverage(places?.length === 0 ? origin : null);

  if (places?.length > 0) return <PlaceList places={places} onPick={onPick} />;
  const isUncovered = coverage.data === false;
  return (
    <SearchStatus>
      {!places || coverage.isLoading ? (
        <QueryStatus query={places ? coverage : nearby} />
      ) : (
        <StatusMessage
          icon={isUncovered ? "map-outline" : "search-outline"}
          title={t(isUncovered && wanted.category ? "places.noMapData" : "places.nothingFound")}
          message={t(isUncovered ? "places.noMapDataHelp" : "places.nothingFoundHelp")}
        />
      )}
    </SearchStatus>
  );
}
