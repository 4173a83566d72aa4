// Runs in the worker.
import { tilesUnder } from "../../../utils/globe/chartSheet.js";
import { groupVectors } from "../../../utils/globe/grouping.js";
import { createProjection } from "../../../utils/globe/projection.js";
import { namingOrder } from "../../../utils/globe/townLayout.js";
import { mix } from "../../../utils/math.js";
import { channelsOf } from "../colors.js";
import { loadFeatures } from "./features.js";
import { COAST, INLAND, TOWN_GLOW, TOWN_KM } from "./style.js";

const EARTH_KM = 6371;
// Of summits nearer to each other than this, in points, only the highest is shown.
const SUMMIT_SPACING = 60;
const TOWN_KINDS = Object.keys(TOWN_KM);
const PEAK = [
  [0, -5],
  [5, 4],
  [-5, 4],
];

/** The named points of a layer, best first. One near a tile's edge comes in both tiles. */
function placesOf(features, orderOf = () => 0) {
  const places = features.map(({ name, kind, rank, lines }) => ({ name, kind, rank, ...lines[0][0] }));
  const once = new Map(places.map((place) => [`${place.name} ${place.rank}`, place]));
  return [...once.values()].sort((a, b) => orderOf(a) - orderOf(b) || a.rank - b.rank);
}

function createPainter({ view, frame, scale }, daylight) {
  const canvas = new OffscreenCanvas(Math.round(frame.width * scale), Math.round(frame.height * scale));
  const context = canvas.getContext("2d", { willReadFrequently: true });
  context.scale(canvas.width / frame.width, canvas.height / frame.height);
  Object.assign(context, { lineCap: "round", lineJoin: "round" });
  const { project } = createProjection(view, frame);

  function colorOf(colors, opacity = 1) {
    const [day, night] = colors.map(channelsOf);
    return `rgba(${day.map((channel, at) => Math.round(255 * mix(night[at], channel, daylight)))},${opacity})`;
  }

  function mark(trace) {
    Object.assign(context, { fillStyle: "#fff", strokeStyle: "#000a", lineWidth: 2 });
    context.beginPath();
    trace();
    context.closePath();
    context.stroke();
    context.fill();
  }

  return {
    /** Colours multiplied by their opacity. Browsers differ on whether those of a canvas's bitmap are. */
    pixels() {
      const { data, width, height } = context.getImageData(0, 0, canvas.width, canvas.height);
      for (let at = 0; at < data.length; at += 4) {
        const opacity = data[at + 3];
        if (opacity > 0 && opacity < 255) for (let own = at; own < at + 3; own++) data[own] *= opacity / 255;
      }
      return { src: data, width, height };
    },
    shapes({ fill, width }, features) {
      Object.assign(context, { fillStyle: colorOf(fill), strokeStyle: colorOf(fill), lineWidth: width ?? 0.75 });
      for (const { lines } of features) {
        context.beginPath();
        for (const line of lines) line.map(project).forEach(({ x, y }, at) => context[at ? "lineTo" : "moveTo"](x, y));
        // An area's own outline closes the hairline between it and its neighbours.
        context.stroke();
        if (!width) context.fill();
      }
    },
    glow(town) {
      const { x, y } = project(town);
      const reach = (TOWN_KM[town.kind] / EARTH_KM) * view.radius;
      context.fillStyle = context.createRadialGradient(x, y, 0, x, y, reach);
      for (const [at, opacity] of [0.6, 0.25, 0].entries())
        context.fillStyle.addColorStop(at / 2, colorOf(TOWN_GLOW, opacity));
      context.fillRect(x - reach, y - reach, 2 * reach, 2 * reach);
    },
    town(town) {
      const { x, y } = project(town);
      mark(() => context.arc(x, y, town.kind === "village" ? 1.6 : 2.8, 0, 2 * Math.PI));
    },
    summit(summit) {
      const { x, y } = project(summit);
      mark(() => PEAK.forEach(([right, down]) => context.lineTo(x + right, y + down)));
    },
  };
}

/** Resolves to a sheet's `pixels`, and the `places` to name on it. */
export async function paintChart({ tilesUrl, sheet, daylight }) {
  const featuresOf = await loadFeatures(tilesUrl, tilesUnder(sheet));
  const painter = createPainter(sheet, daylight);
  const hasCoast = featuresOf("shore").length > 0;
  const towns = placesOf(featuresOf("towns", TOWN_KINDS), ({ kind }) => TOWN_KINDS.indexOf(kind));
  const [peaks, lakes] = ["peak", "lake"].map((kind) => placesOf(featuresOf("landforms", [kind])));
  const summits = groupVectors(peaks, SUMMIT_SPACING / sheet.view.radius).map(([highest]) => highest);

  for (const style of [...(hasCoast ? COAST : []), ...INLAND])
    painter.shapes(style, featuresOf(style.layer, style.kinds));
  towns.forEach(painter.glow);
  towns.forEach(painter.town);
  summits.forEach(painter.summit);

  return { pixels: painter.pixels(), places: namingOrder(towns, [...lakes, ...summits]) };
}
