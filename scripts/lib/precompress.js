import fs from "node:fs/promises";
import path from "node:path";
import { promisify } from "node:util";
import { brotliCompress, constants, gzip } from "node:zlib";
import { ROOT } from "./run.js";
import { filesIn } from "./stale.js";

const COMPRESSIBLE = /\.(m?js|css|html|ttf|json|txt)$/;
// Brotli is a fifth smaller and far slower to make, so it is kept for the code that the first map waits for.
const FIRST_LOAD = /(\b(index|__common)-\w+\.js|\.mjs)$/;

const toGzip = promisify(gzip);
const toBrotli = (bytes) => promisify(brotliCompress)(bytes, { params: { [constants.BROTLI_PARAM_QUALITY]: 10 } });

/** Puts compressed twins beside the files of the web build in `folder`, for the backend to serve. */
export async function precompress(folder) {
  const files = filesIn(folder).filter((file) => COMPRESSIBLE.test(file));
  await Promise.all(
    files.map(async (name) => {
      const file = path.join(ROOT, name);
      const bytes = await fs.readFile(file);
      await fs.writeFile(`${file}.gz`, await toGzip(bytes));
      if (FIRST_LOAD.test(name)) await fs.writeFile(`${file}.br`, await toBrotli(bytes));
    }),
  );
}
