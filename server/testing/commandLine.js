import { execFile, spawn } from "node:child_process";
import { once } from "node:events";
import path from "node:path";
import { scratchEnv } from "./scratch.js";

export const BIN = path.resolve(import.meta.dirname, "../../bin/map-explorer.js");

/** Runs the command line to its end, and resolves to `{ code, stdout, stderr }`. */
export const runCommand = (args, env = scratchEnv()) =>
  new Promise((resolve) => {
    const options = { env: { ...process.env, ...env }, maxBuffer: 2 ** 28 };
    execFile(process.execPath, [BIN, ...args], options, (error, stdout, stderr) =>
      resolve({ code: error?.code ?? 0, stdout, stderr }),
    );
  });

/** Starts the real backend in its own process, on a free port and an empty data folder, after adding each of `add`. */
export async function startBackend({ add = [], env: settings } = {}) {
  const env = scratchEnv(settings);
  for (const input of add) {
    const { code, stderr } = await runCommand(["add", input], env);
    if (code !== 0) throw new Error(`Could not add ${input}: ${stderr}`);
  }
  const child = spawn(process.execPath, [BIN, "serve"], {
    env: { ...process.env, ...env },
    stdio: ["ignore", "pipe", "inherit"],
  });
  const exited = once(child, "exit");
  const url = await new Promise((resolve, reject) => {
    child.stdout.on("data", (text) => {
      const [address] = /http:\/\/\S+/.exec(text) ?? [];
      if (address) resolve(address);
    });
    exited.then(([code]) => reject(new Error(`The backend exited with ${code}`)));
  });
  return { url, env, pid: child.pid, stop: (signal) => (child.kill(signal), exited) };
}
