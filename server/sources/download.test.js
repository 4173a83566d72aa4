import assert from "node:assert/strict";
import fs from "node:fs";
import path from "node:path";
import { after, test } from "node:test";
import { startCameraServer } from "../testing/cameraServer.js";
import { scratchConfig, scratchDir } from "../testing/scratch.js";
import { download } from "./download.js";

const server = await startCameraServer();
after(() => server.close());

test("saves a file, with progress", async () => {
  const [file, lines] = [path.join(scratchDir(), "list"), []];
  await download(scratchConfig(), server.streamUrl("whole"), file, (line) => lines.push(line));
  assert.match(fs.readFileSync(file, "utf8"), /^#EXTM3U/);
  assert.match(lines[0], /^Downloading/);
});

test("a missing, cut or huge download names its cause and leaves no file", async () => {
  const claiming = (length) => (_request, response) => {
    response.writeHead(200, { "content-length": length }).write("start", () => response.socket.end());
    return true;
  };
  server.kill("missing");
  server.intercept("cut", claiming(100));
  server.intercept("huge", claiming(1e11));
  for (const name of ["missing", "cut", "huge"]) {
    const file = path.join(scratchDir(), "list");
    const cause = name === "missing" ? /Could not download .*HTTP 404/ : /Could not download/;
    await assert.rejects(download(scratchConfig(), server.streamUrl(name), file), cause);
    assert.equal(fs.existsSync(file), false);
  }
});
