import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import { after, test } from "node:test";
import sharp from "sharp";
import { configWithCameras, openApi } from "../../testing/cameraCatalogue.js";
import { startCameraServer } from "../../testing/cameraServer.js";
import { createPoliteClient } from "../../net/politeClient.js";
import { sampleFile } from "../samples/cameras.js";
import { decodePicture } from "./decode.js";
import { createPictureCache } from "./pictureCache.js";
import { placeholderFor } from "./placeholder.js";
import { firstFrame, hasFfmpeg } from "./videoFrame.js";

const server = await startCameraServer();
const client = createPoliteClient({ isLocalOnly: true }, { isByHand: true });
after(() => Promise.all([client.close(), server.close()]));
const needsFfmpeg = { skip: !(await hasFfmpeg()) && "ffmpeg is not installed" };

const cameraAt = (url, posterUrl) => ({
  id: url,
  host: "h",
  isVideo: url.endsWith("m3u8"),
  record: { url, posterUrl },
});

async function sizeOf(bytes) {
  const { format, width, height } = await sharp(bytes).metadata();
  return `${format} ${width}x${height}`;
}

test("a large still is resized, fetched once, and fetched again when it changes", async () => {
  const large = await sharp({ create: { width: 4000, height: 2000, channels: 3, background: "teal" } })
    .png()
    .toBuffer();
  server.intercept("large", (_request, response) => response.end(large));
  const [cache, camera] = [createPictureCache(client), cameraAt(server.stillUrl("large"))];
  const [still] = await Promise.all([cache.get(camera, "still"), cache.get(camera, "still")]);
  await cache.get(camera, "still");
  assert.deepEqual([await sizeOf(still), server.requestCount("large")], ["jpeg 2160x1080", 1]);
  await cache.get({ ...camera, check: { isLive: true, holdUntil: 0, changedAt: 5 } }, "still");
  assert.equal(server.requestCount("large"), 2);
});

test("the cache keeps within its size", async () => {
  const cache = createPictureCache(client, 60_000);
  const cameras = [..."abcdefghij"].map((name) => cameraAt(server.stillUrl(name)));
  for (const camera of cameras) await cache.get(camera, "thumbnail");
  const kept = cameras.map(cache.lastThumbnail).filter(Boolean);
  assert.ok(kept.length > 0 && Buffer.concat(kept).length <= 60_000);
});

test("a video's thumbnail is one of its frames", needsFfmpeg, async () => {
  const thumbnail = await createPictureCache(client).get(cameraAt(server.masterUrl("film")), "thumbnail");
  assert.equal(await sizeOf(thumbnail), "jpeg 480x270");
});

test("the start of an MPEG-TS segment is enough for a frame", needsFfmpeg, async () => {
  const segment = execFileSync("ffmpeg", [
    "-v",
    "quiet",
    "-i",
    sampleFile("peak", "mp4"),
    "-c",
    "copy",
    "-f",
    "mpegts",
    "-",
  ]);
  assert.equal(await sizeOf(await firstFrame(segment.subarray(0, 30_000), "mpegts")), "jpeg 640x360");
});

test("ffmpeg fetches nothing for a segment that poses as a playlist", needsFfmpeg, async () => {
  const playlist = `#EXTM3U\n#EXT-X-TARGETDURATION:2\n#EXTINF:2,\n${server.url}/bait/1.m4s\n#EXT-X-ENDLIST\n`;
  assert.equal(await firstFrame(Buffer.from(playlist), "mpegts"), null);
  assert.equal(server.requestCount("bait"), 0);
});

test("a video that gives no frame falls back on the list's own picture", async () => {
  server.kill("dead");
  const camera = cameraAt(server.streamUrl("dead"), server.stillUrl("poster"));
  assert.equal(await sizeOf(await createPictureCache(client).get(camera, "thumbnail")), "jpeg 480x270");
});

test("anything but a photograph gives a placeholder, and no still", async (t) => {
  server.intercept("drawing", (_request, response) =>
    response.end('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
  );
  const config = await configWithCameras([{ url: server.stillUrl("drawing"), category: "beach" }], { CHECKER: "0" });
  const { app, get } = await openApi(t, config);
  const [{ thumbnailUrl, streamUrl }] = await get("");
  assert.deepEqual((await app.inject(thumbnailUrl)).rawPayload, await placeholderFor("beach"));
  assert.equal((await app.inject(streamUrl)).statusCode, 404);
});

test("a progressive picture that needs a process of its own is resized like any other", async () => {
  const large = sharp({ create: { width: 4000, height: 2000, channels: 3, background: "teal" } });
  const bytes = await large.jpeg({ progressive: true }).toBuffer();
  assert.equal(await sizeOf(await decodePicture(bytes, { width: 400, height: 400, fit: "inside" })), "jpeg 400x200");
});
