import { useKeepAwake } from "expo-keep-awake";
import { useEffect, useState } from "react";
import { View } from "react-native";
import { haptics } from "../../../services/device/haptics";
import { useTranslation } from "../../../state/app/languageStore";
import { useLocationStore } from "../../../state/gps/locationStore";
import { useMeasureViewStore } from "../../../state/measure/measureViewStore";
import { choosePeg, usePegStore } from "../../../state/measure/pegStore";
import { stopTool } from "../../../state/measure/toolStore";
import { metersBetween } from "../../../utils/geo/geodesic";
import { nearestPeg, wayToPeg } from "../../../utils/measure/peg/peg";
import Button from "../../common/Button";
import HintStrip from "../../common/messages/HintStrip";
import LocationNeeded from "../../common/messages/LocationNeeded";
import RoundButton from "../../common/RoundButton";
import { keepInSight, viewpointFor } from "../canvas/framing";
import { useGpsSignal } from "../gps/useGpsSignal";
import PegGuide from "./PegGuide";

const NEAR_M = 200;

/** Shows every corner, and the walker if near. */
function useFraming(mapRef, pegs) {
  // The panel is taller than the one that it replaced, which is known only once it is laid out.
  const [firstHeight] = useState(() => useMeasureViewStore.getState().bottom);
  const isLaidOut = useMeasureViewStore((state) => state.bottom !== firstHeight);
  useEffect(() => {
    const { fix } = useLocationStore.getState();
    const isNear = fix && nearestPeg(pegs, (peg) => metersBetween(fix, peg)).gap < NEAR_M;
    mapRef.current.flyTo(viewpointFor({ kind: "distance", points: isNear ? [...pegs, fix] : pegs }));
  }, [mapRef, pegs, isLaidOut]);
}

/** The whole panel on the way to a corner. */
export default function PegRows({ mapRef }) {
  const { t } = useTranslation();
  const pegs = usePegStore((state) => state.pegs);
  const index = usePegStore((state) => state.index);
  const isDenied = useLocationStore((state) => state.permission === "denied");
  const [reached, setReached] = useState(null);
  const peg = pegs[index];
  const isAlone = pegs.length === 1;
  const { roughFix, hint } = useGpsSignal(reached === peg ? "measure.peg.arrived" : "measure.gps.accuracy");
  const way = roughFix && wayToPeg(roughFix, peg, reached === peg);
  const nowReached = way?.hasArrived ? peg : null;
  if (nowReached !== reached) setReached(nowReached);
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  useFraming(mapRef, pegs);

  useEffect(() => {
    if (reached) haptics.success();
  }, [reached]);

  function step(by) {
    choosePeg(index + by);
    keepInSight(mapRef.current, pegs[usePegStore.getState().index]);
  }

  return (
    <>
      {isDenied ? (
        <LocationNeeded isCompact />
      ) : (
        <>
          <PegGuide title={t("measure.peg.corner", { number: index + 1, total: pegs.length })} way={way} />
          <HintStrip icon="navigate" className="rounded-button py-1" {...hint} />
        </>
      )}
      <View className="flex-row items-center gap-1.5">
        <RoundButton
          look="filled"
          icon="chevron-back"
          label={t("measure.peg.previous")}
          isDisabled={isAlone}
          onPress={() => step(-1)}
        />
        <Button
          title={t("measure.peg.next")}
          tone={reached ? "action" : "neutral"}
          className="flex-1"
          mostTextScale={1}
          isDisabled={isAlone}
          onPress={() => step(1)}
        />
        <RoundButton look="filled" icon="close" label={t("measure.done")} onPress={stopTool} />
      </View>
    </>
  );
}
