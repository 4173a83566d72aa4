import { readConfig } from "../../server/config.js";
import { checkAll } from "../../server/webcams/checker/checkAll.js";
import { withProgress } from "../report.js";

const number = (count) => count.toLocaleString("en");

function printGroup(label, reasons) {
  const rows = Object.entries(reasons).sort(([, a], [, b]) => b - a);
  console.log(`${number(rows.reduce((sum, [, count]) => sum + count, 0))} ${label}`);
  for (const [reason, count] of rows) console.log(`  ${number(count)}: ${reason}`);
}

export default async function checkWebcams() {
  const { total, live, offline, unchecked, problems } = await withProgress((progress) =>
    checkAll(readConfig(), progress),
  );
  for (const problem of problems) console.error(problem);
  if (total === 0) return console.log('There are no cameras to check. Add a list with "map-explorer add".');
  console.log(`${number(live)} live`);
  printGroup("offline", offline);
  if (Object.keys(unchecked).length > 0) printGroup("with no new result", unchecked);
}
