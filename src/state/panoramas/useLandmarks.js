import { useQuery } from "@tanstack/react-query";
import { listLandmarks } from "../../services/backend/panoramas";

export const useLandmarks = () => useQuery({ queryKey: ["landmarks"], queryFn: ({ signal }) => listLandmarks(signal) });
