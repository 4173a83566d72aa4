import { screen } from "@testing-library/react-native";
import { launchApp, openTab } from "../../test/launchApp";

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
