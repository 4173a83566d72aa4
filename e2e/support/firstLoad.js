import { waitForGl } from "./map.js";

/** Starts the app with `open(options)`, and gives the `{ path, bytes }` of all that it fetched to draw its first map. */
export async function firstLoad(open, options) {
  const requests = [];
  const page = await open({
    ...options,
    prepare: (blank) => blank.on("requestfinished", (done) => requests.push(done)),
  });
  await waitForGl(page);
  await page.waitForLoadState("networkidle");
  const sizeOf = async (request) => {
    const { responseBodySize, responseHeadersSize } = await request.sizes();
    return { path: new URL(request.url()).pathname, bytes: responseBodySize + responseHeadersSize };
  };
  return Promise.all(requests.filter((request) => request.url().startsWith("http")).map(sizeOf));
}
