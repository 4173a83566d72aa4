import assert from "node:assert/strict";
import { once } from "node:events";
import http from "node:http";
import net from "node:net";
import { test } from "node:test";
import { startCameraServer, writeCameraList } from "../../server/testing/cameraServer.js";
import { startBackend } from "../../server/testing/commandLine.js";
import { eventually } from "../../server/testing/eventually.js";
import { judgeAddress } from "../../server/webcams/importing/streamAddress.js";

// Under the 72 s for which a connection is kept open, and far over what any test here needs.
const IN_TIME = { timeout: 65_000 };

async function camerasAndBackend(t, names, env) {
  const cameras = await startCameraServer();
  t.after(cameras.close);
  const records = names.map((title) => ({ title, url: cameras.stillUrl(title), lat: 46.02, lng: 7.75 }));
  const backend = await startBackend({ add: [writeCameraList(records)], env });
  t.after(() => backend.stop("SIGKILL"));
  return { cameras, backend };
}

for (const signal of ["SIGTERM", "SIGINT"]) {
  test(`${signal} finishes an open request, and waits for no kept or silent connection`, IN_TIME, async (t) => {
    const { cameras, backend } = await camerasAndBackend(t, ["slow", "hanging"]);
    cameras.intercept("hanging", () => true);
    // Reading the address from a list would start a second check.
    const { id } = judgeAddress(cameras.stillUrl("slow"), undefined, true);
    const streamUrl = `${backend.url}/v1/webcams/${id}/still.jpg`;
    const held = [];
    cameras.intercept("slow", (_request, response) => held.push(response));

    const silent = net.connect(new URL(backend.url).port, "127.0.0.1").on("error", () => {});
    await once(silent, "connect");
    const agent = new http.Agent({ keepAlive: true });
    t.after(() => [silent, agent].forEach((client) => client.destroy()));
    // The camera is asked once by the checker, and once for this request.
    await eventually(() => assert.equal(held.length, 1));
    const answered = once(http.get(streamUrl, { agent }), "response");
    await eventually(() => assert.ok(held.length > 1));

    const exited = backend.stop(signal);
    await eventually(async () => assert.ok(!(await fetch(`${backend.url}/healthz`).catch(() => ({}))).ok));
    for (const response of held) response.writeHead(302, { location: cameras.stillUrl("quick") }).end();
    const [response] = await answered;
    await once(response.resume(), "end");
    assert.equal(response.statusCode, 200);
    assert.deepEqual(await exited, [0, null]);
  });
}
