import assert from "node:assert/strict";
import fs from "node:fs";
import path from "node:path";
import { test } from "node:test";
import sharp from "sharp";
import { createApp } from "../http/app.js";
import { addSource } from "../sources/add.js";
import { listSources } from "../sources/store.js";
import { realData, scratchConfig, scratchDir } from "../testing/scratch.js";
import { countryAt } from "../world/countries.js";
import { LANDMARKS } from "../world/landmarks.js";

const picture = (width, height, r) => sharp({ create: { width, height, channels: 3, background: { r, g: 0, b: 0 } } });

async function folderWith(names, table) {
  const folder = scratchDir();
  for (const [index, name] of names.entries()) await picture(256, 128, index * 30).toFile(path.join(folder, name));
  if (table) fs.writeFileSync(path.join(folder, "photos.csv"), table);
  return folder;
}

async function serve(t, folder) {
  const config = scratchConfig();
  const source = folder && (await addSource(config, folder));
  const app = await createApp(config);
  t.after(() => app.close());
  const get = async (url) => (await app.inject(url)).json();
  const panoramaAt = async (lat, lng) => get(`/v1/panos/${(await get(`/v1/pano?lat=${lat}&lng=${lng}`)).panoId}`);
  return { source, app, get, panoramaAt };
}

const bearings = ({ neighbours }) => neighbours.map(({ bearing }) => Math.round(bearing) % 360).sort((a, b) => a - b);

test("photos link to the next one along each arm of a street", async (t) => {
  const rows = [
    "a,48.8583,2.2945,90,Ann",
    "b,48.8584,2.2945,90,",
    "c,48.8585,2.2945,90,",
    "d,48.8586,2.2945,90,",
    "e,48.8584,2.2947,0,",
  ];
  const folder = await folderWith(
    ["a.jpg", "b.jpg", "c.jpg", "d.jpg", "e.jpg"],
    `file,lat,lng,heading,credit\n${rows.join("\n")}`,
  );
  const { app, get, panoramaAt } = await serve(t, folder);
  const first = await panoramaAt(48.8583, 2.2945);
  assert.deepEqual([first.heading, first.credit, first.isSample, bearings(first)], [90, "Ann", false, [0]]);
  assert.deepEqual(bearings(await panoramaAt(48.8584, 2.2945)), [0, 90, 180]);
  for (const url of [first.preview, ...first.tiles])
    assert.equal((await app.inject(url)).headers["content-type"], "image/jpeg");
  assert.deepEqual(
    (await get("/v1/landmarks")).map(({ name, panoId }) => [name, panoId === first.id]),
    [
      ["Eiffel Tower", true],
      ["Sample street", false],
    ],
  );
  assert.deepEqual(await get("/v1/pano?lat=48.87&lng=2.2945"), { panoId: null });
});

test("a table as a spreadsheet saves it reads like a clean one", async (t) => {
  const table = "\uFEFFMy walk\r\n\r\nPhoto;Latitude;Longitude;Heading\r\nA.JPG;10,5;-179,99999;-90°\r\n;;;\r\n";
  const { panoramaAt } = await serve(t, await folderWith(["a.jpg"], table));
  const { lat, lng, heading } = await panoramaAt(10.5, 180);
  assert.deepEqual([lat, lng, heading], [10.5, -179.99999, 270]);
});

test("GPS tags place a photo, and the others are skipped with the reason", async (t) => {
  const folder = await folderWith(["nowhere.jpg"]);
  const gps = {
    GPSLatitudeRef: "S",
    GPSLatitude: "10/1 30/1 0/1",
    GPSLongitudeRef: "E",
    GPSLongitude: "20/1 0/1 0/1",
    GPSImgDirection: "45/1",
  };
  await picture(256, 128, 9).withExif({ IFD3: gps }).toFile(path.join(folder, "tagged.jpg"));
  await picture(400, 300, 9).withExif({ IFD3: gps }).toFile(path.join(folder, "flat.jpg"));
  fs.writeFileSync(path.join(folder, "broken.jpg"), "not a picture");
  const { source, panoramaAt } = await serve(t, folder);
  assert.deepEqual(source.kept, { panoramas: 1 });
  assert.match(
    Object.keys(source.skipped).join("\n"),
    /readable.*broken.jpg.*\nflat.*flat.jpg.*\n.*no position.*nowhere.jpg/,
  );
  assert.equal((await panoramaAt(-10.5, 20)).heading, 45);
});

for (const [table, cause] of [
  ["file,lat,lng\na.jpg,95,2", /photos.csv: Row 2: lat must be .* not "95"/],
  ["file,lat,lng\nb.jpg,1,2", /no such photo/],
  ["lat,lng\n1,2", /no column named "file"/],
  [null, /No photo could be used: 1 with no position/],
]) {
  test(`an unusable folder adds nothing: ${cause.source}`, async () => {
    const config = scratchConfig();
    await assert.rejects(addSource(config, await folderWith(["a.jpg"], table)), cause);
    assert.deepEqual(listSources(config.dataDir), []);
  });
}

test("the sample street, stored in the first release's format, opens from Landmarks", async (t) => {
  const { get } = await serve(t);
  const [sample] = await get("/v1/landmarks");
  const start = await get(`/v1/panos/${sample.panoId}`);
  assert.deepEqual([sample.isSample, start.isSample, bearings(start)], [true, true, [0]]);
  assert.deepEqual(bearings(await get(`/v1/panos/${start.neighbours[0].panoId}`)), [0, 180]);
});

test("there are over 60 landmarks in over 30 countries, each in its own", () => {
  assert.ok(new Set(LANDMARKS.map(({ id }) => id)).size >= 60);
  assert.ok(new Set(LANDMARKS.map(({ countryCode }) => countryCode)).size >= 30);
  assert.deepEqual(
    LANDMARKS.filter((landmark) => countryAt(landmark) !== landmark.countryCode),
    [],
  );
});

const photos = realData("panoramas");
test("real photos keep the position and heading of their tags", { skip: photos.skip }, async (t) => {
  const { source, panoramaAt } = await serve(t, photos.file);
  assert.deepEqual([source.kept, Object.values(source.skipped)], [{ panoramas: 2 }, [1, 4]]);
  assert.equal((await panoramaAt(-22.959175, -67.810808)).heading, 337.5);
});
