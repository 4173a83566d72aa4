import fs from "node:fs";
import compress from "@fastify/compress";
import cors from "@fastify/cors";
import rateLimit from "@fastify/rate-limit";
import serveStatic from "@fastify/static";
import Fastify, { LogController } from "fastify";
import fonts from "../fonts/routes.js";
import panoramas from "../panoramas/routes.js";
import { openAtlas } from "../regions/atlas.js";
import regions from "../regions/routes.js";
import { keepSetAside } from "../sources/setAside.js";
import webcams from "../webcams/routes.js";
import { NEVER_CHANGES, stateCaching } from "./caching.js";
import { closeConnectionsOnShutdown } from "./shutdown.js";

// The web build names these files by their content.
const HASHED_FILE = /[.-][0-9a-f]{32}(@\dx)?\.\w+$/;

function describeBadParameter([{ instancePath, params, message }]) {
  if (params.missingProperty) return new Error(`Parameter "${params.missingProperty}" is required`);
  const choices = params.allowedValues ? `: ${params.allowedValues.join(", ")}` : "";
  return new Error(`Parameter "${instancePath.slice(1)}" ${message}${choices}`);
}

// Addresses hold coordinates and search text, so only the route's pattern is logged.
function answerError(error, request, reply) {
  const statusCode = error.statusCode ?? 500;
  if (statusCode === 500) request.log.error(`${request.routeOptions.url}: ${error.stack}`);
  return reply.code(statusCode).send({ statusCode, message: statusCode === 500 ? "Internal error" : error.message });
}

/** The backend, ready to listen. Each feature is a plugin, and reads its settings from `app.config`. */
export async function createApp(config) {
  const app = Fastify({
    logger: { level: "warn" },
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: 1024,
    requestTimeout: 10_000,
    trustProxy: config.proxyCount > 0 && ((_address, hop) => hop < config.proxyCount),
    schemaErrorFormatter: describeBadParameter,
  });
  app.decorate("config", config);
  keepSetAside(app);
  stateCaching(app);
  closeConnectionsOnShutdown(app);
  app.setErrorHandler(answerError);
  app.addHook("onRequest", async (_request, reply) => {
    reply.header("x-content-type-options", "nosniff");
  });
  // The validator would read a value of only spaces as the number 0.
  app.addHook("preValidation", async ({ query }) => {
    for (const name in query) if (typeof query[name] === "string") query[name] = query[name].trim();
  });

  await app.register(cors, { methods: ["GET"] });
  await app.register(compress, { encodings: ["gzip"], threshold: 8192, globalDecompression: false });
  if (config.requestsPerMinute > 0)
    await app.register(rateLimit, { max: config.requestsPerMinute, timeWindow: 60_000 });

  app.get("/healthz", { config: { rateLimit: false } }, async () => {
    const setAside = app.setAsideSources();
    // It stays 200, or one bad source would take every replica out of a load balancer.
    return setAside.length > 0 ? { status: "degraded", setAside } : { status: "ok" };
  });
  const atlas = openAtlas(app);
  await app.register(regions, { atlas });
  await app.register(webcams, { atlas });
  await app.register(panoramas);
  await app.register(fonts);

  if (fs.existsSync(config.webDir)) {
    await app.register(serveStatic, {
      root: config.webDir,
      preCompressed: true,
      cacheControl: false,
      setHeaders: (response, file) =>
        response.setHeader(
          "cache-control",
          HASHED_FILE.test(file.replace(/\.(gz|br)$/, "")) ? NEVER_CHANGES : "no-cache",
        ),
    });
  }
  return app;
}
