import { render, screen } from "@testing-library/react-native";
import { messagesTo, sendFromPage } from "react-native-webview";
import { PAGE_STATUS } from "../../../utils/pages/messages";
import TourGlobe from "./TourGlobe";

test("the tour's globe rings its camera, and then flies to it", async () => {
  const point = { lat: 42.5, lng: 1.5 };
  render(<TourGlobe camera={{ ...point, category: "city" }} isFlying frame={{}} />);
  const page = await screen.findByTestId("globe-page", { includeHiddenElements: true });
  await sendFromPage(page, { type: PAGE_STATUS.ready });
  expect(messagesTo(page).slice(-2)).toEqual([
    { type: "select", point },
    { type: "focus", point },
  ]);
});
