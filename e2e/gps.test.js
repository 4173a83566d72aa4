import { test } from "node:test";
import { openTab, seeText, setUpSuite } from "./support/suite.js";

const suite = setUpSuite();

test("acceptance check 7: offline, heading, speed and altitude update, and the address is unavailable", async () => {
  const page = await suite.open({ position: { lat: 42.5, lng: 1.52 } });
  const device = await page.context().newCDPSession(page);
  const report = (readings) =>
    device.send("Emulation.setGeolocationOverride", { latitude: 42.5, longitude: 1.52, accuracy: 4, ...readings });
  const turn = (alpha) =>
    page.evaluate(
      (angle) => dispatchEvent(new DeviceOrientationEvent("deviceorientationabsolute", { alpha: angle })),
      alpha,
    );
  await page.context().setOffline(true);
  await openTab(page, "GPS");
  await seeText(page, "Address unavailable offline");

  for (const [speed, altitude, alpha, shown] of [
    [10, 1020, 270, ["36.0 km/h", "1,020 m", /^9[123]°$/]],
    [5, 1100, 180, ["18.0 km/h", "1,100 m", /^18[123]°$/]],
  ]) {
    await report({ speed, altitude });
    await turn(alpha);
    for (const text of [...shown, "True heading", "36.0 km/h"]) await seeText(page, text);
  }
});

test("the position arrives whatever ids the browser gives its watches", async () => {
  const skipAnId = () => navigator.geolocation.clearWatch(navigator.geolocation.watchPosition(() => {}));
  const page = await suite.open({
    position: { lat: 42.5, lng: 1.52 },
    prepare: (blank) => blank.addInitScript(skipAnId),
  });
  await openTab(page, "GPS");
  await seeText(page, "42.500000, 1.520000");
});
