import { useTranslation } from "../../../../state/app/languageStore";
import { useSettingsStore } from "../../../../state/app/settingsStore";
import { useViewpointStore } from "../../../../state/map/viewpointStore";
import { COLORS } from "../../../../theme/tokens";
import { metersBetween } from "../../../../utils/geo/geodesic";
import Icon from "../../../common/Icon";
import ListRow from "../../../common/lists/ListRow";

const joined = (texts) => texts.filter(Boolean).join(" · ");

/** Leads with where the land would lie, since that is what its owner knows. */
export default function GridOfferRow({ offer, onPress }) {
  const { t, format, countryName } = useTranslation();
  const center = useViewpointStore((state) => state.viewpoint);
  const lengthUnit = useSettingsStore((state) => state.lengthUnit);
  const { name, definition, point, town, isOnLand, isSwapped, isOld, isRemembered } = offer;
  const system = joined([name, definition]);
  if (!point) {
    const leading = <Icon name="close-circle-outline" color={COLORS.subtle} />;
    return <ListRow leading={leading} title={t("files.grid.noFit")} detail={system} />;
  }

  const place = town && t("files.grid.near", { town: town.name, country: countryName(town.country) });
  const distance = format.travel(metersBetween(center, point), lengthUnit);
  const remarks = joined([
    isRemembered && t("files.grid.remembered"),
    isOld && t("files.grid.old"),
    t("files.grid.fromMap", { distance }),
    isSwapped && t("files.grid.swapped"),
  ]);
  return (
    <ListRow
      icon={isRemembered ? "time-outline" : isOnLand ? "location-outline" : "water-outline"}
      title={isOnLand ? (place ?? name) : t("files.grid.atSea")}
      detail={`${system}\n${remarks}`}
      trailing={<Icon name="chevron-forward" size={18} color={COLORS.subtle} />}
      onPress={onPress}
    />
  );
}
