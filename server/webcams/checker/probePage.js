import { OutgoingError } from "../../net/OutgoingError.js";

const LIMITS = { keepBytes: 0, maxBytes: 1e6 };

const isMissing = ({ statusCode }) => statusCode === 404 || statusCode === 410;

/** Whether a camera's web page is still there. It is never read, and one that is slow or turns robots away stays. */
export async function probePage({ client, url, priority }) {
  const ask = (method) => client.get(url, { priority, method, ...LIMITS });
  try {
    // Some servers know no HEAD request.
    await ask("HEAD").catch((error) =>
      error.kind === "status" && !error.retryAt ? ask("GET") : Promise.reject(error),
    );
  } catch (error) {
    if (isMissing(error)) throw new OutgoingError("content", "the page has gone");
    if (error.kind === "withheld" || error.retryAt || error.code === "ENOTFOUND") throw error;
  }
  return { isLive: true };
}
