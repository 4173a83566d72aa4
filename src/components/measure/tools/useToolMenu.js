import { useState } from "react";
import { translate } from "../../../state/app/languageStore";
import { noteTap, shieldLastTap } from "../../../state/app/lastTapStore";
import { postNotice } from "../../../state/app/noticeStore";
import { requestLocation } from "../../../state/gps/locationStore";
import { startTool } from "../../../state/measure/toolStore";

/** `open` is what is showing: null, "menu", "location" (the permission is missing), or a tool with a dialog. */
export function useToolMenu() {
  const [open, setOpen] = useState(null);

  async function pick(row) {
    setOpen(null);
    // The tile goes, and leaves the map under the finger.
    shieldLastTap();
    if (row.needsLocation && (await requestLocation()) !== "granted") return setOpen("location");
    let tool = row;
    try {
      if (row.load) tool = { ...row, ...(await row.load()).default };
    } catch {
      return postNotice(translate("common.offlineHelp"));
    }
    if (tool.Dialog) setOpen(tool);
    else if (tool.run) tool.run();
    else startTool(tool);
  }

  function closeByTap({ nativeEvent }) {
    setOpen(null);
    noteTap(nativeEvent);
    shieldLastTap();
  }

  return { open, pick, closeByTap, close: () => setOpen(null), toggle: () => setOpen(open === "menu" ? null : "menu") };
}
