// Cameras on loopback for tests and benchmarks: real rolling HLS and changing stills, under any name.
import { once } from "node:events";
import fs from "node:fs";
import http from "node:http";
import https from "node:https";
import path from "node:path";
import { setTimeout as sleep } from "node:timers/promises";
import { SAMPLE_CAMERAS, sampleFile } from "../webcams/samples/cameras.js";
import { newestSegmentAt, openRollingStream } from "../webcams/samples/rollingStream.js";
import { scratchDir } from "./scratch.js";

const STREAMS = SAMPLE_CAMERAS.map(({ scene }) => openRollingStream(scene));
const MASTER = '#EXTM3U\n#EXT-X-STREAM-INF:BANDWIDTH=400000,RESOLUTION=640x360,CODECS="avc1.4d401e"\nlive.m3u8\n';
const STILL_PERIOD_MS = 1000;

const sceneOf = (name) => [...name].reduce((sum, letter) => sum + letter.charCodeAt(0), 0) % STREAMS.length;

async function stillAt(name, timeMs) {
  const { default: sharp } = await import("sharp");
  const step = Math.floor(timeMs / STILL_PERIOD_MS);
  const picture = sharp(sampleFile(SAMPLE_CAMERAS[sceneOf(name)].scene, "jpg"));
  return { type: "image/jpeg", body: await picture.modulate({ hue: (step * 7) % 360 }).toBuffer() };
}

function answerAt(name, file, timeMs) {
  if (file === "still.jpg") return stillAt(name, timeMs);
  if (file === "master.m3u8") return { type: "application/vnd.apple.mpegurl", body: MASTER };
  return STREAMS[sceneOf(name)](file, newestSegmentAt(timeMs));
}

/** Writes records as a camera list for `add`, and returns its path. */
export function writeCameraList(records, fileName = "cameras.json") {
  const file = path.join(scratchDir(), fileName);
  fs.writeFileSync(file, JSON.stringify(records));
  return file;
}

/** Every name is a working camera until told otherwise. `delayMs` holds back each response, and `tls` is a certificate. */
export async function startCameraServer({ host = "127.0.0.1", delayMs = 0, tls } = {}) {
  const faults = new Map();
  const requestCounts = new Map();
  const sockets = [];

  async function serve(request, response) {
    const [, name, file] = new URL(request.url, "http://camera").pathname.split("/");
    requestCounts.set(name, (requestCounts.get(name) ?? 0) + 1);
    if (delayMs > 0) await sleep(delayMs);
    response.setHeader("access-control-allow-origin", "*").setHeader("cache-control", "no-store");
    const { handler, frozenAt = Date.now() } = faults.get(name) ?? {};
    if (handler?.(request, response, file)) return;
    const answer = await answerAt(name, file, frozenAt);
    if (!answer) return response.writeHead(404).end();
    response.writeHead(200, { "content-type": answer.type, "content-length": answer.body.length }).end(answer.body);
  }
  const server = tls ? https.createServer(tls, serve) : http.createServer(serve);
  server.on("connection", (socket) => sockets.push(socket));
  await once(server.listen(0, host), "listening");
  const url = `${tls ? "https" : "http"}://${host}:${server.address().port}`;

  return {
    url,
    streamUrl: (name) => `${url}/${name}/live.m3u8`,
    masterUrl: (name) => `${url}/${name}/master.m3u8`,
    stillUrl: (name) => `${url}/${name}/still.jpg`,
    requestCount: (name) => requestCounts.get(name) ?? 0,
    /** All that has gone over the wire, both ways. */
    trafficBytes: () => sockets.reduce((sum, socket) => sum + socket.bytesRead + socket.bytesWritten, 0),
    /** The camera keeps answering, with the playlist or picture of this moment. */
    freeze: (name) => faults.set(name, { frozenAt: Date.now() }),
    kill: (name) => faults.set(name, { handler: (_request, response) => response.writeHead(404).end() }),
    /** `handler(request, response, fileName)` returns something truthy for the requests that it takes. */
    intercept: (name, handler) => faults.set(name, { handler }),
    revive: (name) => faults.delete(name),
    setDelay(ms) {
      delayMs = ms;
    },
    reopen: () => once(server.listen(new URL(url).port, host), "listening"),
    close() {
      const closed = new Promise((resolve) => server.close(resolve));
      server.closeAllConnections();
      return closed;
    },
  };
}
