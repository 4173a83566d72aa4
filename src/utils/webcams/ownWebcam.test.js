import { judgeAnswer, problemOfAddress, readPlaylist, renewedAddress, tidyAddress } from "./ownWebcam";

test.each([
  [" <https://cam.example/a b.jpg> ", undefined],
  ["cam.example:8443/live.m3u8", undefined],
  ["rtsp://cam.example/stream", "format"],
  ["javascript:alert(1)", "address"],
  ["my barn", "address"],
  ["https://me:secret@cam.example/a.jpg", "login"],
  ["http://cam.example/a.jpg", "insecure"],
])("the address %j has the problem %s", (text, problem) => {
  expect(problemOfAddress(tidyAddress(text), { allowsPlainHttp: false })).toBe(problem);
});

test.each([
  ["a", null, { problem: "unreachable" }],
  ["a.jpg", { status: 404 }, { problem: "refused", status: 404 }],
  ["a.jpg", { status: 401 }, { problem: "login" }],
  ["a.m3u8", { status: 200, type: "text/html; charset=utf-8" }, { problem: "page" }],
  ["a", { status: 200, type: "multipart/x-mixed-replace" }, { problem: "format" }],
  ["a", { status: 200, type: "application/x-mpegURL" }, { media: "video" }],
  ["a.cgi", { status: 200, type: "image/jpeg" }, { media: "still" }],
  ["a.M3U8?k=1", { status: null, type: null }, { media: "video" }],
])("%s answering %j is %j", (path, answer, verdict) => {
  expect(judgeAnswer(`https://cam.example/${path}`, answer)).toEqual(verdict);
});

test("a playlist tells its variant, or how far it has come", () => {
  expect(readPlaylist("#EXTM3U\r\n#EXT-X-STREAM-INF:BANDWIDTH=1\r\nlow/a.m3u8\r\n")).toEqual({ variant: "low/a.m3u8" });
  expect(readPlaylist("#EXTM3U\n#EXT-X-MEDIA-SEQUENCE:7\n#EXTINF:2,\na\n#EXTINF:2,\nb")).toEqual({ position: 9 });
});

test("renewing a picture changes its query, since a browser asks nothing for a new fragment", () => {
  expect(renewedAddress("https://c.example/snap?t=1&ch=2#top", 5)).toBe("https://c.example/snap?t=1&ch=2&_=5");
  expect(renewedAddress("https://c.example/a.jpg#what?", 5)).toBe("https://c.example/a.jpg?t=5");
});

test("renewing a picture leaves a signed query whole", () => {
  expect(renewedAddress("https://c.example/a.jpg", 5)).toBe("https://c.example/a.jpg?t=5");
  expect(renewedAddress("https://c.example/a?sig=x", 5)).toBe("https://c.example/a?sig=x#_=5");
});
