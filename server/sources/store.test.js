import assert from "node:assert/strict";
import fs from "node:fs";
import { test } from "node:test";
import { scratchDir } from "../testing/scratch.js";
import { clearStaging, listSources, publishSource } from "./store.js";

test("clearing spares an import that is running", async () => {
  const dataDir = scratchDir();
  await publishSource(
    dataDir,
    () => "alps",
    async () => (clearStaging(dataDir), { kind: "whole" }),
  );
  assert.equal(listSources(dataDir)[0].name, "alps");
});

test("a draft that was cleared halfway never replaces the earlier source", async () => {
  const dataDir = scratchDir();
  await publishSource(
    dataDir,
    () => "alps",
    async () => ({ kind: "whole" }),
  );
  const halfBuilt = publishSource(
    dataDir,
    () => "alps",
    async (directory) => {
      fs.rmSync(directory, { recursive: true });
      fs.mkdirSync(directory);
      return { kind: "half" };
    },
  );
  await assert.rejects(halfBuilt, { code: "ENOENT" });
  assert.equal(listSources(dataDir)[0].kind, "whole");
});
