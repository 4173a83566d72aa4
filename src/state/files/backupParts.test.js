import fs from "node:fs";
import path from "node:path";
import { BACKUP_PARTS } from "./backupParts";

// Stored, and not the user's work.
const LEFT_OUT = {
  billing: "stands in for the store's account",
  entitlement: "comes from the store",
  quota: "counts today's views",
  gpsStats: "is this device's reading",
  camera: "is where the map last was",
  savedChoices: "is how Saved was last looked at",
  draft: "is not saved yet",
};

const SOURCE = path.join(__dirname, "../..");
const STORING =
  /(?<!function )\b(?:createCollection|createRecordStore|createStoredValue|writeRecord|setItem)\(\s*("?\w+"?)/g;
// These pass on the keys that they are given, and src/utils cannot reach storage.
const PLUMBING = /^utils|^services.storage|recordStore\.js|storedValue\.js/;

function keysIn(file) {
  const code = fs.readFileSync(path.join(SOURCE, file), "utf8");
  const valueOf = (name) => new RegExp(`const ${name} = "(\\w+)"`).exec(code)?.[1] ?? `${name} in ${file}`;
  return [...code.matchAll(STORING)].map(([, first]) => (first.startsWith('"') ? JSON.parse(first) : valueOf(first)));
}

test("all that the app stores is in the backup, or is left out for a reason", () => {
  const files = fs.readdirSync(SOURCE, { recursive: true });
  const stored = files.filter((file) => /(?<!\.test)\.js$/.test(file) && !PLUMBING.test(file)).flatMap(keysIn);
  const accounted = ["settings", ...Object.values(BACKUP_PARTS).map(({ key }) => key), ...Object.keys(LEFT_OUT)];
  expect(new Set(stored)).toEqual(new Set(accounted));
});
