import assert from "node:assert/strict";
import { test } from "node:test";
import { runCommand } from "../../server/testing/commandLine.js";
import { OPEN_LISTS } from "../../server/webcams/importing/openLists.js";

test("with no name, it lists what is on offer", async () => {
  const { code, stdout } = await runCommand(["get"]);
  assert.equal(code, 0);
  assert.match(stdout, /get webcams[^]*get landmarks[^]*europe\/andorra/);
});

// LOCAL_ONLY refuses each download before any look-up.
test("every download is tried though others fail, and the failure shows in the exit code", async () => {
  const { code, stdout, stderr } = await runCommand(["get", "Webcams", "landmarks", "europe/andorra"]);
  const failed = [...stderr.matchAll(/^Could not add (\S+): .*LOCAL_ONLY/gm)].map(([, label]) => label);
  assert.deepEqual(failed, [...OPEN_LISTS.map(({ name }) => name), "landmarks", "europe/andorra"]);
  assert.match(stdout, /^Added observatories-and-cities \(webcams\): 2 video cameras, 111 still cameras$/m);
  assert.equal(code, 1);
});
