import { useEffect, useState } from "react";
import { readFileBytes } from "../../services/files/fileBytes";
import { MAX_FILE_MB } from "../../utils/files/refusal";

const STARTING = { progress: 0 };

async function inspect(file, options) {
  const [bytes, { inspectMapFile }] = await Promise.all([
    readFileBytes(file, MAX_FILE_MB),
    import("../../utils/files/codecs"),
  ]);
  // Real ids are given on saving.
  let count = 0;
  return inspectMapFile(bytes, { ...options, fileName: file.name, createId: () => `preview-${++count}` });
}

/** Reads a picked file, storing nothing. Gives `{ progress }`, and then `{ found }` or `{ error }`. */
export function useMapFile(file, closedLinesAsAreas) {
  const [latest, setLatest] = useState(STARTING);

  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    const show = (state) => signal.aborted || setLatest({ ...state, file, closedLinesAsAreas });
    inspect(file, { signal, closedLinesAsAreas, onProgress: (progress) => show({ progress }) }).then(
      (found) => show({ found }),
      (error) => show({ error }),
    );
    return () => controller.abort();
  }, [file, closedLinesAsAreas]);

  return latest.file === file && latest.closedLinesAsAreas === closedLinesAsAreas ? latest : STARTING;
}
