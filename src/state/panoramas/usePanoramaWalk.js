import { useQuery } from "@tanstack/react-query";
import { useEffect, useRef, useState } from "react";
import { REQUEST_TIMEOUT_MS } from "../../services/backend/client";
import { getPanoTiles } from "../../services/backend/panoramas";
import { useNetworkStore } from "../app/networkStore";
import { failedQuery, firstInTrouble } from "../app/queryTrouble";
import { countView } from "./quotaStore";

/**
 * One visit to a street, from `firstId`. Give `onPageMessage` what the viewer's page says, and `onPageTrouble` why
 * it has not arrived. The visit costs one free view, and only once a picture has shown. `status` is null, or the
 * query-like state to show over the picture.
 */
export function usePanoramaWalk(firstId) {
  const [panoId, setPanoId] = useState(firstId);
  const [picture, setPicture] = useState({ panoId: null, problem: null });
  const [pageTrouble, onPageTrouble] = useState(null);
  const isOnline = useNetworkStore((state) => state.isOnline);
  const isCounted = useRef(false);
  const query = useQuery({ queryKey: ["panorama", panoId], queryFn: ({ signal }) => getPanoTiles(panoId, signal) });
  const isWaiting = query.isSuccess && !pageTrouble && picture.panoId !== panoId;
  const problem = picture.panoId === panoId ? picture.problem : null;

  useEffect(() => {
    if (!isWaiting) return undefined;
    const timer = setTimeout(() => setPicture({ panoId, problem: "slow" }), REQUEST_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isWaiting, panoId]);

  function onPageMessage(message) {
    if (message.type === "step") setPanoId(message.panoId);
    if (message.type === "failed") setPicture({ panoId: message.panoId, problem: isOnline ? "failed" : "offline" });
    if (message.type !== "shown") return;
    setPicture({ panoId: message.panoId, problem: null });
    if (!isCounted.current) countView();
    isCounted.current = true;
  }

  function statusNow() {
    const pictureTrouble = problem && failedQuery(problem, () => setPicture({ ...picture, panoId: null }));
    const trouble = firstInTrouble(pageTrouble, pictureTrouble, !query.data && query);
    if (trouble) return trouble;
    // Stepping keeps the last picture in view, so only the first one has a spinner.
    return picture.panoId === null ? { isFetching: true } : null;
  }

  return { panorama: problem ? undefined : query.data, status: statusNow(), onPageMessage, onPageTrouble };
}
