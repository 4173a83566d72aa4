// One request and its body, within limits on silence, time and size.
import { promisify } from "node:util";
import zlib from "node:zlib";
import PQueue from "p-queue";
import { OutgoingError } from "./OutgoingError.js";

// An answer that keeps arriving is slow rather than dead, until it has taken this many times the limit on silence.
const PATIENCE = 15;
// Only a few answers past this size are held at once. The others wait with their sockets unread.
const LARGE_BYTES = 1e6;
const LARGE_AT_ONCE = 4;
// "deflate" should start with zlib's header, but players also take it without one.
const inflate = (bytes, options, done) =>
  zlib.unzip(bytes, options, (error, result) =>
    error?.code === "Z_DATA_ERROR" ? zlib.inflateRaw(bytes, options, done) : done(error, result),
  );
// Some servers pack their answers whether or not they were asked to.
const UNPACKERS = new Map(
  Object.entries({ gzip: zlib.unzip, "x-gzip": zlib.unzip, deflate: inflate, br: zlib.brotliDecompress }),
);

const tooLarge = () => new OutgoingError("content", "the answer is too large, or endless");

async function unpack(bytes, encoding, maxOutputLength) {
  const unpacker = bytes.length > 0 && UNPACKERS.get(String(encoding).toLowerCase());
  if (!unpacker) return bytes;
  // A body of which only the start was read has no end to check.
  const finishFlush =
    unpacker === zlib.brotliDecompress ? zlib.constants.BROTLI_OPERATION_FLUSH : zlib.constants.Z_SYNC_FLUSH;
  return promisify(unpacker)(bytes, { finishFlush, maxOutputLength }).catch((error) => {
    throw error.code === "ERR_BUFFER_TOO_LARGE" ? tooLarge() : new OutgoingError("content", "the answer is garbled");
  });
}

function createDeadline(silenceMs, onPassed) {
  let [timer, endsAt] = [null, performance.now() + PATIENCE * silenceMs];
  const start = () => (timer = setTimeout(onPassed, silenceMs));
  start();
  return {
    renew: () => (performance.now() > endsAt ? onPassed() : timer.refresh()),
    stop: () => clearTimeout(timer),
    /** Resolves to `promise`, whose time is not the other side's. */
    async excusing(promise) {
      const pausedAt = performance.now();
      clearTimeout(timer);
      const result = await promise;
      endsAt += performance.now() - pausedAt;
      start();
      return result;
    },
  };
}

export function createTransfer({ outgoing, line, silenceMs }) {
  const large = new PQueue({ concurrency: LARGE_AT_ONCE });
  const holdLarge = () => new Promise((held) => large.add(() => new Promise(held)));

  /**
   * Resolves to `digest({ url, statusCode, headers, bytes, tookMs })`. Reading stops after `keepBytes`, and fails past
   * `maxBytes`. `beforeRequest(url)` runs before each hop, and `onBytes(count)` for each piece of the body.
   */
  return async function transfer(address, options, digest) {
    const { method, headers, cookies, maxBytes, keepBytes = Infinity, beforeRequest, onBytes } = options;
    const [abort, wasCrowded, startedAt, chunks] = [new AbortController(), line.watch(), performance.now(), []];
    let [size, release] = [0, null];
    const deadline = createDeadline(silenceMs, () =>
      abort.abort(
        wasCrowded(size)
          ? new OutgoingError("withheld", "our own line is too busy", { isCrowded: true })
          : new OutgoingError("connection", "no answer in time"),
      ),
    );

    async function read() {
      const beforeHop = (url) => deadline.excusing(beforeRequest(url));
      const { body, ...answer } = await outgoing.open(address, {
        method,
        headers,
        cookies,
        beforeHop,
        signal: abort.signal,
      });
      deadline.renew();
      for await (const chunk of body) {
        chunks.push(chunk);
        size += chunk.length;
        line.noteBytes(chunk.length);
        onBytes(chunk.length);
        if (size > keepBytes) break;
        if (size > maxBytes) throw tooLarge();
        if (size > LARGE_BYTES) release ??= await deadline.excusing(holdLarge());
        deadline.renew();
      }
      return { ...answer, tookMs: performance.now() - startedAt };
    }

    try {
      const answer = await read()
        .catch((error) => Promise.reject(OutgoingError.from(error)))
        .finally(deadline.stop);
      const bytes = await unpack(Buffer.concat(chunks.splice(0)), answer.headers["content-encoding"], maxBytes);
      return await digest({ ...answer, bytes });
    } finally {
      release?.();
    }
  };
}
