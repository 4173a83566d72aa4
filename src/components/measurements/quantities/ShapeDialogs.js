import { useGroup } from "../../../state/saved/groupsStore";
import DeclaredModal from "./DeclaredModal";
import RatesModal from "./rates/RatesModal";

/** The dialog `name` ("rates" or "declared") for one shape. */
export default function ShapeDialogs({ name, shape, ...dialog }) {
  const group = useGroup(shape.groupId);
  if (name === "declared") return <DeclaredModal declaredAreaM2={shape.declaredAreaM2} {...dialog} />;
  return <RatesModal shapes={[shape]} rateIds={shape.rateIds} groupRateIds={group?.rateIds} {...dialog} />;
}
