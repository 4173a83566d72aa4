import assert from "node:assert/strict";
import { spawn } from "node:child_process";
import { once } from "node:events";
import net from "node:net";
import { test } from "node:test";
import { NO_ENGINE } from "../testing/regionBackend.js";

test("a tool ends when the import that started it is killed", { skip: NO_ENGINE, timeout: 60_000 }, async (t) => {
  const server = net.createServer().listen(0, "127.0.0.1");
  t.after(() => server.close());
  await once(server, "listening");
  // The connection lasts as long as the tool does.
  const tool = `require("net").connect(${server.address().port}, "127.0.0.1")`;
  const script = `import { runTool } from "${new URL("runTool.js", import.meta.url)}";
    await runTool(process.execPath, ["-e", ${JSON.stringify(tool)}], { signal: new AbortController().signal });`;
  const importer = spawn(process.execPath, ["--input-type=module", "-e", script]);
  const [connection] = await once(server, "connection");
  t.after(() => connection.destroy());
  importer.kill("SIGKILL");
  assert.deepEqual(await once(connection.resume(), "close"), [false]);
});
