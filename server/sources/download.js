import fs from "node:fs";
import path from "node:path";
import { pipeline } from "node:stream/promises";
import { createOutgoing } from "../net/outgoing.js";
import { UserError } from "../UserError.js";
import { requireFreeSpace } from "./freeSpace.js";

const MAX_GIGABYTES = 20;
const megabytes = (bytes) => (bytes / 1e6).toFixed(1);

function refuseIfTooLarge(bytes) {
  if (bytes > MAX_GIGABYTES * 1e9) throw new Error(`it is larger than ${MAX_GIGABYTES} GB`);
}

/** Saves `url` as `file`, through the address guard. The file appears only once it is whole. */
export async function download(config, url, file, progress = () => {}) {
  const outgoing = createOutgoing(config);
  const part = `${file}.part`;
  try {
    const { headers, body } = await outgoing.open(url);
    const total = Number(headers["content-length"] ?? 0);
    async function* counted(chunks) {
      let received = 0;
      for await (const chunk of chunks) {
        if (received === 0) requireFreeSpace(path.dirname(file), total, "it");
        received += chunk.length;
        refuseIfTooLarge(Math.max(total, received));
        progress(`Downloading: ${megabytes(received)}${total ? ` of ${megabytes(total)}` : ""} MB`);
        yield chunk;
      }
    }
    // Opened here, so that a quick failure cannot remove the file before the stream has created it.
    await pipeline(body, counted, fs.createWriteStream(null, { fd: fs.openSync(part, "w") }));
    fs.renameSync(part, file);
  } catch (error) {
    fs.rmSync(part, { force: true });
    // A fault of our disk is not the publisher's.
    if (["ENOSPC", "EDQUOT", "EROFS"].includes(error.code)) throw error;
    throw new UserError(`Could not download ${url}: ${(error.message || error.code).replace(/\.$/, "")}.`, {
      cause: error,
    });
  } finally {
    await outgoing.close();
  }
}
