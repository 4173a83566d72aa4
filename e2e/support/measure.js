// Drawing on the Measure screen by touch. Spots are { x, y } in CSS pixels.
import assert from "node:assert/strict";
import { createViewport } from "../../src/utils/geo/viewport.js";
import { control, eventually, openTab, seeText, tapControl } from "./suite.js";
import { readRows } from "./storage.js";
import { fingersOn } from "./touch.js";

/** Four corners that are clear of the controls on all but the smallest screen. */
export const SQUARE = [
  { x: 70, y: 190 },
  { x: 220, y: 190 },
  { x: 220, y: 340 },
  { x: 70, y: 340 },
];

// On a small phone, the map's credit lies under the square's lower corners.
const squareOn = (page) => SQUARE.map(({ x, y }) => ({ x, y: page.viewportSize().height < 600 ? y - 40 : y }));

/** Opens the Measure tab with `tool` ("Area", "Distance" or "Circle") chosen, and gives the fingers. */
export async function openMeasure(page, tool = "Area") {
  await openTab(page, "Measure");
  await page.getByTestId("measure-canvas").locator("canvas").waitFor();
  if (tool !== "Area") await tapControl(page, tool, "radio");
  return fingersOn(page);
}

/** Opens Measure and taps `spots` as an area's corners or a path's points. */
export async function drawShape(page, spots = squareOn(page), tool = "Area") {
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

/** The boxes of the edge labels on show. */
export const labelsOn = (page) =>
  page
    .getByTestId("resting-layer")
    .locator("rect")
    .evaluateAll((pills) => pills.map((pill) => pill.getBoundingClientRect().toJSON()));

/** The data of the small records whose keys start with `prefix`. */
export const storedUnder = async (page, prefix) =>
  Object.values(await readRows(page, prefix)).map((text) => JSON.parse(text).data);

/** Saves the drawing as a premium user, and gives the stored measurement. */
export async function saveAs(page, name, notes) {
  await tapControl(page, "Save");
  return fillSaveForm(page, name, notes);
}

export async function fillSaveForm(page, name, notes = "") {
  await page.getByLabel("Name", { exact: true }).fill(name);
  await page.getByLabel("Notes", { exact: true }).fill(notes);
  await control(page.getByRole("dialog"), "Save").tap();
  await page.getByRole("dialog").waitFor({ state: "detached" });
  return eventually(async () => {
    const saved = (await storedUnder(page, "measurement:")).find((own) => own.name === name);
    assert.ok(saved);
    return saved;
  });
}

export const assertNear = (actual, expected, tolerance) =>
  assert.ok(Math.abs(actual - expected) <= tolerance, `${actual} is not within ${tolerance} of ${expected}`);
