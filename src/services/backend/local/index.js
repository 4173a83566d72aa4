// The backend's local version, for tests: fixed answers that can be made to fail or time out.
import panoramas from "./panoramas.js";
import places from "./places.js";
import routes from "./routes.js";
import webcams from "./webcams.js";

// Each table maps a path to `(params, path) => body`. A path ending in "/" also answers everything below it.
const ANSWERS = { ...places, ...routes, ...panoramas, ...webcams };

const lookUp = (table, path) =>
  table[path] ?? table[Object.keys(table).find((key) => key.endsWith("/") && path.startsWith(key))];

const reply = (status, body) => ({ ok: status === 200, status, json: async () => body });

export function createLocalBackend() {
  const overrides = {};
  const requests = [];
  const override = (path, respond) => {
    overrides[path] = respond;
  };

  return {
    requests,
    answer: (path, body) => override(path, (params) => reply(200, typeof body === "function" ? body(params) : body)),
    refuse: (path, status = 500) => override(path, () => reply(status, { message: "Refused" })),
    disconnect: (path) => override(path, () => Promise.reject(new TypeError("Network request failed"))),
    hang: (path) =>
      override(path, (_params, signal) => new Promise((_resolve, reject) => signal.addEventListener("abort", reject))),
    recover: (path) => delete overrides[path],

    async fetch(address, { signal } = {}) {
      const { pathname: path, searchParams } = new URL(address, "http://127.0.0.1");
      const params = Object.fromEntries(searchParams);
      requests.push({ path, params });
      const [respond, answer] = [lookUp(overrides, path), lookUp(ANSWERS, path)];
      if (respond) return respond(params, signal);
      return answer ? reply(200, answer(params, path)) : reply(404, { message: "Not found" });
    },
  };
}
