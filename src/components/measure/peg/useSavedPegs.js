import { useNavigation, useRoute } from "@react-navigation/native";
import { useEffect } from "react";
import { requestLocation } from "../../../state/gps/locationStore";
import { startPegging } from "../../../state/measure/pegStore";
import { startTool } from "../../../state/measure/toolStore";
import { useMeasurementsStore } from "../../../state/saved/measurementsStore";
import { pegTool } from "./pegTool";

/** Leads to the corners of the saved shape that the route names as `pegsOf`. The drawing stays as it is. */
export function useSavedPegs() {
  const navigation = useNavigation();
  const id = useRoute().params?.pegsOf;
  useEffect(() => {
    if (!id) return;
    navigation.setParams({ pegsOf: undefined });
    const shape = useMeasurementsStore.getState().measurements.find((own) => own.id === id);
    if (!shape) return;
    startTool({ ...pegTool, isOffered: undefined, start: () => startPegging([shape]) });
    requestLocation();
  }, [id, navigation]);
}
