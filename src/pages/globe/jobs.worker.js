// What would hold up the page, and on the web the whole app. Each job gives its result, and the parts to hand over.
import { buildTree } from "../../utils/globe/clusterTree.js";
import { paintChart } from "./chart/paint.js";
import { decodePicture } from "./decode.js";

const JOBS = {
  cluster(markers) {
    const tree = buildTree(markers);
    return [tree, tree.flatMap(({ rows, parents }) => [rows.buffer, parents.buffer])];
  },
  async chart(job) {
    const chart = await paintChart(job);
    return [chart, [chart.pixels.src.buffer]];
  },
  async decode(job) {
    const bitmap = await decodePicture(job);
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
