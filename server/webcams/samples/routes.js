import fs from "node:fs";
import { sharedFor } from "../../http/caching.js";
import { httpError } from "../../http/parameters.js";
import { SAMPLE_CAMERAS, sampleFile } from "./cameras.js";
import { newestSegmentAt, openRollingStream } from "./rollingStream.js";

export default async function sampleRoutes(app) {
  for (const { id, scene } of SAMPLE_CAMERAS) {
    let stream, thumbnail;
    app.get(`/v1/webcams/${id}/thumbnail.jpg`, async (_request, reply) =>
      reply
        .type("image/jpeg")
        .header("cache-control", "public, max-age=86400")
        .send((thumbnail ??= fs.readFileSync(sampleFile(scene, "jpg")))),
    );
    app.get(`/v1/webcams/${id}/hls/:file`, { compress: false }, async ({ params: { file } }, reply) => {
      stream ??= openRollingStream(scene);
      const answer = stream(file, newestSegmentAt(Date.now()));
      if (!answer) throw httpError(404, "The stream has no such file");
      const caching = file.endsWith(".m3u8") ? sharedFor(1) : "public, max-age=60";
      return reply.type(answer.type).header("cache-control", caching).send(answer.body);
    });
  }
}
