import Page from "../components/common/Page";
import PlaceSearch from "../components/places/PlaceSearch";
import { useViewpointStore } from "../state/map/viewpointStore";
import { useTranslation } from "../state/app/languageStore";

/** The place that is picked goes to the route's `tab`, or else to the map. */
export default function SearchScreen({ navigation, route }) {
  const { t } = useTranslation();
  const viewpoint = useViewpointStore((state) => state.viewpoint);
  return (
    <Page title={t("places.title")}>
      <PlaceSearch
        origin={viewpoint}
        onPick={(place) => navigation.popTo("Tabs", { screen: route.params?.tab ?? "Map", params: { place } })}
      />
    </Page>
  );
}
