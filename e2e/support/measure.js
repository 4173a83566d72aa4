// Drawing on the Measure screen by touch. Spots are { x, y } in CSS pixels.
import { createViewport } from "../../src/utils/geo/viewport.js";
import { control, openTab, seeText, tapControl } from "./suite.js";
import { fingersOn } from "./touch.js";

/** Four corners that are clear of the controls on every screen size. */
export const SQUARE = [
  { x: 70, y: 150 },
  { x: 220, y: 150 },
  { x: 220, y: 300 },
  { x: 70, y: 300 },
];

/** Opens the Measure tab with `tool` ("Area", "Distance" or "Circle") chosen, and gives the fingers. */
export async function openMeasure(page, tool = "Area") {
  await openTab(page, "Measure");
  await page.getByTestId("measure-canvas").locator("canvas").waitFor();
  if (tool !== "Area") await tapControl(page, tool, "radio");
  return fingersOn(page);
}

/** Opens Measure and taps `spots` as an area's corners or a path's points. */
export async function drawShape(page, spots = SQUARE, tool = "Area") {
  const fingers = await openMeasure(page, tool);
  for (const spot of spots) await fingers.tap(spot);
  await seeText(page, new RegExp(`\\b${spots.length} (corners|points)`));
  return fingers;
}

/** The projection of Measure's map while it shows `camera`. */
export async function viewportOn(page, camera) {
  const { width, height } = await page.getByTestId("measure-canvas").boundingBox();
  return createViewport({ ...camera, width, height });
}

/** The number in a header figure, such as "Area" or "Perimeter", in the unit on show. */
export async function readFigure(page, name) {
  const text = await page.getByTestId(`figure-${name.toLowerCase()}`).textContent();
  return Number.parseFloat(text.replaceAll(",", ""));
}

/** Picks a row of the "More tools" dialog by the start of its name. */
export async function pickTool(page, name) {
  await control(page, "More tools").tap();
  await page.getByRole("button", { name: new RegExp(`^${name}`) }).tap();
}
