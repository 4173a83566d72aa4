import { screen } from "@testing-library/react-native";
import { launchApp, openTab } from "../../../test/launchApp";

jest.mock("../../screens/GpsScreen", () => () => {
  throw new Error("A crash for this test");
});

test("a crash in one screen leaves the others usable", async () => {
  jest.spyOn(console, "error").mockImplementation(() => {});
  await launchApp();
  await openTab("GPS");
  await screen.findByText("This screen ran into a problem");
  await openTab("Saved");
  expect(await screen.findByText("No saved items yet")).toBeVisible();
});
