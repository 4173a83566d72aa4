import assert from "node:assert/strict";
import diagnostics from "node:diagnostics_channel";
import { once } from "node:events";
import { test } from "node:test";
import { NO_ENGINE, openRegionBackend } from "../testing/regionBackend.js";
import { samplePoint, writeSampleRegion } from "../testing/sampleRegion.js";
import { scratchDir } from "../testing/scratch.js";
import { createRouter } from "./router.js";

test(
  "a crash of the engine fails only the routes that it held, and closing ends it",
  { skip: NO_ENGINE },
  async (t) => {
    const { file, center } = writeSampleRegion(scratchDir());
    const backend = await openRegionBackend([file]);
    t.after(backend.close);
    const children = [];
    diagnostics.subscribe("child_process", (started) => children.push(started.process));
    const router = createRouter([{ ...backend.sources[0], covers: () => true }], { onDamaged: assert.fail });
    const find = async (east) =>
      JSON.parse(await router.find({ origin: center, dest: samplePoint(east, 0), mode: "walk" }, { socket: {} }));

    const doomed = find(400);
    children[0].kill("SIGKILL");
    await assert.rejects(doomed, /The routing engine failed/);

    const lengths = Array.from({ length: 24 }, (_, index) => 50 * (index + 1));
    const answers = Promise.all(lengths.map(find));
    const [found] = await Promise.all([answers, router.close(), once(children[1], "exit")]);
    found.forEach(([{ distanceM }], index) => assert.ok(Math.abs(distanceM - lengths[index]) < 5, `${distanceM}`));
    assert.equal(children.length, 2);
  },
);

test("a route that hangs is answered at the deadline, and the engine starts afresh", { skip: NO_ENGINE }, async (t) => {
  const { file, center } = writeSampleRegion(scratchDir());
  const backend = await openRegionBackend([file]);
  t.after(backend.close);
  const children = [];
  diagnostics.subscribe("child_process", (started) => children.push(started.process));
  const router = createRouter([{ ...backend.sources[0], covers: () => true }], { onDamaged: assert.fail });
  const find = () => router.find({ origin: center, dest: samplePoint(400, 0), mode: "walk" }, { socket: {} });

  t.mock.timers.enable({ apis: ["setTimeout"] });
  const hanging = find();
  children[0].kill("SIGSTOP");
  t.mock.timers.tick(9000);
  await Promise.all([assert.rejects(hanging, { statusCode: 503, message: /too long/ }), once(children[0], "exit")]);
  assert.ok(JSON.parse(await find())[0].distanceM > 390);
  await router.close();
});
