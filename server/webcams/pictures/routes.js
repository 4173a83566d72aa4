import { setTimeout as sleep } from "node:timers/promises";
import { httpError } from "../../http/parameters.js";
import { PRIORITY } from "../../net/priority.js";
import { placeholderFor } from "./placeholder.js";

// A browser has six connections for us, so slow thumbnails must not keep them from the lists.
const THUMBNAIL_WAIT_MS = 3000;

const sendJpeg = (reply, bytes, caching) => reply.type("image/jpeg").header("cache-control", caching).send(bytes);

export default async function pictureRoutes(app, { pictures, cameraOf, wishFor }) {
  app.get("/v1/webcams/:id/thumbnail.jpg", async (request, reply) => {
    const camera = cameraOf(request);
    // A thumbnail is asked for as its row comes on screen.
    wishFor([camera], PRIORITY.listed);
    const loading = pictures.get(camera, "thumbnail");
    const fresh = await Promise.race([loading, sleep(THUMBNAIL_WAIT_MS, null, { ref: false })]);
    if (fresh) return sendJpeg(reply, fresh, "public, max-age=300");
    // Phones keep even a stand-in under its address, so the picture gets a new address when it does arrive.
    loading.then((bytes) => bytes && (camera.lateThumbnails += 1));
    const standIn = pictures.lastThumbnail(camera) ?? (await placeholderFor(camera.record.category));
    return sendJpeg(reply, standIn, "no-store");
  });

  app.get("/v1/webcams/:id/still.jpg", async (request, reply) => {
    const camera = cameraOf(request);
    if (camera.isVideo) throw httpError(404, "This camera sends video, not stills");
    const bytes = await pictures.get(camera, "still");
    if (!bytes) throw httpError(404, "The camera gives no picture");
    // Its address changes with the picture.
    return sendJpeg(reply, bytes, request.query.v > 0 ? "public, max-age=60" : "no-cache");
  });
}
