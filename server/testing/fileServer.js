import { once } from "node:events";
import http from "node:http";

/** Serves `files` on loopback for one test. A value is the content or `answer(response)`; `asked` lists the requests. */
export async function startFileServer(t, files) {
  const asked = [];
  const server = http.createServer(({ url }, response) => {
    asked.push(url.slice(1));
    const file = files[url.slice(1)];
    if (typeof file === "function") file(response);
    else response.writeHead(file ? 200 : 404).end(file);
  });
  await once(server.listen(0, "127.0.0.1"), "listening");
  t.after(() => server.close());
  return { url: `http://127.0.0.1:${server.address().port}`, asked };
}
