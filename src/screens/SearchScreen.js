import Page from "../components/common/Page";
import PlaceSearch from "../components/places/PlaceSearch";
import { useCameraStore } from "../state/cameraStore";
import { useTranslation } from "../state/languageStore";

export default function SearchScreen({ navigation }) {
  const { t } = useTranslation();
  const camera = useCameraStore((state) => state.camera);
  return (
    <Page title={t("places.title")}>
      <PlaceSearch origin={camera} onPick={(place) => navigation.popTo("Tabs", { screen: "Map", params: { place } })} />
    </Page>
  );
}
