// The bundler gives a worker's script as text: a page that is a file could not load it from another.
import script from "./jobs.worker.js";

let worker, failure;

/** Resolves to the result of a job of jobs.worker.js. */
export function inWorker(job, input) {
  worker ??= new Worker(URL.createObjectURL(new Blob([script], { type: "text/javascript" })));
  failure ??= new Promise((_resolve, reject) => (worker.onerror = reject));
  const { port1, port2 } = new MessageChannel();
  worker.postMessage({ job, input }, [port2]);
  return new Promise((resolve, reject) => {
    failure.catch(reject);
    port1.onmessage = ({ data }) => {
      port1.close();
      if (data.error) reject(new Error(data.error));
      else resolve(data.result);
    };
  });
}
