import { useNavigation } from "@react-navigation/native";
import { useMutation } from "@tanstack/react-query";
import { listWebcams } from "../../services/backend/webcams";
import { nearQuery } from "../../utils/webcams/queries";
import { translate } from "../app/languageStore";
import { postNotice } from "../app/noticeStore";
import { useFilterQuery } from "./webcamBrowserStore";

/** `watch(camera, { cameras, next })` opens the player on one camera of a list, after whose end come live ones nearby. */
export function useWatchWebcam() {
  const navigation = useNavigation();
  const query = useFilterQuery();
  return (camera, { cameras, next }) =>
    navigation.navigate("WebcamPlayer", {
      cameras,
      next: next ?? { ...query, ...nearQuery(cameras.at(-1)), status: "live" },
      startId: camera.id,
    });
}

/** Opens the player on the live cameras that pass the filters, in a new random order each time. */
export function useSurprise() {
  const watch = useWatchWebcam();
  const query = useFilterQuery();
  const { mutate, isPending } = useMutation({
    mutationFn: () => listWebcams({ ...query, status: "live", shuffle: Math.ceil(Math.random() * 1e6) }),
    onSuccess: (page) => (page.cameras[0] ? watch(page.cameras[0], page) : postNotice(translate("webcams.noneLive"))),
    onError: ({ reason }) => postNotice(translate(`common.${reason}`)),
    networkMode: "always",
    gcTime: 0,
  });
  return { surprise: () => mutate(), isPending };
}
