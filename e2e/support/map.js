import sharp from "sharp";
import { readRows } from "./storage.js";

/** The stored record that opens the map at `camera`. */
export const openedAt = (camera) => ({ camera: { camera } });

/** Where the map last came to rest. */
export const storedViewpoint = async (page) => JSON.parse((await readRows(page, "camera")).camera).data.camera;

/** Waits until MapLibre has taken over the Map screen. */
export const waitForGl = (page) => page.getByTestId("map").locator(".maplibregl-canvas").waitFor();

/** The [red, green, blue] on screen at a spot. */
export async function colorAt(page, { x, y }) {
  const picture = await page.screenshot({ clip: { x: Math.floor(x), y: Math.floor(y), width: 1, height: 1 } });
  return [...(await sharp(picture).removeAlpha().raw().toBuffer())];
}
