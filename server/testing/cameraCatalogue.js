// Helpers for tests of the camera catalogue.
import assert from "node:assert/strict";
import fs from "node:fs";
import path from "node:path";
import { createApp } from "../http/app.js";
import { addSource } from "../sources/add.js";
import { listSources } from "../sources/store.js";
import { buildCatalogue } from "../webcams/catalogue/catalogue.js";
import { runAtOnce } from "../webcams/catalogue/slices.js";
import { startCameraServer, writeCameraList } from "./cameraServer.js";
import { scratchConfig, scratchDir } from "./scratch.js";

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

/** Adds a list of this name, whose content is text, bytes or data for JSON, and resolves to the source. */
export function addList(config, name, content, options) {
  const file = path.join(scratchDir(), name);
  fs.writeFileSync(file, content.constructor === Object || Array.isArray(content) ? JSON.stringify(content) : content);
  return addSource(config, file, options);
}

/** The source that a list gives in an empty data folder, with its `records`. */
export async function importedFrom(name, content) {
  const config = scratchConfig();
  return {
    ...(await addList(config, name, content)),
    records: catalogueIn(config).cameras.map(({ record }) => record),
  };
}

/** The backend in this process, until the test `t` ends. `get(path)` gives JSON, and `byTitle()` every camera. */
export async function openApi(t, config) {
  const app = await createApp(config);
  t.after(() => app.close());
  const get = async (path) => (await app.inject(`/v1/webcams${path}`)).json();
  const byTitle = async () => Object.fromEntries((await get("?limit=1000")).map((camera) => [camera.title, camera]));
  return { app, get, byTitle };
}
