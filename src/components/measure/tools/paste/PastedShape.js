import { useTranslation } from "../../../../state/app/languageStore";
import { shapeColor } from "../../../../theme/shapeColor";
import { kindOf, measureShape } from "../../../../utils/geo/shape";
import Card from "../../../common/Card";
import HintStrip from "../../../common/messages/HintStrip";
import ListRow from "../../../common/lists/ListRow";
import ShapeThumbnail from "../../../measurements/ShapeThumbnail";
import { useSizeSummary } from "../../../measurements/useSizeSummary";

/** What the pasted text makes, before it goes onto the map. */
export default function PastedShape({ shape }) {
  const { t } = useTranslation();
  const summary = useSizeSummary();
  const { problems, ...sizes } = measureShape(shape);
  return (
    <>
      <Card>
        <ListRow
          leading={<ShapeThumbnail shape={shape} color={shapeColor({ kind: shape.kind })} />}
          title={t(kindOf(shape).hasArea ? "measure.corners" : "measure.points", { count: shape.points.length })}
          detail={summary(sizes)}
        />
      </Card>
      {problems && <HintStrip tone="caution" icon="warning" text={t(`measure.problems.${problems[0]}`)} />}
    </>
  );
}
