import { randomUUID } from "node:crypto";
import path from "node:path";
import { UserError } from "../../server/UserError.js";
import { inspectMapFile } from "../../src/utils/files/read/inspectMapFile.js";
import { about, prepareOutput, readInput } from "../mapFiles.js";
import { measureTable, PROBLEMS, SKIPS, TRIMS } from "../measureText.js";

async function chosenGrid(definition, xIs) {
  if (definition === undefined) {
    if (xIs) throw new UserError("--x-is needs --grid.");
    return undefined;
  }
  const { findSystem } = await import("../../src/utils/files/grids/grids.js");
  const { name, system } = findSystem(definition);
  if (!system) throw new UserError(`--grid: "${name}" cannot be placed. Give a code such as EPSG:25832.`);
  return { definition, isSwapped: xIs && xIs === "north" };
}

const read = (file, options) =>
  about(file, async () =>
    inspectMapFile(await readInput(file), { fileName: path.basename(file), createId: () => randomUUID(), ...options }),
  );

export default async function measure(file, { json, areas, split, inset, grid, xIs, to, keepGrid, paper }) {
  const save =
    (to !== undefined || keepGrid || paper) && (await prepareOutput(to ?? "", { input: file, keepGrid, paper }));
  const options = { linesAsAreas: areas, grid: await chosenGrid(grid, xIs) };
  const { measurements, points, skipped: skips, trimmed } = await read(file, options);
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
  // Another program's points are often mere labels.
  const favorites = points.filter(({ isOwn }) => isOwn);
  if (save) await save(shown.measurements, measurements, favorites);
  console.log(json ? JSON.stringify(result) : measureTable(result));
}
