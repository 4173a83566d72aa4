import { createHash } from "node:crypto";
import fs from "node:fs";
import path from "node:path";
import { ROOT } from "./run.js";

/** The files at or below each of `inputs`, relative to the project's folder. */
export function filesIn(...inputs) {
  return inputs.flatMap((input) => {
    const stats = fs.statSync(path.join(ROOT, input), { throwIfNoEntry: false });
    if (!stats?.isDirectory()) return stats ? [input] : [];
    return filesIn(
      ...fs
        .readdirSync(path.join(ROOT, input))
        .sort()
        .map((entry) => path.join(input, entry)),
    );
  });
}

/** Runs `work` unless the file `stamp` says that it last ran on these `files` and `settings`. */
export async function whenStale({ stamp, files, settings = [] }, work) {
  const hash = createHash("sha256").update(JSON.stringify(settings));
  for (const file of files) hash.update(file).update(fs.readFileSync(path.join(ROOT, file)));
  const [stampFile, digest] = [path.join(ROOT, stamp), hash.digest("hex")];
  if (fs.existsSync(stampFile) && fs.readFileSync(stampFile, "utf8") === digest) return;
  await work();
  fs.mkdirSync(path.dirname(stampFile), { recursive: true });
  fs.writeFileSync(stampFile, digest);
}
