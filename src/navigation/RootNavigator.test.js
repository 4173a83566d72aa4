import { screen } from "@testing-library/react-native";
import { launchApp, openTab, press } from "../../test/launchApp";

test("the app opens on the map, with five tabs", async () => {
  await launchApp();
  const names = screen.getAllByRole("tab").map((tab) => tab.props.accessibilityLabel);
  expect(names).toEqual(["Map", "Measure", "Webcams", "GPS", "Saved"]);
  expect(screen.getByRole("tab", { name: "Map" })).toBeSelected();
});

test("a tab opens its screen", async () => {
  await launchApp();
  await openTab("Saved");
  expect(screen.getByRole("tab", { name: "Saved" })).toBeSelected();
});

test("no screen is left by a swipe across its middle", async () => {
  await launchApp();
  await press("Search places or coordinates");
  const stacked = screen.UNSAFE_root.findAll(({ props }) => props.screenId && props.headerConfig);
  expect(new Set(stacked.map(({ props }) => props.fullScreenSwipeEnabled))).toEqual(new Set([false]));
});
