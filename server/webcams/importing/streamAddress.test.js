import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { judgeAddress } from "./streamAddress.js";

const VERDICTS = {
  video: [
    "https://cams.example/a/live.M3U8?quality=hd",
    "https://cams.example:8443/live.m3u8",
    "cams.example/live.m3u8",
  ],
  still: [
    "http://cams.example/now.jpg",
    "view-source:https://cams.example/a.png",
    "https://cams.example/camimage.php?cam=2",
  ],
  "web pages": ["https://cams.example/", "https://cams.example/player.html?src=live.m3u8"],
  "YouTube links": ["https://www.youtube.com/watch?v=abc", "https://youtu.be/abc"],
  "addresses with credentials or expiring tokens": [
    "https://me:word@cams.example/live.m3u8",
    "https://cams.example/live.m3u8?wmsAuthSign=abc",
    "https://cams.example/now.jpg?user=me&pwd=word",
    "https://cams.example/exp=1700000000~hmac=ab/live.m3u8",
  ],
  "bare devices": [
    "http://192.0.2.7/now.jpg",
    "https://127.0.0.1/live.m3u8",
    "http://garden.ddns.example/now.jpg",
    "http://cams.example:8081/now.jpg",
    "https://cams.example/axis-cgi/jpg/image.cgi",
    "rtsp://cams.example/stream",
    "https://porch.local/live.m3u8",
  ],
  "plain-http videos": ["http://cams.example/live.m3u8"],
  "videos that are not HLS": ["https://cams.example/today.mp4"],
  "unreadable addresses": ["hhttp://cams.example/a.jpg", "file:///a.jpg", "on the roof"],
};

test("keeps streams and stills, and gives the reason for anything else", () => {
  for (const [expected, addresses] of Object.entries(VERDICTS)) {
    for (const address of addresses) {
      const { media, skipped } = judgeAddress(address, undefined, false);
      assert.equal(media ?? skipped, expected, address);
    }
  }
});

test("LOCAL_ONLY admits loopback, and no other device", () => {
  assert.equal(judgeAddress("http://127.0.0.2:9000/live.m3u8", undefined, true).media, "video");
  assert.equal(judgeAddress("http://192.0.2.7/live.m3u8", undefined, true).skipped, "bare devices");
});

test("spellings of one address share an id, and different cameras do not", () => {
  const idOf = (address) => judgeAddress(address, undefined, false).id;
  const id = idOf("https://cams.example/now.jpg?a=1&b=2");
  assert.equal(idOf("http://WWW.cams.example/now.jpg?b=2&rand=77&a=1&1728089220000#top"), id);
  assert.notEqual(idOf("https://cams.example/now.jpg?a=1&b=3"), id);
  assert.notEqual(idOf("https://cams.example/now.jpg?v=1"), idOf("https://cams.example/now.jpg?v=2"));
});

test("any text is skipped, or kept as an address that keeps its id", () => {
  const addresses = fc.oneof(fc.string(), fc.webUrl({ withQueryParameters: true, withFragments: true }));
  fc.assert(
    fc.property(addresses, (text) => {
      const { skipped, url, id } = judgeAddress(text, "still", false);
      assert.ok(skipped || judgeAddress(url, "still", false).id === id);
    }),
    { seed: 1, numRuns: 300 },
  );
});
