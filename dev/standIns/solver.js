import { createSolver } from '../../src/services/solver';

const WORKER_URL =
  '/dev/solverWorker.bundle?platform=web&dev=false&minify=false';

/**
 * A solver that searches in a Web Worker. The worker starts with the page, so that solving needs no
 * server afterwards. A worker that fails is replaced by the next search.
 * @returns {import('../../src/services/solver').Solver}
 */
export function createBrowserSolver() {
  let pendingSearch = null;
  let worker = startWorker();

  function startWorker() {
    const newWorker = new Worker(WORKER_URL);
    newWorker.onmessage = event => pendingSearch.resolve(event.data);
    newWorker.onerror = event => {
      event.preventDefault();
      newWorker.terminate();
      worker = null;
      pendingSearch?.reject(
        new Error(event.message ?? `Failed to load ${WORKER_URL}`),
      );
    };
    return newWorker;
  }

  return createSolver(
    request =>
      new Promise((resolve, reject) => {
        pendingSearch = { resolve, reject };
        worker ??= startWorker();
        worker.postMessage(request);
      }),
  );
}
