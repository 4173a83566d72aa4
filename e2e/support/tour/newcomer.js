import fs from "node:fs";
import path from "node:path";
import { ROOT } from "../../../scripts/lib/run.js";
import { SAMPLE_REGISTRY_KML } from "../../../test/sampleFiles.js";

const BACKUP = fs.readFileSync(path.join(ROOT, "test/fixtures/backup-version-1.json"));

async function refusedLocation({ tab, tap, see, stop, back, type, closeDialog }) {
  await stop("map-empty");
  await tap("map.locate");
  await see("common.location.title");
  await tap("common.location.openSettings");
  await see("common.location.browserHelp");
  await stop("map-location-refused");
  await closeDialog();
  await tap("places.search");
  await stop("search-empty");
  await tap("places.category.restaurant", "checkbox");
  await see("common.location.title");
  await stop("search-location-refused");
  await type("42.51, 1.53");
  await stop("search-coordinates");
  await tap(/^42\.51/);
  await tap("places.directions");
  await see("common.location.title");
  await stop("directions-location-refused");
  await back();
  await tap("common.close");
  await tab("Gps");
  await see("common.location.title");
  await stop("gps-location-refused");
}

async function emptyLists({ tab, tap, see, stop, back, chooseFile }) {
  await tab("Saved");
  await stop("saved-empty");
  await chooseFile("files.import.pick", "Sample notes.txt", "Not a map");
  await see("files.import.another");
  await stop("import-refused");
  await chooseFile("files.import.another", "Sample parcels.kml", SAMPLE_REGISTRY_KML);
  await see("files.import.save");
  await stop("import");
  await back();
  await tap("saved.favorites", "radio");
  await stop("favorites-empty");
}

async function panoramas({ page, tab, tap, see, stop, back }) {
  await tab("Map");
  await tap("map.landmarks");
  await see("panoramas.sampleStreet");
  await stop("landmarks");
  await tap("panoramas.sampleStreet");
  await page.frameLocator("iframe").getByRole("button").first().waitFor();
  await stop("panorama");
  await back();
  await back();
}

async function offline({ page, tab, tap, see, stop, back, type }) {
  await tab("Webcams");
  await see("webcams.surprise");
  await tap("webcams.section.nearest");
  await see("common.location.title");
  await stop("webcams-location-refused");
  await back();
  await tap("webcams.section.favorites");
  await see("webcams.emptyShelf.favorites");
  await stop("webcams-no-favorites");
  await back();
  await tap("webcams.globe", "radio");
  await page.context().setOffline(true);
  await tap("webcams.category.city", "checkbox");
  await see("common.offline");
  await stop("globe-offline");
  await tap("webcams.byCountry", "radio");
  await stop("countries-offline");
  await tab("Map");
  await tap("places.search");
  await type("Sample");
  await see("common.offline");
  await stop("search-offline");
  await type("42.52, 1.54");
  await tap(/^42\.52/);
  await see("common.offline");
  await stop("place-offline");
  await tap("common.close");
  await page.context().setOffline(false);
}

async function settings({ tap, see, stop, back, chooseFile, closeDialog, visitDialog }) {
  await tap("map.settings");
  await stop("settings");
  for (const name of ["language", "areaUnit", "coordFormat"]) await visitDialog(`settings.${name}`, `settings-${name}`);
  await chooseFile("files.backup.restore", "Sample backup.json", BACKUP);
  await see("files.backup.merges");
  await stop("restore");
  await closeDialog();
  await back();
}

async function paywall({ tap, see, stop, visitToast }) {
  await tap("map.layers");
  await stop("layers");
  await tap("map.type.satellite", "radio");
  await see("billing.plan.weekly");
  await stop("paywall");
  await tap("billing.restore");
  await see("billing.nothingToRestore");
  await stop("paywall-nothing-to-restore");
  await tap("billing.continue");
  await visitToast("billing.unlocked", "map-toast");
}

export const newcomerLegs = { refusedLocation, emptyLists, panoramas, offline, settings, paywall };
