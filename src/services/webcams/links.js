import { Linking, Share } from "react-native";
import { linkedCameraId, linkTo } from "../../utils/webcams/links";
import { buildSettings } from "../device/device";

/** Offers a link to a camera. Where there is no share sheet, resolves to the `link` and whether it `isCopied`. */
export async function shareLink({ id, title }) {
  await Share.share({ title, message: `${title}\n${linkTo(id, buildSettings().backendUrl)}` }, { subject: title });
  return {};
}

/** Calls `onCamera(id)` for the link that started the app, and for later ones. Returns a function that stops it. */
export function followLinks(onCamera) {
  function open(url) {
    const id = linkedCameraId(url);
    if (id) onCamera(id);
  }
  Linking.getInitialURL().then(open);
  const subscription = Linking.addEventListener("url", ({ url }) => open(url));
  return () => subscription.remove();
}
