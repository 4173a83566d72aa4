import { screen } from "@testing-library/react-native";
import { launchApp, openTab, press } from "../../test/launchApp";
import { measurementRecords, sampleMeasurement } from "../../test/sampleMeasurements";
import { storeRecords } from "../../test/storeRecords";
import { useTranslation } from "../state/app/languageStore";
import { useSettingsStore } from "../state/app/settingsStore";

async function openSettings() {
  await launchApp();
  await press("Settings");
}

async function choose(setting, option) {
  await press(setting);
  await press(option, "radio");
}

test("choices outlast a restart, and the units apply to Saved", async () => {
  await storeRecords(measurementRecords([sampleMeasurement()]));
  await openSettings();
  await choose(/^Area unit/, "Acres (ac)");
  await choose(/^Length unit/, "Yards (yd)");
  await choose(/^Speed unit/, "Miles per hour (mph)");
  await choose(/^Coordinate format/, /^Degrees/);
  await press("Voice guidance", "switch");
  await launchApp();
  expect(useSettingsStore.getState()).toMatchObject({ speedUnit: "mph", coordFormat: "dms", voiceOn: false });
  await openTab("Saved");
  expect(screen.getByRole("button", { name: "Field A, 2.47 ac, 437.44 yd" })).toBeOnTheScreen();
});

test("the language is one of 15, and changes at once", async () => {
  await openSettings();
  await press(/^Language/);
  expect(screen.getAllByRole("radio")).toHaveLength(15);
  await press("Deutsch", "radio");
  expect(await screen.findByText("Deutsch")).toBeOnTheScreen();
  expect(useTranslation.getState().language).toBe("de");
});

test("the app starts while Billing hangs, and shows when a subscription ended", async () => {
  const plan = { productId: "monthly", expiresAt: "2025-03-15T12:00:00.000Z" };
  await storeRecords({
    billing: { behaviour: "hang" },
    entitlement: { isPremium: true, ...plan, lastVerifiedAt: "2025-03-14T12:00:00.000Z" },
  });
  await openSettings();
  expect(screen.getByText(/^Premium ended on March 1[56], 2025/)).toBeOnTheScreen();
});

test("About makes the no-ads promise and credits the data", async () => {
  await openSettings();
  for (const text of [
    /^No ads/,
    /^© OpenStreetMap/,
    /Natural Earth/,
    /GeoNames/,
    /Wikivoyage/,
    /NASA/,
    /OpenTrafficCamMap/,
    /^Inter/,
  ]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});
