import { useQuery } from "@tanstack/react-query";
import { useEffect, useState } from "react";
import { examineAddress, streamPosition } from "../../services/webcams/ownWebcam";
import { renewedAddress } from "../../utils/webcams/ownWebcam";

const PLAYLIST_REFRESH_MS = 3000;
const PICTURE_REFRESH_MS = 30_000;
// A camera at home answers with no internet.
const DIRECT = { networkMode: "always", gcTime: 0 };

/** As `useFreshWebcam`, without the backend: each step that the playlist takes counts as a check that found it live. */
export function useOwnWebcam(camera) {
  const isVideo = camera.media === "video";
  const [turn, setTurn] = useState(Date.now);
  const { data: position } = useQuery({
    ...DIRECT,
    enabled: isVideo,
    queryKey: ["ownWebcam", "position", camera.streamUrl],
    queryFn: ({ signal }) => streamPosition(camera.streamUrl, signal),
    refetchInterval: PLAYLIST_REFRESH_MS,
  });

  useEffect(() => {
    if (isVideo) return undefined;
    const timer = setInterval(() => setTurn(Date.now()), PICTURE_REFRESH_MS);
    return () => clearInterval(timer);
  }, [isVideo]);

  return {
    camera: isVideo ? camera : { ...camera, streamUrl: renewedAddress(camera.streamUrl, turn) },
    verdict: position === undefined ? undefined : { status: "live", checkedAt: position },
    recheck: () => setTurn(Date.now()),
  };
}

/** `{ problem, status }` for an address that has failed to play, once that is known. */
export function useAddressProblem(url) {
  const { data } = useQuery({ ...DIRECT, queryKey: ["ownWebcam", "problem", url], queryFn: () => examineAddress(url) });
  return data && { problem: "unplayable", ...data };
}
