import { execFile } from "node:child_process";

/** Resolves to what a program writes for `input`, or to null if it fails or takes over `timeout` ms. */
export const pipeThrough = (program, args, input, timeout) =>
  new Promise((resolve) => {
    const options = { encoding: "buffer", timeout, killSignal: "SIGKILL", maxBuffer: 16e6 };
    const child = execFile(program, args, options, (error, output) => resolve(error ? null : output));
    // It may stop reading once it has enough.
    child.stdin?.on("error", () => {}).end(input);
  });
