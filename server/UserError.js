/** A fault in what the operator gave us. The command line prints its message, without a stack, and exits with 1. */
export class UserError extends Error {}
