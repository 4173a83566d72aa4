import { useTranslation } from "../../../state/app/languageStore";
import { showFocusOnGlobe, useWebcamBrowserStore } from "../../../state/webcams/webcamBrowserStore";
import { COLORS } from "../../../theme/tokens";
import Icon from "../../common/Icon";
import ListRow from "../../common/lists/ListRow";

/** The place that a search was taken to mean, above the cameras near it. */
export default function PlaceRow({ place }) {
  const { t, countryName } = useTranslation();
  const hasGlobe = useWebcamBrowserStore((state) => state.hasGlobe);
  // A sea or a range may be in no one country.
  const country = place.countryCode && countryName(place.countryCode);
  return (
    <ListRow
      icon="location"
      title={place.kind === "country" ? country : [place.name, place.state, country].filter(Boolean).join(", ")}
      detail={t(hasGlobe ? "webcams.showOnGlobe" : "webcams.nearby")}
      trailing={hasGlobe && <Icon name="earth" color={COLORS.action} />}
      onPress={hasGlobe ? showFocusOnGlobe : undefined}
      className="mx-4 mb-1.5 rounded-panel border border-divider bg-white"
    />
  );
}
