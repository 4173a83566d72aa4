import assert from "node:assert/strict";
import { spawn } from "node:child_process";
import { once } from "node:events";
import fs from "node:fs";
import path from "node:path";
import { test } from "node:test";
import { writeCameraList } from "../server/testing/cameraServer.js";
import { BIN, runCommand, startBackend } from "../server/testing/commandLine.js";
import { writeSampleRegion } from "../server/testing/sampleRegion.js";
import { scratchDir, scratchEnv } from "../server/testing/scratch.js";

const cameraList = (title) => writeCameraList([{ title, url: "http://127.0.0.1:9/a.m3u8", lat: 46.02, lng: 7.75 }]);
const listed = async (env) => (await runCommand(["list"], env)).stdout.trim().split("\n");
const entriesIn = (env, folder) => fs.readdirSync(path.join(env.DATA_DIR, folder));

async function succeed(args, env) {
  const { code, stderr } = await runCommand(args, env);
  assert.equal(code, 0, stderr);
}

async function askOnce(env, url) {
  const backend = await startBackend({ env: { ...env, CHECKER: "0" } });
  try {
    return await (await fetch(backend.url + url)).json();
  } finally {
    await backend.stop();
  }
}

test("adding a name twice keeps only the newer data, and remove takes it away", async () => {
  const env = scratchEnv();
  for (const title of ["Old", "New"]) await succeed(["add", cameraList(title), "--name", "alps"], env);
  const [line, ...others] = await listed(env);
  assert.match(line, /^alps {2}\(webcams, added \d{4}-\d\d-\d\d\) {2}1 /);
  assert.deepEqual(others, []);
  assert.equal(entriesIn(env, "sources").length, 1);
  const titles = (await askOnce(env, "/v1/webcams")).map(({ title }) => title);
  assert.deepEqual(titles, ["New"]);

  await succeed(["remove", "alps"], env);
  assert.match((await listed(env))[0], /^Nothing was added yet/);
  const again = await runCommand(["remove", "alps"], env);
  assert.equal(again.code, 1);
  assert.match(again.stderr, /Nothing called "alps" was added/);
});

test("after an import is killed, the backend starts on the earlier data, and clears what it left", async () => {
  const env = scratchEnv();
  const { file, center } = writeSampleRegion(scratchDir());
  await succeed(["add", file], env);
  const before = entriesIn(env, "sources");

  // The first line of progress comes once the import is under way.
  const child = spawn(process.execPath, [BIN, "add", file], { env: { ...process.env, ...env }, stdio: "pipe" });
  child.stderr.once("data", () => child.kill("SIGKILL"));
  assert.deepEqual(await once(child, "exit"), [null, "SIGKILL"]);
  assert.equal(entriesIn(env, "staging").length, 1);
  assert.deepEqual(entriesIn(env, "sources"), before);
  const places = await askOnce(env, `/v1/nearby?lat=${center.lat}&lng=${center.lng}&text=alder`);
  assert.match(places[0].name, /^Alder/);
  assert.deepEqual(entriesIn(env, "staging"), []);
});
