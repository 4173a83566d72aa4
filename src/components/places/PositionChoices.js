import { useTranslation } from "../../state/app/languageStore";
import { useSettingsStore } from "../../state/app/settingsStore";
import { coordinateText } from "../../utils/geo/position/coordinateText";
import ListRow from "../common/lists/ListRow";

/** A row for each of `points`. `onChoose` gets the point with its coordinates as its `name`. */
export default function PositionChoices({ points, className, onChoose }) {
  const { t } = useTranslation();
  const coordFormat = useSettingsStore((state) => state.coordFormat);
  return points.map((point) => {
    // Letters tell two readings apart better than a minus sign does.
    const name = coordinateText(point, points.length > 1 ? "dms" : coordFormat);
    const detail = points.length > 1 ? undefined : t("places.goToPoint");
    const choose = () => onChoose({ ...point, name });
    return <ListRow key={name} icon="locate" title={name} detail={detail} className={className} onPress={choose} />;
  });
}
