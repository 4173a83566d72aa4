import { linkedCameraId, linkTo } from "../../utils/webcams/links";
import { copyText } from "../device/clipboard";
import { buildSettings } from "../device/device";

export async function shareLink({ id, title }) {
  const link = linkTo(id, buildSettings().backendUrl || location.origin);
  try {
    await navigator.share({ title, url: link });
    return {};
  } catch ({ name }) {
    return name === "AbortError" ? {} : { link, isCopied: await copyText(link) };
  }
}

export function followLinks(onCamera) {
  const id = linkedCameraId(location.search);
  if (!id) return;
  // A reload after leaving the camera must not open it again.
  history.replaceState(history.state, "", location.pathname);
  onCamera(id);
}
