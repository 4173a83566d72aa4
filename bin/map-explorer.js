#!/usr/bin/env node
import { Option, program } from "commander";
import { causeOf } from "../server/UserError.js";

// Each command loads only its own code.
const run =
  (name) =>
  async (...args) =>
    (await import(`./commands/${name}.js`)).default(...args);

program.name("map-explorer").description("The Map Explorer backend and its tools").showHelpAfterError();
program.command("serve", { isDefault: true }).description("serve the API and the web app").action(run("serve"));
program
  .command("add <input>")
  .description("add an .osm.pbf extract, a camera list or a folder of 360° photos, from a path or a URL")
  .option("--name <name>", "the name to list it under; adding that name again replaces it")
  .action(run("add"));
program
  .command("get [names...]")
  .description("list the open data on offer, or download it: webcams, landmarks, or a region such as europe/andorra")
  .action(run("get"));
program.command("list").description("show what was added").action(run("list"));
program.command("remove <name>").description("remove something that was added").action(run("remove"));
program.command("check-webcams").description("check every camera once, then exit").action(run("checkWebcams"));
program
  .command("measure <file>")
  .description("measure the shapes in a map file or table")
  .option("--areas", "measure tracks and lines as the areas that they go round")
  .option("--split <N>", "give each area's N equal shares, cut parallel to its longest edge")
  .addOption(new Option("--inset <METRES>", "give what lies at least that far from every edge").conflicts("split"))
  .option("--grid <EPSG:N>", "the coordinate system of a file that names none")
  .addOption(new Option("--x-is <AXIS>", "what X is in that grid, where both would fit").choices(["east", "north"]))
  .option(
    "--to <FILE>",
    "also write the result: .geojson, .kml, .gpx, .csv, .corners.csv, .zip (Shapefile) or .pdf (plan)",
  )
  .addOption(new Option("--paper <SIZE>", "the plan's paper; a4 unless given").choices(["a4", "letter"]))
  .option("--keep-grid", "write a Shapefile in the grid that the file came in, and not in WGS84")
  .option("--json", "print JSON")
  .action(run("measure"));

try {
  await program.parseAsync();
} catch (error) {
  const cause = causeOf(error);
  console.error(cause ? `Error: ${cause}` : error);
  process.exitCode = 1;
}
