import fs from "node:fs";
import { UserError } from "../UserError.js";

const sizeText = (bytes) => (bytes < 1e9 ? `${Math.ceil(bytes / 1e6)} MB` : `${(bytes / 1e9).toFixed(1)} GB`);

/** Refuses work that would fill the disk of `folder` partway. `what` starts the sentence. */
export function requireFreeSpace(folder, bytes, what) {
  const { bavail, bsize, blocks } = fs.statfsSync(folder);
  // Some network drives state no size at all.
  if (blocks === 0 || bavail * bsize >= bytes) return;
  throw new UserError(
    `${what} needs about ${sizeText(bytes)} of disk, and ${sizeText(bavail * bsize)} is free. ` +
      "Free some space, or set DATA_DIR to a folder on a larger disk.",
  );
}
