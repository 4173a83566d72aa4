import { version } from "../../../package.json";
import { useTranslation } from "../../state/app/languageStore";
import Card from "../common/Card";
import LegalLinks from "../common/LegalLinks";
import ListRow from "../common/lists/ListRow";

// Each source is named as its licence asks, and so is not translated.
const CREDITS = {
  streets: "© OpenStreetMap contributors · ODbL · openstreetmap.org/copyright",
  world: "Natural Earth · naturalearthdata.com",
  cities: "GeoNames · CC BY 4.0 · geonames.org",
  places:
    "Wikidata, Detourmap, Open Peaks (CC0) · Wikivoyage (CC BY-SA) · GMBA Mountain Inventory (CC BY 4.0) · Unicode CLDR",
  grids: "EPSG Dataset © IOGP · epsg.org",
  earth: "NASA Earth Observatory: Blue Marble, Earth at Night · three-globe",
  cameras: "WebcamMap (© OpenStreetMap contributors, ODbL) · OpenTrafficCamMap (MIT)",
  typeface:
    "Inter © The Inter Project Authors · Noto Sans © The Noto Project Authors, Adobe · SIL Open Font License 1.1",
};

export default function AboutCards() {
  const { t } = useTranslation();
  return (
    <>
      <Card title={t("settings.about")}>
        <ListRow icon="shield-checkmark-outline" title={t("settings.noAds")} detail={t("settings.noAdsDetail")} />
        <ListRow icon="information-circle-outline" title="Map Explorer" detail={t("settings.version", { version })} />
        <LegalLinks className="border-t border-divider px-4" />
      </Card>
      <Card title={t("settings.credits")} className="py-1">
        {Object.entries(CREDITS).map(([part, credit]) => (
          <ListRow key={part} title={t(`settings.credit.${part}`)} detail={credit} />
        ))}
      </Card>
    </>
  );
}
