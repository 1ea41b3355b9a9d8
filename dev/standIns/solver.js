import { createSolver } from '../../src/services/solver';

const WORKER_URL =
  '/dev/solverWorker.bundle?platform=web&dev=false&minify=false';

/**
 * A solver that searches in a Web Worker. A worker that fails is replaced by the next search.
 * @returns {import('../../src/services/solver').Solver}
 */
export function createBrowserSolver() {
  let worker = null;
  return createSolver(
    request =>
      new Promise((resolve, reject) => {
        worker ??= new Worker(WORKER_URL);
        worker.onmessage = event => resolve(event.data);
        worker.onerror = event => {
          event.preventDefault();
          worker.terminate();
          worker = null;
          reject(new Error(event.message ?? `Failed to load ${WORKER_URL}`));
        };
        worker.postMessage(request);
      }),
  );
}
