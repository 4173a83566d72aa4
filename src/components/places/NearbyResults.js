import { useTranslation } from "../../state/app/languageStore";
import { useCoverage } from "../../state/places/useCoverage";
import { useNearby } from "../../state/places/useNearby";
import QueryStatus from "../common/QueryStatus";
import StatusMessage from "../common/StatusMessage";
import PlaceList from "./PlaceList";
import SearchStatus from "./SearchStatus";

/** The places round `origin` that match `wanted`, or why there are none. */
export default function NearbyResults({ origin, wanted, onPick }) {
  const { t } = useTranslation();
  const nearby = useNearby(origin, wanted);
  const places = nearby.isPaused && nearby.isPlaceholderData ? undefined : nearby.data;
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
