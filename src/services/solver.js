import {
  createCompletionQuery,
  createCorrectionQuery,
  createHintQuery,
  createViablePitchesQuery,
} from '../counterpoint/lineQueries';
import { createSolveQuery } from '../counterpoint/solveCounterpoint';

/**
 * Each method resolves to `null` if a later call of the same method supersedes it, and rejects if
 * the worker fails. Only `solve` reads `project.pinnedPitches`.
 * @typedef {object} Solver
 * @property {(project) => Promise<import('../counterpoint/solveCounterpoint').SolveResult | null>} solve
 * @property {(project, fixedPitches, slotIndex) => Promise<number[] | null>} findViablePitches
 * @property {(project, pitches, slotIndex?) => Promise<{ index, pitch }[] | null>} findHint
 * @property {(project, pitches) => Promise<boolean | null>} canCompleteLine
 * @property {(project, pitches) => Promise<{ option, changedSlotIndexes } | null>} correctLine
 */

/**
 * A search cannot be cancelled, so the worker gets one request at a time, and only the latest
 * call of each method waits for it.
 * @param {(request: object) => Promise<any>} runSearchOnWorker Calls `runSearch` on the worker.
 * @returns {Solver}
 */
export function createSolver(runSearchOnWorker) {
  const pendingCalls = new Set();
  let isRunning = false;

  async function runCall({ createQuery, resolve, reject }) {
    try {
      const { request, getResult } = createQuery();
      const response = await (request && runSearchOnWorker(request));
      resolve(getResult(response));
    } catch (error) {
      reject(error);
    }
  }

  async function runPendingCalls() {
    isRunning = true;
    while (pendingCalls.size > 0) {
      const [oldestCall] = pendingCalls;
      pendingCalls.delete(oldestCall);
      await runCall(oldestCall);
    }
    isRunning = false;
  }

  function createMethod(createQuery) {
    let latestCall = null;
    return (...args) =>
      new Promise((resolve, reject) => {
        // A promise settles once, so this also discards the outcome of a running call.
        latestCall?.resolve(null);
        pendingCalls.delete(latestCall);
        latestCall = {
          createQuery: () => createQuery(...args),
          resolve,
          reject,
        };
        pendingCalls.add(latestCall);
        if (!isRunning) {
          runPendingCalls();
        }
      });
  }

  return {
    solve: createMethod(createSolveQuery),
    findViablePitches: createMethod(createViablePitchesQuery),
    findHint: createMethod(createHintQuery),
    canCompleteLine: createMethod(createCompletionQuery),
    correctLine: createMethod(createCorrectionQuery),
  };
}
