// Fingers on Measure's canvas, as a phone deals them out: the canvas hears them all, and Google's map only those that
// do not land on a shield. It pans for one, and zooms only when it has two.
import { act, fireEvent, screen } from "@testing-library/react-native";
import { Dimensions, StyleSheet } from "react-native";
import { panMap, viewpointOfMap } from "react-native-maps";
import { shiftViewpoint } from "../src/utils/geo/viewport";

const MAP = "measure-map";

function isShielded({ x, y }) {
  return screen.queryAllByTestId("touch-shield").some(({ props }) => {
    const { left, top, width, height } = { ...Dimensions.get("window"), ...StyleSheet.flatten(props.style) };
    return x >= left && x <= left + width && y >= top && y <= top + height;
  });
}

const touchOf = ({ x, y }) => ({ pageX: x, pageY: y });

const send = (name, changed, spots) =>
  act(async () =>
    fireEvent(screen.getByTestId("measure-canvas"), name, {
      nativeEvent: { ...touchOf(changed), touches: spots.map(touchOf), changedTouches: [touchOf(changed)] },
    }),
  );

/** Lands a finger on each of `starts`, moves them to each list of spots in `stops`, and lifts them. */
export async function sweep(starts, ...stops) {
  const heard = starts.flatMap((spot, finger) => (isShielded(spot) ? [] : [finger]));
  for (const [finger, spot] of starts.entries()) await send("touchStart", spot, starts.slice(0, finger + 1));
  let spots = starts;
  for (const next of stops) {
    await send("touchMove", next[0], next);
    const [finger] = heard;
    if (heard.length === 1 && screen.getByTestId(MAP).props.scrollEnabled) {
      await panMap(
        shiftViewpoint(viewpointOfMap(MAP), spots[finger].x - next[finger].x, spots[finger].y - next[finger].y),
        MAP,
      );
    }
    spots = next;
  }
  for (const [finger, spot] of spots.entries()) await send("touchEnd", spot, spots.slice(finger + 1));
}
