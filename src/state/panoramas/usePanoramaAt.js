import { useQuery } from "@tanstack/react-query";
import { getPano } from "../../services/backend/panoramas";

/** A query whose data is the id of the panorama at `point`, or null where there is none. */
export const usePanoramaAt = ({ lat, lng }) =>
  useQuery({ queryKey: ["pano", lat, lng], queryFn: ({ signal }) => getPano(lat, lng, signal) });
