// Bundles each src/pages/NAME/index.js, pictures included, into one HTML file. A page on a phone is a file with no
// origin, so WebGL would refuse any picture that it loaded from a file beside it.
import { createHash } from "node:crypto";
import fs from "node:fs";
import path from "node:path";
import { build } from "esbuild";
import { COLORS } from "../../src/theme/tokens.js";
import { ROOT } from "../lib/run.js";

export const inputs = ["src/pages", "src/utils", "src/theme/tokens.js", "generated/globe"];

const PAGES = path.join(ROOT, "src/pages");
const OUTPUT = path.join(ROOT, "generated/pages");

const STYLE = `
html, body { height: 100%; margin: 0; overflow: hidden; background: ${COLORS.space}; }
body { touch-action: none; user-select: none; -webkit-user-select: none; -webkit-touch-callout: none; -webkit-tap-highlight-color: transparent; }
canvas { display: block; width: 100%; height: 100%; touch-action: none; }`;

// Only the page's own script runs. It may load pictures and data, since the backend's address is a setting.
const policyFor = (script) =>
  [
    "default-src 'none'",
    `script-src 'sha256-${createHash("sha256").update(script).digest("base64")}'`,
    "style-src 'unsafe-inline'",
    "img-src blob: data: http: https:",
    "connect-src data: http: https:",
    "base-uri 'none'",
    "form-action 'none'",
  ].join("; ");

const htmlFor = ({ script, templates }) => `<!doctype html>
<html><head><meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${policyFor(script)}">
<meta name="viewport" content="width=device-width, initial-scale=1, maximum-scale=1, user-scalable=no, viewport-fit=cover">
<style>${STYLE}</style></head><body>${templates}<script>${script}</script></body></html>`;

// One letter beyond ASCII would have the browser hold the whole page at two bytes a letter.
const escapeText = (text) => text.replace(/[&<]|\P{ASCII}/gu, (letter) => `&#${letter.codePointAt(0)};`);
const textOf = (file) =>
  file.endsWith(".webp") ? `data:image/webp;base64,${fs.readFileSync(file, "base64")}` : fs.readFileSync(file, "utf8");

// A browser reads a page's text several times as fast as its script. So an imported .txt or .webp file goes into a
// <template>, and the import gives a function that reads it: the text, or the picture's data: address.
const keepAside = (files) => ({
  name: "keep-aside",
  setup: ({ onLoad }) =>
    onLoad({ filter: /\.(txt|webp)$/ }, ({ path: file }) => {
      files.push(file);
      return { contents: `export default () => document.getElementById("${path.basename(file)}").content.textContent` };
    }),
});

async function bundle(entry) {
  const files = [];
  const { outputFiles } = await build({
    entryPoints: [entry],
    bundle: true,
    minify: true,
    write: false,
    target: ["safari16.4", "chrome100"],
    loader: { ".glsl": "text" },
    plugins: [keepAside(files)],
  });
  const templateOf = (file) => `<template id="${path.basename(file)}">${escapeText(textOf(file))}</template>`;
  return { script: outputFiles[0].text, templates: files.sort().map(templateOf).join("") };
}

export default async function generatePages() {
  const entryOf = (name) => path.join(PAGES, name, "index.js");
  const names = fs.readdirSync(PAGES).filter((name) => fs.existsSync(entryOf(name)));
  fs.mkdirSync(OUTPUT, { recursive: true });
  for (const name of names) fs.writeFileSync(path.join(OUTPUT, `${name}.html`), htmlFor(await bundle(entryOf(name))));
  const assets = names.map((name) => `${name}: require("./${name}.html")`);
  fs.writeFileSync(path.join(OUTPUT, "index.js"), `export default { ${assets.join(", ")} };\n`);
}
