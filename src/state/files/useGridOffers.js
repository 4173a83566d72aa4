import { keepPreviousData, useQuery } from "@tanstack/react-query";
import { deviceRegion } from "../../services/device/device";
import COUNTRY_BOXES from "../../utils/geo/countryBoxes.json";
import { useViewpointStore } from "../map/viewpointStore";
import { listGridChoices } from "./gridChoicesStore";

function homeCountry() {
  const code = deviceRegion();
  const [south, west, north, east] = COUNTRY_BOXES[code] ?? [];
  return COUNTRY_BOXES[code] && { code, box: [west, south, east, north] };
}

/** A query for the coordinate systems that a file's `sample` is likely to be in, or else for those that `text` names. */
export function useGridOffers(sample, text) {
  const center = useViewpointStore((state) => state.viewpoint);
  return useQuery({
    queryKey: ["gridOffers", sample, text],
    // The work is all on the device.
    networkMode: "always",
    gcTime: 0,
    placeholderData: keepPreviousData,
    async queryFn({ signal }) {
      const { searchGrids, suggestGrids } = await import("../../utils/files/grids/grids");
      if (text) return searchGrids(text, sample, { center, signal });
      return suggestGrids(sample, { center, country: homeCountry(), remembered: listGridChoices(), signal });
    },
  });
}
