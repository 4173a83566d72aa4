// Bundles each src/pages/NAME/index.js, pictures included, into one HTML file. A page on a phone is a file with no
// origin, so WebGL would refuse any picture that it loaded from a file beside it. The web gets a page of its own, which
// fetches the files of a folder named near/ only when it needs them.
import { createHash } from "node:crypto";
import fs from "node:fs";
import path from "node:path";
import { build } from "esbuild";
import { COLORS } from "../../src/theme/tokens.js";
import { ROOT } from "../lib/run.js";

export const inputs = ["src/pages", "src/utils", "src/theme/tokens.js", "generated/globe"];

const PAGES = path.join(ROOT, "src/pages");
const OUTPUT = path.join(ROOT, "generated/pages");
const FETCHED = path.join(ROOT, "public/pages");

const STYLE = `
html, body { height: 100%; margin: 0; overflow: hidden; background: ${COLORS.space}; }
body { touch-action: none; user-select: none; -webkit-user-select: none; -webkit-touch-callout: none; -webkit-tap-highlight-color: transparent; }
canvas { display: block; width: 100%; height: 100%; touch-action: none; }`;

// Only the page's own script and its worker run. It may load pictures and data, since the backend's address is a setting.
const policyFor = (script) =>
  [
    "default-src 'none'",
    `script-src 'sha256-${createHash("sha256").update(script).digest("base64")}'`,
    "style-src 'unsafe-inline'",
    "img-src blob: data: http: https:",
    "connect-src http: https:",
    "worker-src blob:",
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
const textOf = (file) => fs.readFileSync(file, file.endsWith(".webp") ? "base64" : "utf8");

const digestOf = (file) => createHash("md5").update(fs.readFileSync(file)).digest("hex");
const nameOf = (file) => `${path.parse(file).name}.${digestOf(file)}${path.extname(file)}`;
const isNear = (file) => path.basename(path.dirname(file)) === "near";

// A browser reads a page's text several times as fast as its script. So an imported .txt or .webp file goes into a
// <template>, and the import gives a function that reads it. An imported .worker.js gives its bundle as text.
const keepAside = (entry, files) => ({
  name: "keep-aside",
  setup({ onLoad }) {
    onLoad({ filter: /\.(txt|webp)$/ }, ({ path: file }) => {
      files.push(file);
      const contents = `import { readAside } from "./shared/aside.js"; export default () => readAside("${nameOf(file)}")`;
      return { contents, resolveDir: PAGES };
    });
    onLoad({ filter: /\.worker\.js$/ }, async ({ path: file }) =>
      file === entry ? undefined : { contents: (await bundle(file)).script, loader: "text" },
    );
  },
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
    plugins: [keepAside(entry, files)],
  });
  return { script: outputFiles[0].text, files: files.sort() };
}

function writePage(folder, name, script, files) {
  const templates = files.map((file) => `<template id="${nameOf(file)}">${escapeText(textOf(file))}</template>`);
  fs.writeFileSync(path.join(OUTPUT, folder, `${name}.html`), htmlFor({ script, templates: templates.join("") }));
}

export default async function generatePages() {
  const entryOf = (name) => path.join(PAGES, name, "index.js");
  const names = fs.readdirSync(PAGES).filter((name) => fs.existsSync(entryOf(name)));
  fs.rmSync(FETCHED, { recursive: true, force: true });
  for (const folder of [path.join(OUTPUT, "web"), FETCHED]) fs.mkdirSync(folder, { recursive: true });
  for (const name of names) {
    const { script, files } = await bundle(entryOf(name));
    writePage(".", name, script, files);
    writePage(
      "web",
      name,
      script,
      files.filter((file) => !isNear(file)),
    );
    for (const file of files.filter(isNear)) fs.copyFileSync(file, path.join(FETCHED, nameOf(file)));
  }
  for (const [index, folder] of Object.entries({ "index.js": ".", "index.web.js": "./web" })) {
    const assets = names.map((name) => `${name}: require("${folder}/${name}.html")`);
    fs.writeFileSync(path.join(OUTPUT, index), `export default { ${assets.join(", ")} };\n`);
  }
}
