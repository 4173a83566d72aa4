import { createHash } from "node:crypto";
import fs from "node:fs";
import path from "node:path";
import { ROOT } from "./run.js";
import { filesIn } from "./stale.js";

// All the code, the fonts, the icons and the Earth from afar. The globe's and the panorama's pages are code too: after a
// release the backend no longer has those that a kept version asks for.
const SHELL = /^((icons|pages)\/.*|earth\/\w+\/[0-2]\/.*|.*\.(html|m?js|css|svg|ttf|woff2|webmanifest))$/;

/** Writes the service worker into the web build in `folder`, with the list of the files that it keeps. */
export async function writeServiceWorker(folder) {
  const { build } = await import("esbuild");
  const files = filesIn(folder)
    .map((file) => ({ file, url: path.relative(folder, file).replaceAll(path.sep, "/") }))
    .filter(({ url }) => SHELL.test(url))
    .map(({ file, url }) => ({
      url,
      revision: createHash("sha256")
        .update(fs.readFileSync(path.join(ROOT, file)))
        .digest("base64url"),
    }));
  await build({
    entryPoints: [path.join(ROOT, "src/services/app/serviceWorker.js")],
    outfile: path.join(ROOT, folder, "service-worker.js"),
    bundle: true,
    minify: true,
    define: { "self.SHELL_FILES": JSON.stringify(files) },
  });
}
