import { setTimeout as sleep } from "node:timers/promises";
import { sharedFor } from "../../http/caching.js";
import { httpError } from "../../http/parameters.js";
import { openFrameStore } from "./frameStore.js";
import { mayKeepFrames } from "./permission.js";
import { createRecorder, ROUND_MS } from "./recorder.js";

async function keepRecording(app, record, catalogue) {
  const stopping = new AbortController();
  app.addHook("onClose", async () => stopping.abort());
  const nextRound = () => sleep(ROUND_MS - (Date.now() % ROUND_MS), true, { signal: stopping.signal, ref: false });
  while (await nextRound().catch(() => false))
    await record(catalogue(), Date.now()).catch(({ message }) => app.log.warn(`Rewind: ${message}`));
}

export default async function rewindRoutes(app, { catalogue, client, cameraOf, originOf }) {
  const { config } = app;
  const store = openFrameStore(config.dataDir);
  if (config.runsChecker) keepRecording(app, createRecorder({ client, store, config }), catalogue);

  // The player asks this of the camera that it shows, which is how the recorder learns what is watched.
  app.get("/v1/webcams/:id/frames", async (request, reply) => {
    const [camera, now] = [cameraOf(request), Date.now()];
    reply.header("cache-control", sharedFor(60));
    if (!mayKeepFrames(camera)) return [];
    // A full or read-only disk keeps nothing new, and still serves what it has.
    await store.noteWatched(camera.id, now).catch(() => {});
    const base = `${originOf(request)}/v1/webcams/${camera.id}/frames`;
    return (await store.times(camera.id, now)).map((time) => ({
      at: new Date(time).toISOString(),
      url: `${base}/${time}.jpg`,
    }));
  });

  app.get("/v1/webcams/:id/frames/:time(^\\d+).jpg", async (request, reply) => {
    const camera = cameraOf(request);
    const bytes = mayKeepFrames(camera) && (await store.read(camera.id, request.params.time));
    if (!bytes) throw httpError(404, "There is no such frame");
    return reply.type("image/jpeg").header("cache-control", "public, max-age=86400, immutable").send(bytes);
  });
}
