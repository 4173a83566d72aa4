// Helpers for tests of the camera catalogue.
import assert from "node:assert/strict";
import { createApp } from "../http/app.js";
import { addSource } from "../sources/add.js";
import { listSources } from "../sources/store.js";
import { buildCatalogue } from "../webcams/catalogue.js";
import { runAtOnce } from "../webcams/slices.js";
import { startCameraServer, writeCameraList } from "./cameraServer.js";
import { scratchConfig } from "./scratch.js";

/** Settings for a data folder that holds these records, which are in Zermatt unless they say otherwise. */
export async function configWithCameras(records, env) {
  const config = scratchConfig(env);
  await addSource(config, writeCameraList(records.map((record) => ({ lat: 46.02, lng: 7.75, ...record }))));
  return config;
}

/** A camera server, until the test `t` ends. */
export async function camerasFor(t, options) {
  const server = await startCameraServer(options);
  t.after(() => server.close());
  return server;
}

export const catalogueIn = (config) =>
  runAtOnce(buildCatalogue(listSources(config.dataDir), config, (_source, error) => assert.fail(error)));

/** The backend in this process, until the test `t` ends. `get(path)` gives JSON, and `byTitle()` every camera. */
export async function openApi(t, config) {
  const app = await createApp(config);
  t.after(() => app.close());
  const get = async (path) => (await app.inject(`/v1/webcams${path}`)).json();
  const byTitle = async () => Object.fromEntries((await get("?limit=1000")).map((camera) => [camera.title, camera]));
  return { app, get, byTitle };
}
