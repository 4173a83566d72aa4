import { useQuery } from "@tanstack/react-query";
import { useState } from "react";
import { listWebcamFrames } from "../../services/backend/webcamFrames";
import { clamp } from "../../utils/math";
import { isOwn } from "../../utils/webcams/ownWebcam";

const REFRESH_MS = 10 * 60_000;

/**
 * A camera's kept `frames`. While the viewer is among them, `past` is `{ frames, index, isPlaying }`, whose frames stay
 * as they were on entering. Leaving the camera ends that.
 */
export function useRewind(camera, isSeen) {
  const { data: frames = [] } = useQuery({
    enabled: isSeen && !isOwn(camera),
    queryKey: ["webcams", "frames", camera.id],
    queryFn: ({ signal }) => listWebcamFrames(camera.id, signal),
    refetchInterval: REFRESH_MS,
    gcTime: 0,
  });
  const [state, setState] = useState(null);
  const past = state?.id === camera.id ? state : null;
  if (state && !past) setState(null);

  function go(wanted, isPlaying = false) {
    const own = past?.frames ?? frames;
    const index = clamp(wanted, 0, own.length - 1);
    setState({ id: camera.id, frames: own, index, isPlaying: isPlaying && index < own.length - 1 });
  }
  return { frames, past, go, leave: () => setState(null) };
}
