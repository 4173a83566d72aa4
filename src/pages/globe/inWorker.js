// The bundler gives a worker's script as text: a page that is a file could not load it from another.
import script from "./jobs.worker.js";

let worker, failure;

function startWorker() {
  worker = new Worker(URL.createObjectURL(new Blob([script], { type: "text/javascript" })));
  worker.addEventListener("error", (error) => (failure = error));
}

/** Resolves to the result of a job of jobs.worker.js. */
export function inWorker(job, input) {
  if (failure) return Promise.reject(failure);
  if (!worker) startWorker();
  const { port1, port2 } = new MessageChannel();
  worker.postMessage({ job, input }, [port2]);
  return new Promise((resolve, reject) => {
    worker.addEventListener("error", reject);
    port1.onmessage = ({ data }) => {
      // The worker would otherwise hold on to every result.
      worker.removeEventListener("error", reject);
      port1.close();
      if (data.error) reject(new Error(data.error));
      else resolve(data.result);
    };
  });
}
