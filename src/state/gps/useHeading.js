import { magvar } from "magvar";
import { useEffect, useMemo, useState } from "react";
import { watchMagneticHeading, watchTrueHeading } from "../../services/gps/compass";
import { watchScreenTurn } from "../../services/gps/screenTurn";
import { wrapHeading } from "../../utils/math";
import { useLocationStore } from "./locationStore";
import { useIsInForeground } from "../app/useIsInForeground";

/** `{ degrees, isTrue }` for the top of the screen, or null before the first reading. The sensors run only while `isActive`. */
export function useHeading(isActive) {
  const isWanted = useIsInForeground() && isActive;
  const isGranted = useLocationStore((state) => state.permission === "granted");
  const fix = useLocationStore((state) => state.fix);
  const [reading, setReading] = useState(null);
  const [screenTurn, setScreenTurn] = useState(0);
  const declination = useMemo(() => fix && magvar(fix.lat, fix.lng), [fix]);

  useEffect(() => {
    if (!isWanted) return undefined;
    return (isGranted ? watchTrueHeading : watchMagneticHeading)(setReading);
  }, [isWanted, isGranted]);

  useEffect(() => (isWanted ? watchScreenTurn(setScreenTurn) : undefined), [isWanted]);

  if (!reading) return null;
  if (reading.trueNorth !== null) return { degrees: wrapHeading(reading.trueNorth + screenTurn), isTrue: true };
  // Browsers never know true north, nor does Android when it had no position as the compass started.
  return { degrees: wrapHeading(reading.magnetic + (declination ?? 0) + screenTurn), isTrue: declination !== null };
}
