import { useTranslation } from "../../state/app/languageStore";
import { bearingText, countEdges, listEdges } from "../../utils/measurements/edges";
import AppText from "../common/AppText";
import Tappable from "../common/Tappable";
import PagedRows from "./PagedRows";
import { useSizeText } from "./useSizeText";

/** Each edge's length and bearing. */
export default function EdgeList({ shape, onCopy }) {
  const { t, format } = useTranslation();
  const sizeText = useSizeText();
  const labels = {
    goTo: t("saved.details.goTo"),
    previous: t("saved.details.previous"),
    next: t("saved.details.next"),
  };

  function renderEdge({ ring, from, to, lengthM, bearing }) {
    const corners = `${format.number(from)} – ${format.number(to)}`;
    const hole = ring > 0 ? t("saved.details.hole", { number: format.number(ring) }) : null;
    const length = sizeText.length(lengthM);
    const angle = bearingText(bearing, format);
    return (
      <Tappable
        key={`${ring}:${from}`}
        label={[hole, corners, length, angle].filter(Boolean).join(", ")}
        onPress={() => onCopy(`${length} ${angle}`)}
        className="flex-row items-center gap-2 border-b border-divider px-3"
      >
        <AppText variant="caption">{hole ? `${hole}\n${corners}` : corners}</AppText>
        <AppText variant="strong" className="flex-1 text-right">
          {length}
        </AppText>
        <AppText className="min-w-16 text-right">{angle}</AppText>
      </Tappable>
    );
  }

  return (
    <PagedRows
      title={t("saved.details.edges")}
      labels={labels}
      total={countEdges(shape)}
      renderRows={(start, count) => listEdges(shape, start, count).map(renderEdge)}
    />
  );
}
