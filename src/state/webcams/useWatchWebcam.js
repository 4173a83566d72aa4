import { useNavigation } from "@react-navigation/native";
import { useMutation } from "@tanstack/react-query";
import { Linking } from "react-native";
import { listWebcams } from "../../services/backend/webcams";
import { nearQuery, playablePart } from "../../utils/webcams/queries";
import { translate } from "../app/languageStore";
import { postNotice } from "../app/noticeStore";
import { useFilterQuery, useGlobeQuery } from "./webcamBrowserStore";

/**
 * `watch(camera, { cameras, next }, params)` opens the player on one camera of a list, after whose end come working
 * ones nearby. `params` for `useWebcamQueue` may say otherwise. A link opens in the system's browser.
 */
export function useWatchWebcam() {
  const navigation = useNavigation();
  const query = useFilterQuery();
  return (camera, list, params) => {
    if (camera.media === "page") return void Linking.openURL(camera.pageUrl).catch(() => postNotice(camera.pageUrl));
    const next = list.next ?? { ...query, ...nearQuery(list.cameras.at(-1)), status: "live" };
    navigation.navigate("WebcamPlayer", playablePart({ cameras: list.cameras, next, startId: camera.id, ...params }));
  };
}

/** Opens the player on the working cameras that the globe shows, in a new random order each time. */
export function useSurprise() {
  const watch = useWatchWebcam();
  const query = useGlobeQuery();
  const { mutate, isPending } = useMutation({
    mutationFn: () => listWebcams({ ...query, status: "live", shuffle: Math.ceil(Math.random() * 1e6) }),
    onSuccess: (page) =>
      page.cameras[0] ? watch(page.cameras[0], page, { next: page.next }) : postNotice(translate("webcams.noneLive")),
    onError: ({ reason }) => postNotice(translate(`common.${reason}`)),
    networkMode: "always",
    gcTime: 0,
  });
  return { surprise: () => mutate(), isPending };
}
