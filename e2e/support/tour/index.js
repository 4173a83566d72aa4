// A tour of every screen, sheet and dialog, with their empty, offline and refused states, in any language.
import { createLocalBackend } from "../../../src/services/backend/local/index.js";
import { newcomerLegs } from "./newcomer.js";
import { measuringLegs } from "./measuring.js";
import { regularLegs } from "./regular.js";
import { NEWCOMER, REGULAR } from "./samples.js";
import { createVisitor } from "./visitor.js";

export { USERS_WORDS, tourCameras } from "./samples.js";

/** A newcomer has nothing stored and refuses location; a regular has premium, saved items and a position. */
export const TOURS = {
  newcomer: { device: NEWCOMER, legs: newcomerLegs },
  regular: { device: REGULAR, legs: { ...regularLegs, ...measuringLegs } },
};

/** Places and routes come from the backend's local version, so that the tour needs no region. */
function answerLocally(page) {
  const local = createLocalBackend();
  return page.route(/\/v1\/(nearby|address|coverage|routes)\?/, async (route) =>
    route.fulfill({ json: await (await local.fetch(route.request().url())).json() }),
  );
}

/**
 * Takes one of TOURS, and awaits `stop(name, page)` at each state. `open(options)` opens the app, on a backend that has
 * tourCameras. `fontSize` is the browser's text size. Each leg starts and ends with the tab bar in view.
 */
export async function takeTour({ device, legs }, { open, language = "en", viewport, fontSize = 16, stop }) {
  const records = { ...device.records, settings: { language, areaUnit: "ha", lengthUnit: "m", speedUnit: "kmh" } };
  async function prepare(blank) {
    const browser = await blank.context().newCDPSession(blank);
    await browser.send("Page.setFontSizes", { fontSizes: { standard: fontSize } });
    await answerLocally(blank);
  }
  const page = await open({ ...device, records, viewport, prepare });
  const visitor = createVisitor(page, language, (name) => stop(name, page));
  for (const leg of Object.values(legs)) await leg(visitor);
  return page;
}
