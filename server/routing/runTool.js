import { spawn } from "node:child_process";
import { once } from "node:events";
import { createInterface } from "node:readline";

// Runs a tool, and kills it if our end of pipe 3 closes with no line, which is when we have been killed ourselves.
const TIED_TO_US = '(read -r line <&3 || kill -9 $$) 2>&- & exec "$@"';

/** Resolves to the tool's last complaint if it fails, and to null if it succeeds. */
export async function runTool(tool, args, { signal, onLine }) {
  signal.throwIfAborted();
  const child = spawn("/bin/sh", ["-c", TIED_TO_US, "sh", tool, ...args], {
    stdio: ["ignore", "ignore", "pipe", "pipe"],
  });
  child.on("exit", () => child.stdio[3].on("error", () => {}).end("\n"));
  signal.addEventListener("abort", () => child.kill("SIGKILL"));
  let lastLine = "";
  createInterface(child.stderr).on("line", (line) => {
    lastLine = line.trim() || lastLine;
    onLine();
  });
  const [code, endedBy] = await once(child, "close");
  return code === 0 ? null : lastLine || endedBy;
}
