export const MAX_FILE_MB = 25;
export const MAX_BACKUP_MB = 200;
export const MAX_SHAPE_POINTS = 50_000;

/** A file that cannot be used. `reason` is a key of `files.refused`, and `details` fill in that message. */
export class FileRefusal extends Error {
  constructor(reason, details = {}) {
    super(`The file was refused: ${reason}`);
    this.reason = reason;
    this.details = details;
  }
}

export function refuseAbove(limitMb, byteCount) {
  if (byteCount > limitMb * 2 ** 20) throw new FileRefusal("tooLarge", { limit: limitMb });
}
