import { render, screen } from "@testing-library/react-native";
import { messagesTo, sendFromPage } from "react-native-webview";
import { PAGE_STATUS } from "../../utils/pages/messages";
import Globe from "./Globe";

const MARKERS = { lat: [10], lng: [20], flags: [5] };
const PARIS = { lat: 48.85, lng: 2.35 };
const say = async (message) => sendFromPage(await screen.findByTestId("globe-page"), message);
const heard = () => messagesTo(screen.getByTestId("globe-page"));
const globe = (props) => <Globe markers={MARKERS} insets={{ top: 10, bottom: 20 }} {...props} />;

test("the page is told everything once it is ready, and then only what changes", async () => {
  render(globe({ focus: PARIS }));
  await screen.findByTestId("globe-page");
  expect(heard()).toEqual([]);
  await say({ type: PAGE_STATUS.ready });
  expect(heard().map(({ type }) => type)).toEqual(["start", "layout", "markers", "select", "focus"]);
  screen.rerender(globe({ focus: PARIS, isActive: false }));
  expect(heard().slice(5)).toEqual([{ type: "layout", isShown: false, insets: { top: 10, bottom: 20 } }]);
});

test("after a loss the page returns to where the user left it, not to the last focus", async () => {
  const view = { lat: 1, lng: 2, radius: 900 };
  render(globe({ focus: PARIS, selected: PARIS }));
  for (const message of [
    { type: PAGE_STATUS.ready },
    { type: "rest", view },
    { type: PAGE_STATUS.lost },
    { type: PAGE_STATUS.ready },
  ])
    await say(message);
  expect(heard()).toMatchObject([
    { type: "start", view, tilesUrl: "/v1/tiles" },
    { type: "layout" },
    { markers: MARKERS },
    { type: "select", point: PARIS },
  ]);
});

test("picks reach the app", async () => {
  const onPick = jest.fn();
  const spot = { ...PARIS, count: 1, box: [48.85, 2.35, 48.85, 2.35] };
  render(globe({ onPick }));
  await say({ type: "pick", spot });
  await say({ type: "pick", spot: null });
  expect(onPick.mock.calls).toEqual([[spot], [null]]);
});
