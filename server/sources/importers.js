// Each importer is `{ kind, build }`. `build({ input, name, directory, config, progress })` reads the file or folder
// `input`, fills `directory`, and resolves to `{ kept: { label: count }, skipped: { reason: count }, …anything it needs later }`.
export async function importerFor(input, stats) {
  if (stats.isDirectory()) return (await import("../panoramas/importer.js")).default;
  if (/\.pbf$/i.test(input)) return (await import("../regions/importer.js")).default;
  return (await import("../webcams/importing/importer.js")).default;
}
