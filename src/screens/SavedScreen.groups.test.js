import { fireEvent, screen, waitFor, within } from "@testing-library/react-native";
import { launchApp, openTab, press } from "../../test/launchApp";
import { PREMIUM_RECORDS } from "../../test/premiumRecords";
import { measurementRecords, SAMPLE_ORIGIN, sampleMeasurement, squareAt } from "../../test/sampleMeasurements";
import { storeRecords } from "../../test/storeRecords";
import { useFavoritesStore } from "../state/saved/favoritesStore";
import { useGroupsStore } from "../state/saved/groupsStore";
import { useMeasurementsStore } from "../state/saved/measurementsStore";
import { shapeColor } from "../theme/shapeColor";
import { PALETTE } from "../theme/tokens";
import { pointAt } from "../utils/geo/geodesic";
import { drawingOf } from "../utils/measure/drawing";

const squareEastBy = (meters) => squareAt(pointAt(SAMPLE_ORIGIN, 90, meters), 100);
const farm = { id: "farm", name: "Home farm", createdAt: "2025-05-01T10:00:00.000Z" };
const gate = { id: "gate", name: "Gate", ...SAMPLE_ORIGIN, groupId: farm.id, createdAt: farm.createdAt };
const fields = [sampleMeasurement(), sampleMeasurement({ id: "b", name: "Field B", points: squareEastBy(75) })];
const FARM = {
  "group:farm": farm,
  "favorite:gate": gate,
  ...measurementRecords(fields.map((field) => ({ ...field, groupId: farm.id }))),
};

const saved = () => useMeasurementsStore.getState().measurements;
const counts = () =>
  [useGroupsStore.getState().groups, saved(), useFavoritesStore.getState().favorites].map((list) => list.length);

async function openSaved(records) {
  await storeRecords({ camera: { camera: { ...SAMPLE_ORIGIN, zoom: 16 } }, ...records });
  await launchApp();
  await openTab("Saved");
}

test("a selection moves to a new group, whose total says what is counted twice, and whose colour its shapes take", async () => {
  await openSaved(measurementRecords(fields));
  await press("Select");
  await press("Select all");
  await press("Move to a group");
  await press("Move");
  await screen.findByText("Enter a name.");
  fireEvent.changeText(screen.getByLabelText("Group name"), "Top farm");
  await press("Move");
  await screen.findByText("Moved to “Top farm”");
  expect(saved().map(shapeColor).sort()).toEqual(fields.map(shapeColor).sort());

  await openSaved();
  await screen.findByText("Overlaps: 0.25 ha is counted twice");
  expect(screen.queryByText("Field A")).toBeNull();
  await press("Top farm, 2.00 ha, 2 items");
  await press("Edit");
  fireEvent.changeText(screen.getByLabelText("Name"), "Hill farm");
  await press("Blue", "radio");
  await press("Save");
  await screen.findByRole("heading", { name: "Hill farm" });
  await launchApp();
  expect(saved().map(shapeColor)).toEqual([PALETTE.blue, PALETTE.blue]);
});

test("a hidden group leaves the map, and a search still finds its shapes", async () => {
  await openSaved(FARM);
  await press(/^Home farm/);
  await press("Hide");
  await press("Back");
  fireEvent.changeText(screen.getByLabelText("Search saved items"), "field b");
  expect(screen.getByRole("button", { name: /^Field B/ })).toBeOnTheScreen();
  await openTab("Map");
  expect(screen.queryByTestId("legend")).toBeNull();
  await openSaved();
  await press(/^Home farm.*Hidden on the map$/);
  await press("Map");
  expect(await screen.findByTestId("legend")).toBeOnTheScreen();
});

test.each([
  ["Delete only the group", [0, 2, 1]],
  ["Delete its items too", [0, 0, 0]],
])("“%s” can be undone", async (choice, left) => {
  await openSaved(FARM);
  await press(/^Home farm/);
  await press("Delete");
  await press(choice);
  await waitFor(() => expect(counts()).toEqual(left));
  await press("Undo");
  await waitFor(() => expect(counts()).toEqual([1, 2, 1]));
  await openSaved();
  expect(screen.getByRole("button", { name: "Home farm, 2.00 ha, 3 items" })).toBeOnTheScreen();
});

test("in a group, Measure keeps a running total, and the next shape joins it", async () => {
  const draft = drawingOf({ kind: "area", points: squareEastBy(125) });
  await openSaved({ ...PREMIUM_RECORDS, ...FARM, "draft:current": draft });
  await press(/^Home farm/);
  await press("Add shapes");
  const strip = within(await screen.findByTestId("working-group"));
  expect(strip.getByText("3.00 ha")).toBeOnTheScreen();
  await strip.findByText("Overlaps: 0.75 ha is counted twice");
  await press("Save");
  fireEvent.changeText(screen.getByLabelText("Name"), "Field C");
  fireEvent(screen.getByLabelText("Name"), "submitEditing");
  await screen.findByText("Saved “Field C”");
  expect(saved().at(-1).groupId).toBe(farm.id);
  expect(strip.getByText("3.00 ha")).toBeOnTheScreen();
  await press("Leave the group");
  expect(screen.queryByTestId("working-group")).toBeNull();
});

test("a favorite is renamed and taken out of its group", async () => {
  await openSaved(FARM);
  await press("Favorites", "radio");
  await press("Edit Gate");
  fireEvent.changeText(screen.getByLabelText("Name"), "North gate");
  await press("Group, Home farm");
  await press("No group", "radio");
  await press("Save");
  await launchApp();
  const { groupId, ...rest } = gate;
  expect(useFavoritesStore.getState().favorites).toStrictEqual([
    { ...rest, name: "North gate", address: null, placeId: null },
  ]);
});
