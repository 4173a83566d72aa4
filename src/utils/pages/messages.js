// What the app and its local pages say to each other: JSON objects with a `type`, which are never run as code.

/** The types that every page sends about itself. */
export const PAGE_STATUS = { ready: "page/ready", lost: "page/lost", unavailable: "page/unavailable" };

/** The message in `text`, or null: browser extensions also post into windows. */
export function readMessage(text) {
  try {
    const message = JSON.parse(text);
    return typeof message.type === "string" ? message : null;
  } catch {
    return null;
  }
}
