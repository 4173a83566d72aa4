// Each screen in turn throws while it renders, inside the real navigators.
import { act, screen } from "@testing-library/react-native";
import { launchApp, openTab, press } from "../../test/launchApp";
import { measurementRecords, sampleMeasurement } from "../../test/sampleMeasurements";
import { storeRecords } from "../../test/storeRecords";

const TABS = { Measure: "Measure", Webcams: "Webcams", Gps: "GPS", Saved: "Saved", Map: "Map" };
const STACKED = "Directions Import Landmarks Navigation Panorama Paywall Search Settings WebcamPlayer".split(" ");
const CRASHED = "This screen ran into a problem";

const mockApp = { crashing: null, navigation: null };

// The fault goes in beneath the navigators' own layout, so that their guards are the ones on trial.
function mockNavigator(create) {
  const parts = create();
  const { Navigator } = parts;
  const Fuse = ({ name, children }) => {
    if (name === mockApp.crashing) throw new Error(`${name} crashes for this test`);
    return children;
  };
  const fused = (screenLayout) => (layout) => {
    mockApp.navigation ??= layout.navigation;
    return screenLayout({ ...layout, children: <Fuse name={layout.route.name}>{layout.children}</Fuse> });
  };
  return { ...parts, Navigator: (props) => <Navigator {...props} screenLayout={fused(props.screenLayout)} /> };
}

jest.mock("@react-navigation/native-stack", () => ({
  createNativeStackNavigator: () =>
    mockNavigator(jest.requireActual("@react-navigation/native-stack").createNativeStackNavigator),
}));
jest.mock("@react-navigation/bottom-tabs", () => ({
  createBottomTabNavigator: () =>
    mockNavigator(jest.requireActual("@react-navigation/bottom-tabs").createBottomTabNavigator),
}));

async function launchWith(crashing) {
  jest.spyOn(console, "error").mockImplementation(() => {});
  Object.assign(mockApp, { crashing, navigation: null });
  await storeRecords(measurementRecords([sampleMeasurement()]));
  await launchApp();
}

async function expectSavedData(isSavedBroken) {
  await openTab(isSavedBroken ? "Map" : "Saved");
  expect(screen.queryByText(CRASHED)).toBeNull();
  if (!isSavedBroken) await screen.findByRole("button", { name: /^Field A, 1\.00/ });
}

test.each(Object.entries(TABS))("a crash in %s leaves the other tabs usable, and Retry ends it", async (name, tab) => {
  await launchWith(name);
  await openTab(tab);
  await screen.findByText(CRASHED);
  await expectSavedData(name === "Saved");
  await openTab(tab);
  mockApp.crashing = null;
  await press("Retry");
  expect(screen.queryByText(CRASHED)).toBeNull();
  await expectSavedData(false);
});

test("a crash in any screen that covers the tabs has a way back to them", async () => {
  await launchWith(null);
  expect(mockApp.navigation.getState().routeNames).toEqual(["Tabs", ...STACKED]);
  for (const name of STACKED) {
    mockApp.crashing = name;
    await act(async () => mockApp.navigation.navigate(name));
    await screen.findByText(CRASHED);
    await press("Back");
    await expectSavedData(false);
  }
});
