import { randomUUID } from "node:crypto";
import fs from "node:fs";
import path from "node:path";
import { buffer } from "node:stream/consumers";
import { UserError } from "../../server/UserError.js";
import { inspectMapFile } from "../../src/utils/files/read/inspectMapFile.js";
import { FileRefusal, MAX_FILE_MB } from "../../src/utils/files/refusal.js";
import { measureTable, PROBLEMS, REFUSALS, SKIPS, TRIMS } from "../measureText.js";

async function read(file, options) {
  if (fs.statSync(file).isDirectory()) throw new UserError(`${file} is a folder. Give one map file.`);
  // One byte past the limit is enough to refuse a file of any size.
  const bytes = await buffer(fs.createReadStream(file, { end: MAX_FILE_MB * 2 ** 20, highWaterMark: 2 ** 20 }));
  try {
    return await inspectMapFile(bytes, { fileName: path.basename(file), createId: () => randomUUID(), ...options });
  } catch (error) {
    throw error instanceof FileRefusal ? new UserError(`${file}: ${REFUSALS[error.reason](error.details)}`) : error;
  }
}

export default async function measure(file, { json, areas, split, inset }) {
  const { measurements, skipped: skips, trimmed } = await read(file, { linesAsAreas: areas });
  const skipped = skips.map(({ name, reason }) => ({ name, reason: SKIPS[reason] }));
  const warnings = [
    ...measurements.flatMap(({ name, problems = [] }) => problems.map((key) => ({ name, reason: PROBLEMS[key] }))),
    ...Object.entries(trimmed).map(([key, count]) => ({
      name: path.basename(file),
      reason: `${TRIMS[key]}: ${count}`,
    })),
  ];
  const isDividing = split !== undefined || inset !== undefined;
  const shown = isDividing
    ? (await import("../divide.js")).divide(measurements, { split, inset })
    : { measurements, skipped: [] };
  const result = { measurements: shown.measurements, skipped: [...skipped, ...shown.skipped], warnings };
  console.log(json ? JSON.stringify(result) : measureTable(result));
}
