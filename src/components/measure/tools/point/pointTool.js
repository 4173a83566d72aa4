import { haptics } from "../../../../services/device/haptics";
import { currentViewport } from "../../../../state/measure/measureViewStore";
import { onFirstUse } from "../../../common/onFirstUse";
import { usePlacedPoint } from "./usePlacedPoint";

const PointRows = onFirstUse(() => require("./PointRows").default);

/** Marks a gate or a well as a favorite, and leaves the drawing as it is. */
export const pointTool = {
  name: "point",
  icon: "heart-outline",
  Panel: PointRows,
  isExclusive: true,
  showsPoints: true,
  start: () => usePlacedPoint.setState({ point: null }),
  touch: (_scene, spot) => ({
    onTap() {
      haptics.medium();
      usePlacedPoint.setState({ point: currentViewport().unproject(spot) });
    },
  }),
};
