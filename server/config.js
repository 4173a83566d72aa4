import path from "node:path";
import envPaths from "env-paths";
import { UserError } from "./UserError.js";

function wholeNumber(env, name, fallback, max) {
  const value = env[name] ? Number(env[name]) : fallback;
  if (Number.isInteger(value) && value >= 0 && value <= max) return value;
  throw new UserError(`${name} must be a whole number from 0 to ${max}, not "${env[name]}".`);
}

function hostNames(env, name) {
  return (env[name] ?? "")
    .split(/[\s,;]+/)
    .filter(Boolean)
    .map((text) => {
      const host = URL.parse(text.includes("://") ? text : `http://${text.replace(/^\*?\./, "")}`)?.hostname;
      if (!host) throw new UserError(`${name} must be host names with commas between them, and "${text}" is none.`);
      return host.replace(/^www\./, "");
    });
}

export function readConfig(env = process.env) {
  return {
    host: env.HOST || "127.0.0.1",
    port: wholeNumber(env, "PORT", 8080, 65535),
    dataDir: path.resolve(env.DATA_DIR || envPaths("map-explorer", { suffix: "" }).data),
    webDir: path.resolve(import.meta.dirname, "../dist/web"),
    isLocalOnly: env.LOCAL_ONLY === "1",
    runsChecker: env.CHECKER !== "0",
    dailyBudgetBytes: wholeNumber(env, "DAILY_BUDGET_MB", 2000, 1e7) * 1e6,
    linkOnlyHosts: hostNames(env, "LINK_ONLY_HOSTS"),
    rewindBytes: wholeNumber(env, "REWIND_MB", 300, 1e7) * 1e6,
    iosAppId: env.IOS_APP_ID,
    androidCertificate: env.ANDROID_CERT_SHA256,
    proxyCount: wholeNumber(env, "PROXY_COUNT", 0, 10),
    requestsPerMinute: wholeNumber(env, "RATE_LIMIT", 3000, 1e9),
  };
}
