import { useTranslation } from "../../state/app/languageStore";
import { useCoverage } from "../../state/places/useCoverage";
import StatusMessage from "../common/messages/StatusMessage";

/** Says why there is no route: an end lies outside the map data, or the two are not connected. */
export default function NoRoute({ origin, destination }) {
  const { t } = useTranslation();
  const isOutside = [useCoverage(origin), useCoverage(destination)].some(({ data }) => data === false);
  return (
    <StatusMessage
      title={t(isOutside ? "places.noMapData" : "directions.noRoute")}
      message={t("directions.noRouteHelp")}
    />
  );
}
