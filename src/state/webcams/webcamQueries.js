import { useIsFocused } from "@react-navigation/native";
import { keepPreviousData, useInfiniteQuery, useQuery, useQueryClient } from "@tanstack/react-query";
import { getWebcam, getWebcamMarkers, listWebcamCountries, listWebcams } from "../../services/backend/webcams";
import { isOwn } from "../../utils/webcams/ownWebcam";
import { aroundQuery, withoutRepeats } from "../../utils/webcams/queries";
import { useNetworkStore } from "../app/networkStore";
import { useIsInForeground } from "../app/useIsInForeground";
import { hasJustFailed } from "./failedWebcamsStore";

const LIST_REFRESH_MS = 20_000;
const LONGEST_REFRESH_MS = 60_000;
// Opening a list has its cameras checked and their thumbnails made, and a late thumbnail comes under a new address.
const FIRST_LOOK = { refreshMs: 6000, answers: 3 };
const MARKER_REFRESH_MS = 60_000;
const WATCH_REFRESH_MS = 4000;
// A stream that has just opened is not called live until the backend has checked it again.
const OPENING = { refreshMs: 1000, answers: 12 };

// Statuses go out of date, so they are asked for again while, and only while, somebody can see them.
function useFreshWhileSeen(isEnabled = true) {
  const isFocused = useIsFocused();
  const isInForeground = useIsInForeground();
  return { enabled: isEnabled && isFocused && isInForeground, staleTime: WATCH_REFRESH_MS };
}

// An answer that could not be renewed is withdrawn, or its LIVE badges would outlast their truth.
function useWithoutOldAnswer(query) {
  const isOnline = useNetworkStore((state) => state.isOnline);
  return isOnline && !query.isRefetchError ? query : { ...query, data: undefined, isPaused: !isOnline };
}

const isFirstLook = ({ dataUpdateCount, error }) => dataUpdateCount < FIRST_LOOK.answers && !error;

const joinPages = ({ pages }) => ({
  cameras: withoutRepeats(pages.flatMap((page) => page.cameras)),
  next: pages.at(-1).next,
});

/** A paged query whose data is `{ cameras, next }`. A null `query` asks for nothing. */
export const useWebcamList = (query, options) =>
  useWithoutOldAnswer(
    useInfiniteQuery({
      ...useFreshWhileSeen(query !== null),
      queryKey: ["webcams", "list", query],
      queryFn: ({ pageParam, signal }) => listWebcams(pageParam, signal),
      initialPageParam: query,
      getNextPageParam: (page) => page.next,
      select: joinPages,
      ...options,
      // A refresh fetches every loaded page again.
      refetchInterval: ({ state }) =>
        isFirstLook(state)
          ? FIRST_LOOK.refreshMs
          : Math.min(LIST_REFRESH_MS * (state.data?.pages.length ?? 1), LONGEST_REFRESH_MS),
    }),
  );

const workingOnes = ({ cameras }) => cameras.filter(({ status }) => status === "live");

/** The working cameras at the query's `spots`. Asking has the others checked, so more may follow. */
export const useWebcamsAt = (query, isEnabled) =>
  useWithoutOldAnswer(
    useQuery({
      ...useFreshWhileSeen(isEnabled),
      queryKey: ["webcams", "spots", query],
      queryFn: ({ signal }) => listWebcams({ ...query, pages: null }, signal),
      select: workingOnes,
      // The globe seldom rests on the same view twice.
      gcTime: 0,
      placeholderData: keepPreviousData,
      refetchInterval: ({ state }) => (isFirstLook(state) ? FIRST_LOOK.refreshMs : LIST_REFRESH_MS),
    }),
  );

export const useWebcamCountries = (query) =>
  useWithoutOldAnswer(
    useQuery({
      ...useFreshWhileSeen(),
      queryKey: ["webcams", "countries", query],
      queryFn: ({ signal }) => listWebcamCountries(query, signal),
      refetchInterval: LIST_REFRESH_MS,
    }),
  );

export const useWebcamMarkers = (query, isEnabled) =>
  useWithoutOldAnswer(
    useQuery({
      ...useFreshWhileSeen(isEnabled),
      queryKey: ["webcams", "markers", query],
      queryFn: ({ signal }) => getWebcamMarkers(query, signal),
      placeholderData: keepPreviousData,
      refetchInterval: MARKER_REFRESH_MS,
    }),
  );

/**
 * Follows a camera closely. Gives it with its latest status and picture; the same as `verdict`, but only while the
 * backend answers; and otherwise the `failure`'s reason. `recheck()` has the backend check it at once.
 */
export function useFreshWebcam(camera) {
  const client = useQueryClient();
  const queryKey = ["webcams", "one", camera.id];
  const { data, error, isFetchedAfterMount, isPaused } = useQuery({
    ...useFreshWhileSeen(),
    queryKey,
    queryFn: ({ signal }) => getWebcam(camera.id, signal),
    refetchInterval: ({ state }) =>
      camera.media === "video" && !state.error && state.dataUpdateCount < OPENING.answers
        ? OPENING.refreshMs
        : WATCH_REFRESH_MS,
    gcTime: 0,
  });
  const isPresent = isFetchedAfterMount && !error && !isPaused;

  async function recheck() {
    // If the backend is the one that fails, the next refresh says so.
    const checked = await getWebcam(camera.id, undefined, { retry: 1 }).catch(() => null);
    if (checked && client.getQueryState(queryKey)) client.setQueryData(queryKey, checked);
  }
  return { camera: data ?? camera, verdict: isPresent ? data : undefined, failure: error?.reason, recheck };
}

export const useLinkedWebcam = (id) =>
  useQuery({ queryKey: ["webcams", "linked", id], queryFn: ({ signal }) => getWebcam(id, signal), gcTime: 0 });

/** The cameras around `camera` that work, here too. Asking would give the position of the user's own away. */
export function useWebcamsAround(camera, params) {
  const query = isOwn(camera) ? null : { ...aroundQuery(camera), ...params };
  // Each camera of a long tour would otherwise leave a list behind.
  return (
    useWebcamList(query, { gcTime: 0 }).data?.cameras.filter(({ id }) => id !== camera.id && !hasJustFailed(id)) ?? []
  );
}

/** Those of `ids` that the catalogue no longer has, or undefined until that is known. */
export function useGoneWebcams(ids) {
  const { data } = useQuery({
    ...useFreshWhileSeen(),
    queryKey: ["webcams", "gone", ids],
    queryFn: ({ signal }) => listWebcams({ ids, pages: 1 }, signal),
  });
  const listed = new Set(data?.cameras.map(({ id }) => id));
  return data && ids.filter((id) => !listed.has(id));
}
