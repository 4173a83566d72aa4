// The app's icon in each form that a platform wants: a measured field on a globe.
import fs from "node:fs";
import path from "node:path";
import sharp from "sharp";
import { COLORS, SHAPE_COLORS } from "../../src/theme/tokens.js";
import { ROOT } from "../lib/run.js";

export const inputs = ["src/theme/tokens.js"];

const SIZE = 1024;
const CORNERS = [
  [-265, -70],
  [-20, -265],
  [270, -150],
  [190, 235],
  [-165, 215],
];
// Android shows only the middle two thirds of an adaptive icon.
const ADAPTIVE_SCALE = 0.66;

const globe = (scale) => `
  <linearGradient id="sky" x2="0.6" y2="1">
    <stop stop-color="${COLORS.action}"/><stop offset="1" stop-color="${COLORS.space}"/>
  </linearGradient>
  <rect x="-512" y="-512" width="${SIZE}" height="${SIZE}" fill="url(#sky)"/>
  <g transform="scale(${scale}) rotate(-18)" fill="none" stroke="${COLORS.white}" stroke-opacity="0.22" stroke-width="7">
    <circle r="430" fill="${COLORS.actionBright}" fill-opacity="0.3"/>
    <ellipse rx="150" ry="430"/><ellipse rx="325" ry="430"/>
    <path d="M-430 0Q0 110 430 0M-365-228Q0-140 365-228M-365 228Q0 330 365 228"/>
  </g>`;

function field(scale, { color = SHAPE_COLORS.area[0], fillOpacity = 1 } = {}) {
  const handles = CORNERS.map(([x, y]) => `<circle cx="${x}" cy="${y}" r="50"/>`);
  return `
    <g transform="scale(${scale})" fill="${COLORS.white}" stroke-linejoin="round">
      <polygon points="${CORNERS.join(" ")}" fill="${color}" fill-opacity="${fillOpacity}" stroke="${COLORS.white}" stroke-width="26"/>
      ${handles.join("")}
    </g>`;
}

const rounded = (drawing) => `
  <clipPath id="tile"><rect x="-512" y="-512" width="${SIZE}" height="${SIZE}" rx="230"/></clipPath>
  <g clip-path="url(#tile)">${drawing}</g>`;

const toSvg = (drawing) =>
  Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" viewBox="-512 -512 ${SIZE} ${SIZE}">${drawing}</svg>`);

// What a browser needs to install the web app.
async function writeWebManifest(drawing) {
  const icons = [192, 512].map((size) => ({ src: `icons/${size}.png`, sizes: `${size}x${size}`, type: "image/png" }));
  fs.mkdirSync(path.join(ROOT, "public/icons"), { recursive: true });
  for (const { src, sizes } of icons) {
    await sharp(toSvg(drawing))
      .resize(parseInt(sizes))
      .png({ palette: true })
      .toFile(path.join(ROOT, "public", src));
  }
  const manifest = {
    name: "Map Explorer",
    start_url: "/",
    display: "standalone",
    background_color: COLORS.page,
    icons,
  };
  fs.writeFileSync(path.join(ROOT, "public/app.webmanifest"), JSON.stringify(manifest));
}

export default async function drawIcons() {
  const whole = globe(1) + field(1);
  const pictures = {
    app: whole,
    splash: rounded(whole),
    background: globe(ADAPTIVE_SCALE),
    foreground: field(ADAPTIVE_SCALE),
    monochrome: field(ADAPTIVE_SCALE, { color: COLORS.white, fillOpacity: 0.35 }),
  };
  const folder = path.join(ROOT, "generated/icons");
  fs.mkdirSync(folder, { recursive: true });
  await Promise.all(
    Object.entries(pictures).map(([name, drawing]) => sharp(toSvg(drawing)).toFile(path.join(folder, `${name}.png`))),
  );
  fs.writeFileSync(path.join(ROOT, "public/favicon.svg"), toSvg(rounded(whole)));
  await writeWebManifest(whole);
}
