import Page from "../components/common/Page";
import PlaceSearch from "../components/places/PlaceSearch";
import { useViewpointStore } from "../state/map/viewpointStore";
import { useTranslation } from "../state/app/languageStore";

export default function SearchScreen({ navigation }) {
  const { t } = useTranslation();
  const viewpoint = useViewpointStore((state) => state.viewpoint);
  return (
    <Page title={t("places.title")}>
      <PlaceSearch
        origin={viewpoint}
        onPick={(place) => navigation.popTo("Tabs", { screen: "Map", params: { place } })}
      />
    </Page>
  );
}
