import { useEffect, useState } from "react";
import { readFileBytes } from "../../services/files/fileBytes";
import { MAX_FILE_MB, refuseAbove } from "../../utils/files/refusal";

async function readAll(file) {
  const files = [file, ...(file.siblings ?? [])];
  refuseAbove(
    MAX_FILE_MB,
    files.reduce((sum, { size }) => sum + (size ?? 0), 0),
  );
  return Promise.all(files.map(async (one) => ({ name: one.name, bytes: await readFileBytes(one, MAX_FILE_MB) })));
}

async function inspect(file, options) {
  const [files, { inspectMapFile }] = await Promise.all([readAll(file), import("../../utils/files/codecs")]);
  // Real ids are given on saving.
  return inspectMapFile(files, { ...options, fileName: file.name, createId: (place) => `preview-${place}` });
}

/**
 * Reads a picked file with the `options` of `inspectMapFile`, storing nothing. Gives `{ progress }`, and then
 * `{ found }` or `{ error }`. While it reads again with other options, `found` stays beside `progress`.
 */
export function useMapFile(file, options) {
  const [latest, setLatest] = useState({});

  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    const show = (state) => signal.aborted || setLatest(({ found }) => ({ found, ...state, options }));
    inspect(file, { ...options, signal, onProgress: (progress) => show({ progress }) }).then(
      (found) => show({ found }),
      (error) => show({ error, found: undefined }),
    );
    return () => controller.abort();
  }, [file, options]);

  return latest.options === options ? latest : { found: latest.found, progress: 0 };
}
