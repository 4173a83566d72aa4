import assert from "node:assert/strict";
import { tapGlobeAt } from "../globe.js";
import { eventually } from "../suite.js";
import { currentCamera, cameraRecord } from "../webcams.js";

async function map({ tap, see, stop }) {
  await see("map.inView");
  await stop("map");
  await tap("map.inView");
  await stop("map-legend");
  await tap(/^Sample pasture.*\d/);
  await see("saved.editShape");
  await stop("measurement-sheet");
  await tap("common.close");
}

async function trip({ page, tap, find, see, stop, type, visitDialog }) {
  await tap("places.search");
  await stop("search-favorites");
  await tap("places.category.park", "checkbox");
  await see("places.nothingFound");
  await stop("search-nothing");
  await type("Sample");
  await see(/^Sample Tower/);
  await stop("search-results");
  await tap(/^Sample Tower/);
  await see("places.noStreetView");
  await stop("place-sheet");
  await tap("places.directions");
  await find("directions.start").waitFor();
  await stop("directions");
  await visitDialog("directions.from", "directions-origin");
  await tap("directions.walk", "radio");
  await see("directions.hours");
  await stop("directions-walk");
  await tap("directions.start");
  await find("map.myLocation", "img").waitFor();
  await stop("navigation");
  await page.route("**/v1/routes?*", (route) => route.abort(), { times: 1 });
  let accuracy = 5;
  await eventually(async () => {
    await page.context().setGeolocation({ latitude: 42.5, longitude: 1.525, accuracy: (accuracy += 0.01) });
    assert.ok(await page.getByRole("alert").isVisible());
  });
  await stop("navigation-off-route");
  await page.context().setGeolocation({ latitude: 42.52, longitude: 1.52, accuracy: 5 });
  await see("directions.arrived");
  await stop("navigation-arrived");
  await tap("directions.done");
}

async function gps({ page, tab, tap, see, stop }) {
  await tab("Gps");
  const device = await page.context().newCDPSession(page);
  const fix = { latitude: 42.5, longitude: 1.52, accuracy: 5, speed: 33, altitude: 1020 };
  await device.send("Emulation.setGeolocationOverride", fix);
  await page.evaluate(() => dispatchEvent(new DeviceOrientationEvent("deviceorientationabsolute", { alpha: 130 })));
  await see(/^118[.,]8/);
  await tap("gps.dms", "radio");
  await stop("gps");
  // Silence from a moving device is a lost signal.
  await device.send("Emulation.setGeolocationOverride", { ...fix, speed: 0 });
  await tap("gps.decimal", "radio");
}

async function saved({ tab, tap, see, stop, type, closeDialog, visitDialog }) {
  await tab("Saved");
  await stop("saved");
  await visitDialog("saved.sort.title", "saved-sort");
  await tap(/Sample wood[^\d]*$/);
  await visitDialog("saved.details.title", "saved-many-edges");
  await tap(/Sample pasture[^\d]*$/);
  await stop("saved-actions");
  await visitDialog("saved.details.title", "saved-details");
  await visitDialog("saved.edit", "saved-edit");
  await visitDialog("common.delete", "saved-delete");
  await tap("saved.share");
  await stop("share");
  await tap("files.share.picture");
  await stop("share-picture");
  await closeDialog();
  await type("zzz");
  await see("saved.noMatch");
  await stop("saved-no-match");
  await tap("common.clearText");
  await tap("saved.select");
  await tap("saved.selectAll");
  await stop("saved-selection");
  await tap("common.cancel");
  await tap("saved.favorites", "radio");
  await stop("favorites");
  await tap(/^Sample inn, /);
  await see("places.noStreetView");
  await stop("favorite-sheet");
  await tap("common.close");
  await tab("Saved");
  await tap("saved.measurements", "radio");
}

async function globe({ page, tab, tap, tapCountry, see, stop, visitToast, visitDialog }) {
  await tab("Webcams");
  await see("webcams.surprise");
  await stop("globe");
  await visitDialog("webcams.filters", "webcam-filters");
  await page.route(/shuffle=/, (route) => route.fulfill({ status: 500, json: {} }), { times: 1 });
  await tap("webcams.surprise");
  await visitToast("common.failed", "globe-toast");
  await tap("webcams.byCountry", "radio");
  await see("webcams.liveCount");
  await stop("countries");
  await tapCountry(cameraRecord().countryCode);
  await see(/^Sample still/);
  await stop("country");
  await tap("webcams.showOnGlobe");
  await tapGlobeAt(page, cameraRecord());
  await see(/^Sample still/);
  await stop("globe-pick");
  await tap("common.close");
  await tap("webcams.byCountry", "radio");
}

async function player({ page, tap, see, stop, back, type }) {
  await tap(/^Sample video/);
  await currentCamera(page).locator("video").waitFor();
  await stop("player-video");
  const { width, height } = page.viewportSize();
  await page.setViewportSize({ width: height, height: width });
  await tap("webcams.details");
  await stop("player-landscape");
  await page.setViewportSize({ width, height });
  await back();
  await tap(/^Sample still/);
  await stop("player-still");
  await back();
  await tap(/^Sample dead/);
  await see("webcams.nearestLive");
  await stop("player-offline");
  await back();
  await back();
  await type("sample still");
  await tap("webcams.category.mountain", "checkbox");
  await see("webcams.clearFilters");
  await stop("webcams-no-match");
}

export const regularLegs = { map, trip, gps, saved, globe, player };
