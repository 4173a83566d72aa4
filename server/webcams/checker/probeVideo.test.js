import assert from "node:assert/strict";
import { describe, test } from "node:test";
import zlib from "node:zlib";
import { createPoliteClient } from "../../net/politeClient.js";
import { camerasFor } from "../../testing/cameraCatalogue.js";
import { probeVideo } from "./probeVideo.js";

const playlist = (first) =>
  `#EXTM3U\n#EXT-X-TARGETDURATION:1\n#EXT-X-MEDIA-SEQUENCE:${first}\n#EXTINF:1,\n${first}.ts\n#EXTINF:1,\n${first + 1}.ts\n`;
const MASTER = `#EXTM3U\n#EXT-X-STREAM-INF:BANDWIDTH=2\nhigh.m3u8\n#EXT-X-STREAM-INF:BANDWIDTH=1\nlow.m3u8\n`;
const SEGMENT = Buffer.alloc(200_000, "G");

const packed = (encoding, pack) => (file, state, response) => {
  response.setHeader("content-encoding", encoding);
  return pack(file.endsWith(".ts") ? SEGMENT : playlist(state.step++));
};
const withLightest = (low) => (file, state) =>
  ({ "live.m3u8": MASTER, "low.m3u8": low, "high.m3u8": playlist(state.step++) })[file];
const pulledBy = (ahead) => (file, state) => {
  if (file === `${state.step + ahead}.ts`) state.step += 1;
  return file.endsWith(".ts") ? SEGMENT : playlist(state.step);
};
const wantingCookie = (file, state, response) => {
  if (file === "live.m3u8") response.setHeader("set-cookie", ["viewer=7; Path=/a; HttpOnly", "other=1; Path=/b"]);
  else if (response.req.headers.cookie !== "viewer=7") return 403;
  return withLightest(playlist(state.step))(file, state);
};

// Each gives the body for a file: nothing stands for a segment, and a number for that status.
const STREAMS = {
  "gzipped unasked": packed("gzip", zlib.gzipSync),
  deflated: packed("deflate", zlib.deflateSync),
  "deflated with no header": packed("deflate", zlib.deflateRawSync),
  "that wants its first playlist's cookie back": wantingCookie,
  "that sets its cookie in a redirect": (file, state, response) => {
    if (response.req.headers.cookie === "viewer=7") return file.endsWith(".ts") ? SEGMENT : playlist(state.step++);
    response.setHeader("set-cookie", "viewer=7").setHeader("location", file);
    return 302;
  },
  "packed with Brotli": packed("br", zlib.brotliCompressSync),
  "whose lightest variant is gone": withLightest(404),
  "whose lightest variant is frozen": withLightest(playlist(0)),
  "that moves on when its newest segment is fetched": pulledBy(1),
  "that moves on when its oldest segment is fetched": pulledBy(0),
  "that lists a segment before it can be had": (file, state) =>
    file.endsWith(".ts") ? (parseInt(file) < state.step ? SEGMENT : 404) : playlist(state.step++),
  "whose server refuses ranges": (file, state, { req }) =>
    req.headers.range ? 416 : file.endsWith(".ts") ? SEGMENT : playlist(state.step++),
};

describe("live streams", { concurrency: true }, () => {
  for (const [name, bodyOf] of Object.entries(STREAMS)) {
    test(`one ${name}`, async (t) => {
      const [server, state] = [await camerasFor(t), { step: 0 }];
      server.intercept("a", (_request, response, file) => {
        const body = bodyOf(file, state, response);
        return Number.isInteger(body) ? response.writeHead(body).end() : response.end(body ?? SEGMENT);
      });
      const client = createPoliteClient({ isLocalOnly: true }, { isByHand: true });
      t.after(client.close);
      const outcome = await probeVideo({ client, url: server.streamUrl("a"), priority: 0, wait: async () => {} });
      assert.deepEqual(outcome, { isLive: true });
    });
  }
});
