// The tightest cases: the smallest screen, the largest text and the longest words. Inter is bundled and covers German
// and Russian, so the machine's own fonts do not matter.
import assert from "node:assert/strict";
import { after, test } from "node:test";
import { startCameraServer, writeCameraList } from "../server/testing/cameraServer.js";
import { auditScreen } from "./support/audit.js";
import { SCREENS } from "./support/browser.js";
import { eventually, setUpSuite } from "./support/suite.js";
import { TOURS, USERS_WORDS, takeTour, tourCameras } from "./support/tour/index.js";

const cameras = await startCameraServer();
after(() => cameras.close());
const suite = setUpSuite({ add: [writeCameraList(tourCameras(cameras))] });

// A fault counts only if it outlasts sliding sheets and late layout.
const stop = (name, page) =>
  eventually(async () => assert.deepEqual({ [name]: await auditScreen(page, USERS_WORDS) }, { [name]: [] }));

for (const [tour, language] of [
  ["newcomer", "de"],
  ["regular", "ru"],
]) {
  test(`a ${tour} finds nothing clipped, covered or unnamed on a small phone with large text (${language})`, async () => {
    const page = await takeTour(TOURS[tour], {
      open: suite.open,
      language,
      viewport: SCREENS.small,
      fontSize: 26,
      stop,
    });
    assert.equal(await page.locator("html").getAttribute("lang"), language);
    const caption = page.getByTestId("scale-bar").last().getByText(/\d/);
    assert.ok((await caption.evaluate((text) => parseFloat(getComputedStyle(text).fontSize))) > 14);
  });
}

test("the audit finds each kind of fault", async () => {
  const page = await suite.browser.newPage({ viewport: SCREENS.small });
  await page.setContent(`<body style="overflow: hidden; height: 500px">
    <p style="width: 40px; overflow: hidden; white-space: nowrap">Far too long</p>
    <p style="width: 40px; overflow-wrap: anywhere">Unbreakable</p>
    <p style="margin-left: 310px">Astray</p>
    <p>Hidden</p>
    <div style="position: relative; top: -40px; height: 30px; background: red" aria-label="Lid"></div>
    <div aria-label="Bar"><div role="button" style="width: 44px; height: 44px"></div></div>
    <div role="button" style="height: 30px">Tiny</div>
    <input aria-label="Field" placeholder="A hint that is much too long" style="width: 60px; height: 44px">`);
  assert.deepEqual((await auditScreen(page)).sort(), [
    '"Unbreakable" broken: "Unbreakable"',
    'covered: "Hidden" / "Lid"',
    'cut short: "Far too long"',
    'out of reach: "Astray"',
    'placeholder cut short: "Field"',
    'small target: "Tiny"',
    'spills over: "Astray"',
    'unnamed: "Bar"',
  ]);
  await page.close();
});
