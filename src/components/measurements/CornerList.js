import { useTranslation } from "../../state/app/languageStore";
import { useSettingsStore } from "../../state/app/settingsStore";
import { coordinateText } from "../../utils/geo/position/coordinateText";
import { countCorners, listCorners } from "../../utils/measurements/corners";
import AppText from "../common/AppText";
import Tappable from "../common/Tappable";
import PagedRows from "./PagedRows";

/** Each corner's coordinates, under the number that it has on the map. */
export default function CornerList({ shape, onCopy }) {
  const { t, format } = useTranslation();
  const coordFormat = useSettingsStore((state) => state.coordFormat);
  const labels = {
    goTo: t("saved.details.goToCorner"),
    previous: t("saved.details.previousCorners"),
    next: t("saved.details.nextCorners"),
  };

  function renderCorner({ ring, number, point }) {
    const names = [ring > 0 && t("saved.details.hole", { number: format.number(ring) }), format.number(number)].filter(
      Boolean,
    );
    const text = coordinateText(point, coordFormat);
    return (
      <Tappable
        key={`${ring}:${number}`}
        label={[...names, text].join(", ")}
        onPress={() => onCopy(text)}
        className="flex-row items-center gap-2 border-b border-divider px-3"
      >
        <AppText variant="caption">{names.join("\n")}</AppText>
        <AppText className="flex-1 text-right">{text}</AppText>
      </Tappable>
    );
  }

  return (
    <PagedRows
      title={t("saved.details.corners")}
      labels={labels}
      total={countCorners(shape)}
      renderRows={(start, count) => listCorners(shape, start, count).map(renderCorner)}
    />
  );
}
