import PQueue from "p-queue";
import { httpError } from "./parameters.js";

/** A queue for costly requests, which answers 429 once `maxWaiting` of these `things` wait. */
export function createWorkQueue({ things, concurrency, maxWaiting }) {
  const queue = new PQueue({ concurrency });
  return {
    /** Resolves to `work()`, or to nothing if the client has left by its turn, as a map that is flown over does. */
    async run(request, work) {
      if (queue.size >= maxWaiting) throw httpError(429, `Too many ${things} are waiting`);
      return queue.add(() => (request.socket.destroyed ? undefined : work()));
    },
    onIdle: () => queue.onIdle(),
  };
}
