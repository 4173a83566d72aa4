import { control, eventually, openTab, tapControl } from "./suite.js";

/** A record for a camera list. Each `n` is a spot of its own, east of Sydney's centre. */
export const cameraRecord = (title, streamUrl, n = 0) => ({
  title,
  streamUrl,
  countryCode: "AU",
  category: "beach",
  lat: -33.89,
  lng: 151.2 + n / 200,
});

/** Resolves once the backend's checker has found `count` live cameras. */
export const waitForLive = (backend, count) =>
  eventually(async () => {
    const live = await (await fetch(`${backend.url}/v1/webcams?status=live`)).json();
    if (live.length < count) throw new Error(`${live.length} of ${count} cameras are live`);
  }, 90_000);

/** Opens the first camera in Australia whose label has `title`. */
export async function watchByCountry(page, title) {
  await openTab(page, "Webcams");
  await tapControl(page, "By country", "radio");
  await control(page, /^Australia,/).tap();
  await page.getByTestId("webcam-grid").getByRole("button", { name: title }).first().tap();
}

export const currentCamera = (page) => page.getByTestId("current-camera");

export function swipe(page, fingers, step) {
  const { width, height } = page.viewportSize();
  const at = (side) => ({ x: width / 2 + side * width * 0.3, y: height * 0.2 });
  return fingers.drag(at(step), at(-step));
}
