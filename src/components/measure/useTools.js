import { useState } from "react";
import { editDrawing } from "../../state/drawingStore";
import { requestLocation } from "../../state/locationStore";
import { setMeasureOptions } from "../../state/measureOptionsStore";
import { startWalk } from "../../state/walkStore";
import { beginCutOut } from "../../utils/drawing/drawing";

const START = {
  cutOut: () => editDrawing(beginCutOut),
  trace: () => setMeasureOptions({ task: "trace" }),
  position: () => setMeasureOptions({ task: "position" }),
  walk: startWalk,
};
const NEED_LOCATION = ["position", "walk"];

/** `open` is what is showing: null, "menu", "location" (the permission is missing), or the name of a tool's dialog. */
export function useTools() {
  const [open, setOpen] = useState(null);

  async function pick(name) {
    if (!START[name]) return setOpen(name);
    setOpen(null);
    if (NEED_LOCATION.includes(name) && (await requestLocation()) !== "granted") return setOpen("location");
    setMeasureOptions({ task: null });
    START[name]();
  }

  return { open, pick, close: () => setOpen(null), toggleMenu: () => setOpen(open === "menu" ? null : "menu") };
}
