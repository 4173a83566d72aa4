/**
 * A request that gave nothing usable. `kind` is "refused" (by our own guard), "connection" (no answer, or half of one),
 * "status" (an HTTP error, with `statusCode` and perhaps `retryAt`), "content", or "withheld": we did not ask or could
 * not listen, which says nothing about the other side.
 */
export class OutgoingError extends Error {
  constructor(kind, message, details) {
    super(message);
    Object.assign(this, { kind }, details);
  }

  static from(error) {
    if (error instanceof OutgoingError) return error;
    if (/CERT|SIGNATURE/.test(error.code))
      return new OutgoingError("content", `its certificate is not valid (${error.code})`);
    return new OutgoingError("connection", error.message || error.code, { code: error.code });
  }
}
