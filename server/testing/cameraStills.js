// Stills of a realistic size that cost nothing to serve, for `intercept` of a camera server.
import sharp from "sharp";
import { sampleFile } from "../webcams/samples/cameras.js";

const PICTURES = await Promise.all(
  Array.from({ length: 23 }, (_, step) =>
    sharp(sampleFile("peak", "jpg"))
      .modulate({ hue: step * 15 })
      .toBuffer(),
  ),
);

/**
 * A handler for a still of about `bytes` that changes every `periodMs`, or with each request if that is 0. Only the
 * first kind has a date and takes conditional requests. `send(response, body)` may be a thin line.
 */
export function changingStill({ bytes = 300_000, periodMs = 60_000, send = (response, body) => response.end(body) }) {
  const bodies = PICTURES.map((picture, step) => Buffer.concat([picture], bytes + step * 100));
  const counts = new Map();
  return (request, response) => {
    counts.set(request.url, (counts.get(request.url) ?? 0) + 1);
    const step = periodMs > 0 ? Math.floor(Date.now() / periodMs) : counts.get(request.url);
    const body = bodies[step % bodies.length];
    const modified = new Date(step * periodMs).toUTCString();
    if (periodMs > 0) response.setHeader("last-modified", modified);
    if (request.headers["if-modified-since"] === modified) return response.writeHead(304).end();
    response.writeHead(200, { "content-type": "image/jpeg", "content-length": body.length });
    if (request.method === "HEAD") response.end();
    else send(response, body);
    return true;
  };
}
