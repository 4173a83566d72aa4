/** A fault in what the operator gave us. The command line prints its message, without a stack, and exits with 1. */
export class UserError extends Error {}

const DISK_FAULTS = [
  [/^(ENOSPC|EDQUOT|SQLITE_FULL)/, "The disk is full. Free some space, or set DATA_DIR to a folder on a larger one."],
  [/^(EROFS|SQLITE_READONLY)/, "The disk is read-only. Set DATA_DIR to a folder that can be written to."],
];

/** What to tell the operator about an error, or undefined where it is a fault of ours. */
export function causeOf(error) {
  const advice = DISK_FAULTS.find(([codes]) => codes.test(error.code))?.[1];
  if (advice) return `${advice} (${error.message})`;
  // A system error, such as a port in use, names its own cause.
  return error instanceof UserError || error.syscall || /^SQLITE_IOERR/.test(error.code) ? error.message : undefined;
}
