// The scripts that set the project up run before anything is installed, so they use Node's own modules only.
import { spawnSync } from "node:child_process";
import path from "node:path";

export const ROOT = path.resolve(import.meta.dirname, "../..");

const QUIET_EXPO = { EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" };

/** Runs a command in the project's folder, and ends this process if it fails. */
export function run(command, args, { env, ...options } = {}) {
  const { status, error } = spawnSync(command, args, {
    cwd: ROOT,
    stdio: "inherit",
    shell: process.platform === "win32" && command !== process.execPath,
    env: { ...process.env, ...QUIET_EXPO, ...env },
    ...options,
  });
  if (error) console.error(error.message);
  if (status !== 0) process.exit(status ?? 1);
}

// Babel and React make much short-lived garbage, which a larger young heap collects less often.
const NODE_OPTIONS = `--max-semi-space-size=64 ${process.env.NODE_OPTIONS ?? ""}`;

export const runTool = (tool, args, options) =>
  run("npx", ["--no", "--", tool, ...args], { env: { NODE_OPTIONS }, ...options });
