import assert from "node:assert/strict";
import fs from "node:fs";
import path from "node:path";
import { test } from "node:test";
import { scratchDir } from "../testing/scratch.js";
import { readText } from "./readText.js";

const TEXT = "name\tplace\r\nZürich\t東京 🗻\r\n";

function read(bytes, maxMegabytes = 1) {
  const file = path.join(scratchDir(), "list.txt");
  fs.writeFileSync(file, bytes);
  return readText(file, maxMegabytes);
}

test("reads UTF-8, and the UTF-16 that a spreadsheet saves as Unicode text", () => {
  const utf16 = () => Buffer.from(`\ufeff${TEXT}`, "utf16le");
  for (const bytes of [TEXT, `\ufeff${TEXT}`, utf16(), utf16().swap16()]) assert.equal(read(bytes), TEXT);
});

test("reads a spreadsheet's plain CSV in its code page", () => {
  assert.equal(read(Buffer.from("name\nZürich", "latin1")), "name\nZürich");
});

test("refuses what is not text, and a file over the limit", () => {
  assert.throws(() => read(Buffer.from("name\0\0\0\x01,url\n1,2,3,4,5,6")), /list.txt is not UTF-8 .* "CSV UTF-8"/);
  assert.throws(() => read("a".repeat(1e6 + 1)), /over the limit of 1 MB/);
});
