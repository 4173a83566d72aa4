// Steps that the tests of the webcam screens share.
import { act } from "@testing-library/react-native";
import { LOCAL_WEBCAMS, webcamAnswers } from "../src/services/backend/local/webcams";
import { launchApp, openTab, press } from "./launchApp";

/** Lets `ms` of fake time pass, a little at a time, so that what one timer starts can set the next. */
export async function pass(ms) {
  for (let left = ms; left > 0; left -= 500) await act(() => jest.advanceTimersByTimeAsync(Math.min(left, 500)));
}

/** Makes the local backend serve `cameras`, which a test may go on changing. */
export function serveCameras(cameras = structuredClone(LOCAL_WEBCAMS)) {
  const { "/v1/webcams/": _one, ...lists } = webcamAnswers(cameras);
  Object.entries(lists).forEach(([path, answer]) => fetch.backend.answer(path, answer));
  cameras.forEach(({ id }) => fetch.backend.answer(`/v1/webcams/${id}/frames`, []));
  cameras.forEach((camera) => fetch.backend.answer(`/v1/webcams/${camera.id}`, () => camera));
  return cameras;
}

export async function openCountries() {
  await launchApp();
  await openTab("Webcams");
  await press("By country", "radio");
}

export async function openCamera(country, title) {
  await openCountries();
  await press(new RegExp(`^${country},`));
  await press(new RegExp(`^${title},`));
}
