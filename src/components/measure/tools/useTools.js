import { useState } from "react";
import { editDrawing } from "../../../state/measure/drawingStore";
import { requestLocation } from "../../../state/gps/locationStore";
import { setMeasureOptions } from "../../../state/measure/measureOptionsStore";
import { startWalk } from "../../../state/measure/walkStore";
import { beginCutOut } from "../../../utils/measure/drawing";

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
