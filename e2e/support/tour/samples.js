import { PREMIUM_RECORDS } from "../../../test/premiumRecords.js";
import { wavyRing } from "../../../test/sampleFiles.js";
import { SAMPLE_ORIGIN, measurementRecords, sampleMeasurement, squareAt } from "../../../test/sampleMeasurements.js";
import { pointAt } from "../../../src/utils/geo/geodesic.js";
import { openedAt } from "../map.js";
import { cameraRecord } from "../webcams.js";

const LONG_NAME = "Sample pasture by the old mill, east of the railway line";
const NOTES = "Sample notes: leased until autumn, and the gate by the stream needs a new post.";

/** What users and camera owners wrote, which a list may shorten. */
export const USERS_WORDS = ["Sample", "Parcel"];

const near = (bearing, meters) => pointAt(SAMPLE_ORIGIN, bearing, meters);

const MEASUREMENTS = [
  { id: "pasture", name: LONG_NAME, notes: NOTES, holes: [squareAt(near(45, 30), 20)] },
  { id: "fence", name: "Sample fence", kind: "distance", points: [near(200, 90), near(260, 120), near(300, 80)] },
  { id: "sprinkler", name: "Sample sprinkler", kind: "circle", points: [near(150, 90)], radiusM: 25 },
  { id: "wood", name: "Sample wood", points: wavyRing(near(0, 3000), 900, 240) },
].map(sampleMeasurement);

const FAVORITE = {
  id: "inn",
  name: "Sample inn",
  ...near(320, 140),
  address: "12 Sample Street, Old Mill Quarter, AD500 Sampleton, Andorra",
  createdAt: "2025-05-01T10:00:00.000Z",
};

const CAMERA = openedAt({ ...SAMPLE_ORIGIN, zoom: 16 });

export const NEWCOMER = { records: CAMERA };

export const REGULAR = {
  position: SAMPLE_ORIGIN,
  records: { ...CAMERA, ...PREMIUM_RECORDS, ...measurementRecords(MEASUREMENTS), "favorite:inn": FAVORITE },
};

/** The camera list for the tour's backend. `cameras` is a camera server, on which "dead" is killed. */
export function tourCameras(cameras) {
  cameras.kill("dead");
  return [
    ["Sample video of the northern beach, seen from the surf club", cameras.streamUrl("video")],
    ["Sample still", cameras.stillUrl("still")],
    ["Sample dead camera", cameras.streamUrl("dead")],
  ].map(([title, url], n) => ({ ...cameraRecord(title, url, n), credit: "Sample Surf Club" }));
}
