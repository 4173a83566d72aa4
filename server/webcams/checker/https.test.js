// The real command line and backend, against cameras that speak https with a certificate made for the test.
import assert from "node:assert/strict";
import fs from "node:fs";
import path from "node:path";
import { describe, test } from "node:test";
import { camerasFor } from "../../testing/cameraCatalogue.js";
import { makeCertificate, needsOpenssl } from "../../testing/cameraCertificate.js";
import { writeCameraList } from "../../testing/cameraServer.js";
import { runCommand, startBackend } from "../../testing/commandLine.js";
import { eventually } from "../../testing/eventually.js";
import { scratchDir, scratchEnv } from "../../testing/scratch.js";
import { placeholderFor } from "../pictures/placeholder.js";
import { hasFfmpeg } from "../pictures/videoFrame.js";

const recordAt = (url, title) => ({ url, title, lat: 46.02, lng: 7.75, category: "mountain" });

function trusting(...certificates) {
  const file = path.join(scratchDir(), "trusted.pem");
  fs.writeFileSync(file, Buffer.concat(certificates.map(({ cert }) => cert)));
  return scratchEnv({ NODE_EXTRA_CA_CERTS: file });
}

describe("over https", { ...needsOpenssl, concurrency: true }, () => {
  test("a list is downloaded, its cameras are found live, and their pictures are served", async (t) => {
    const tls = makeCertificate();
    const server = await camerasFor(t, { tls });
    const list = [recordAt(server.masterUrl("a"), "Stream"), recordAt(server.stillUrl("b"), "Still")];
    server.intercept("lists", (_request, response) => response.end(JSON.stringify(list)));
    const backend = await startBackend({ add: [`${server.url}/lists/cameras.json`], env: trusting(tls) });
    t.after(() => backend.stop());
    const [stream, still] = await eventually(async () => {
      const cameras = await (await fetch(`${backend.url}/v1/webcams?status=live`)).json();
      assert.equal(cameras.length, 2);
      return cameras;
    });
    assert.equal(stream.streamUrl, server.masterUrl("a"));
    const bytesAt = async (url) => Buffer.from(await (await fetch(url)).arrayBuffer());
    assert.equal((await bytesAt(still.streamUrl)).toString("hex", 0, 2), "ffd8");
    const placeholder = await placeholderFor("mountain");
    for (const { thumbnailUrl } of (await hasFfmpeg()) ? [stream, still] : [still])
      await eventually(async () => assert.ok(!placeholder.equals(await bytesAt(thumbnailUrl))));
  });

  test("a certificate from nobody we trust, or for another name, gets no request and is named", async (t) => {
    const misnamed = makeCertificate("DNS:other.example");
    const servers = await Promise.all([makeCertificate(), misnamed].map((tls) => camerasFor(t, { tls })));
    const env = trusting(misnamed);
    await runCommand(["add", writeCameraList(servers.map((server) => recordAt(server.streamUrl("a"))))], env);
    const { stdout } = await runCommand(["check-webcams"], env);
    assert.match(stdout, /^0 live\n2 offline/);
    assert.match(stdout, /certificate is not valid \(DEPTH_ZERO_SELF_SIGNED_CERT\)/);
    assert.match(stdout, /certificate is not valid \(ERR_TLS_CERT_ALTNAME_INVALID\)/);

    const { code, stderr } = await runCommand(["add", `${servers[0].url}/a/cameras.json`], env);
    assert.deepEqual([code, /certificate/.test(stderr)], [1, true]);
    assert.equal(servers[0].requestCount("a") + servers[1].requestCount("a"), 0);
  });
});
