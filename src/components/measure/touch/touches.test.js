import { act, screen } from "@testing-library/react-native";
import { Dimensions } from "react-native";
import { viewpointOfMap } from "react-native-maps";
import { sweep } from "../../../../test/fingers";
import { launchApp, openTab, press } from "../../../../test/launchApp";
import { measurementRecords, SAMPLE_ORIGIN, sampleMeasurement } from "../../../../test/sampleMeasurements";
import { storeRecords } from "../../../../test/storeRecords";
import { currentDrawing } from "../../../state/measure/drawingStore";
import { currentViewport, setMeasureView, useMeasureViewStore } from "../../../state/measure/measureViewStore";
import { shiftViewpoint } from "../../../utils/geo/viewport";

const VIEWPOINT = { ...SAMPLE_ORIGIN, zoom: 17 };
const spot = (x, y) => ({ x, y });
const FIVE = [spot(80, 260), spot(190, 230), spot(300, 260), spot(300, 520), spot(80, 520)];
const near = ({ x, y }) => ({ x: expect.closeTo(x, 1), y: expect.closeTo(y, 1) });
const corners = () => currentDrawing().points.map(currentViewport().project);

async function draw(spots, records) {
  await storeRecords({ camera: { camera: VIEWPOINT }, ...records });
  await launchApp();
  await openTab("Measure");
  for (const own of spots) await sweep([own]);
}

test("a tap beside a plus lands where tapped, a nudge goes as far as the finger, and a path keeps the points", async () => {
  await draw([...FIVE, spot(60, 390)]);
  await sweep([spot(305, 525)], [spot(315, 525)]);
  const expected = [...FIVE.slice(0, 3), spot(310, 520), FIVE[4], spot(60, 390)].map(near);
  expect(corners()).toEqual(expected);
  await press("Distance", "radio");
  expect(corners()).toEqual(expected);
});

test("a tap snaps to a saved corner", async () => {
  const field = sampleMeasurement();
  await draw([], measurementRecords([field]));
  const { x, y } = currentViewport().project(field.points[2]);
  await sweep([spot(x + 4, y)]);
  expect(currentDrawing().points).toEqual([field.points[2]]);
});

test("a tap on Google's logo adds nothing, nor does one that stops a glide, during which the handles hide", async () => {
  await draw(FIVE);
  const { viewpoint, bottom } = useMeasureViewStore.getState();
  await sweep([spot(30, Dimensions.get("window").height - bottom - 15)]);
  act(() => setMeasureView({ viewpoint: shiftViewpoint(viewpoint, 40, 0) }));
  expect(screen.getByTestId("follow-map")).not.toBeVisible();
  await sweep([spot(150, 400)]);
  expect(corners()).toHaveLength(5);
  expect(screen.getByTestId("follow-map")).toBeVisible();
});

test("a pinch zooms when either finger lands on a handle, and moves no corner", async () => {
  await draw(FIVE);
  const { points } = currentDrawing();
  await sweep([FIVE[4], spot(80, 620)], [spot(80, 470), spot(80, 670)]);
  expect(viewpointOfMap("measure-map").zoom).toBeCloseTo(18, 3);
  expect(corners()[4]).toEqual(near(spot(80, 470)));
  await sweep([spot(80, 670), spot(80, 470)], [spot(80, 620), spot(80, 520)]);
  expect(corners()).toEqual(FIVE.map(near));
  expect(currentDrawing().points).toBe(points);
  expect(screen.getByTestId("measure-map").props.scrollEnabled).toBe(true);
});

test("the map holds still under a trace that runs along the screen's side", async () => {
  await draw([]);
  await press("More tools");
  await press("Trace freehand");
  const lake = [spot(200, 300), spot(10, 300), spot(10, 500), spot(200, 500)];
  const frames = jest.spyOn(global, "requestAnimationFrame");
  await sweep(...lake.map((own) => [own]));
  expect(frames).not.toHaveBeenCalled();
  frames.mockRestore();
  expect(corners()).toEqual(lake.map(near));
});
