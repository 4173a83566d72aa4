import assert from "node:assert/strict";
import { test } from "node:test";
import { camerasFor, configWithCameras, importedFrom, openApi } from "../../testing/cameraCatalogue.js";
import { checkAll } from "../checker/checkAll.js";

const [VIDEO, STILL, PAGE] = ["a/live.m3u8", "a.jpg", "map/101"].map((path) => `https://cams.example/${path}`);
const HERE = { lat: 46.02, lng: 7.75 };

test("a row keeps its best usable address, and its page for the credit", async () => {
  const rows = [
    [{ Url: PAGE, VideoUrl: VIDEO }, [VIDEO, PAGE]],
    [{ url: STILL, hls: VIDEO, website: "hut.example/cam" }, [VIDEO, "https://hut.example/cam"]],
    [{ streamUrl: "rtsp://cams.example/a", image_url: STILL }, [STILL, undefined]],
    [{ urls: [STILL, VIDEO] }, [VIDEO, undefined]],
    [{ stream: "rtsp://cams.example/a", images: [STILL] }, [STILL, undefined]],
    [{ video_url: VIDEO.replace("https", "http"), snapshot: STILL }, [STILL, undefined]],
    [{ url: [`${PAGE}.html`, STILL], page: "javascript:alert(1)" }, [STILL, `${PAGE}.html`]],
  ];
  for (const [row, expected] of rows) {
    const [{ url, pageUrl }] = (await importedFrom("a.json", [{ ...HERE, ...row }])).records;
    assert.deepEqual([url, pageUrl], expected);
  }
});

test("a table's rows may each have their address in another column", async () => {
  const rows = [`A,${VIDEO},${STILL}?1`, `B,,${STILL}?2`, `C,Not Reported,${STILL}?3`, "D,n/a,https://youtu.be/a"];
  const table = ["lat,lng,name,video_url,image_url", ...rows.map((row) => `46,7,${row}`)].join("\n");
  const { records, skipped } = await importedFrom("a.csv", table);
  assert.deepEqual(
    records.map(({ url }) => url),
    [VIDEO, `${STILL}?2`, `${STILL}?3`],
  );
  assert.deepEqual(skipped, { "YouTube links": 1 });
});

test("the checker finds out what an address with no extension gives", async (t) => {
  const server = await camerasFor(t);
  const leadsTo = (location) => (_request, response) => response.writeHead(302, { location }).end();
  server.intercept("Video", leadsTo(server.masterUrl("a")));
  server.intercept("Still", leadsTo(server.stillUrl("b")));
  server.intercept("Page", (_request, response) => response.end("<html>"));
  const records = [
    { title: "Video", url: `${server.url}/Video/1`, pageUrl: PAGE },
    { title: "Still", streamUrl: `${server.url}/Still/1` },
    { title: "Page", streamUrl: `${server.url}/Page/1` },
  ];
  const config = await configWithCameras(records, { CHECKER: "0" });
  assert.deepEqual((await checkAll(config)).offline, { "the answer is neither a stream nor a picture": 1 });
  const { byTitle, get } = await openApi(t, config);
  const { Video, Still } = await byTitle();
  assert.deepEqual([Video.status, Video.media, Video.streamUrl], ["live", "video", records[0].url]);
  assert.deepEqual([Still.status, Still.media], ["live", "still"]);
  assert.deepEqual([Video.pageUrl, Still.pageUrl], [PAGE, `${server.url}/`]);

  const [{ total, live, stills }] = await get("/countries");
  assert.deepEqual([total, live, stills], [3, 1, 1]);
  assert.deepEqual((await get("/globe")).flags.map((flag) => flag >> 2).sort(), [0, 1, 2]);
});
