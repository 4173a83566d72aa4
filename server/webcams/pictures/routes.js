import { setTimeout as sleep } from "node:timers/promises";
import { httpError } from "../../http/parameters.js";
import { createPictureCache } from "./pictureCache.js";
import { placeholderFor } from "./placeholder.js";

// A browser has six connections for us, so slow thumbnails must not keep them from the lists.
const THUMBNAIL_WAIT_MS = 3000;

const sendJpeg = (reply, bytes, caching) => reply.type("image/jpeg").header("cache-control", caching).send(bytes);

export default async function pictureRoutes(app, { client, cameraOf }) {
  const pictures = createPictureCache(client);

  app.get("/v1/webcams/:id/thumbnail.jpg", async (request, reply) => {
    const camera = cameraOf(request);
    const fresh = await Promise.race([
      pictures.get(camera, "thumbnail"),
      sleep(THUMBNAIL_WAIT_MS, null, { ref: false }),
    ]);
    if (fresh) return sendJpeg(reply, fresh, "max-age=300");
    return sendJpeg(
      reply,
      pictures.lastThumbnail(camera) ?? (await placeholderFor(camera.record.category)),
      "no-store",
    );
  });

  app.get("/v1/webcams/:id/still.jpg", async (request, reply) => {
    const camera = cameraOf(request);
    if (camera.isVideo) throw httpError(404, "This camera sends video, not stills");
    const bytes = await pictures.get(camera, "still");
    if (!bytes) throw httpError(404, "The camera gives no picture");
    return sendJpeg(reply, bytes, "no-cache");
  });
}
