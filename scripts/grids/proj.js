// Runs PROJ's programs (Debian's proj-bin), which only the scripts of this folder need.
import { execFile } from "node:child_process";
import os from "node:os";
import { promisify } from "node:util";
import PQueue from "p-queue";

const queue = new PQueue({ concurrency: os.availableParallelism() });
const options = { env: { ...process.env, PROJ_NETWORK: "OFF" }, maxBuffer: 2 ** 26 };

export const runProj = (program, args, input = "") =>
  queue.add(async () => {
    const running = promisify(execFile)(program, args, options);
    running.child.stdin.on("error", () => {}).end(input);
    return (await running).stdout;
  });
