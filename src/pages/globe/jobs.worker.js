// What would hold up the page, and on the web the whole app. Each job gives its result, and the parts to hand over.
import { buildTree } from "../../utils/globe/clusterTree.js";
import { paintChart } from "./chart/paint.js";

function blobOf(base64) {
  const letters = atob(base64);
  const bytes = new Uint8Array(letters.length);
  for (let at = 0; at < bytes.length; at++) bytes[at] = letters.charCodeAt(at);
  return new Blob([bytes], { type: "image/webp" });
}

const JOBS = {
  cluster(markers) {
    const tree = buildTree(markers);
    return [tree, tree.flatMap(({ rows, parents }) => [rows.buffer, parents.buffer])];
  },
  async chart(job) {
    const chart = await paintChart(job);
    return [chart, [chart.bitmap]];
  },
  async decode({ file, width }) {
    const bitmap = await createImageBitmap(typeof file === "string" ? blobOf(file) : file, {
      premultiplyAlpha: "none",
      colorSpaceConversion: "none",
      resizeWidth: width,
      resizeHeight: width / 2,
    });
    return [bitmap, [bitmap]];
  },
};

self.onmessage = async ({ data: { job, input }, ports: [port] }) => {
  try {
    const [result, parts] = await JOBS[job](input);
    port.postMessage({ result }, parts);
  } catch (error) {
    port.postMessage({ error: String(error) });
  }
};
