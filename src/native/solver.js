import { createWorkletRuntime, runOnRuntimeAsync } from 'react-native-worklets';
import { runSearch } from '../counterpoint/search/runSearch';
import { createSolver } from '../services/solver';

/** Worklets copies an object with one native call for each value, and a string with one in all. */
function runSerializedSearch(requestJson) {
  'worklet';
  return JSON.stringify(runSearch(JSON.parse(requestJson)));
}

/**
 * A solver that searches on its own worklet runtime. The runtime is created by the first search,
 * so a failure to start it rejects that call and the next call tries again.
 * @returns {import('../services/solver').Solver}
 */
export function createDeviceSolver() {
  let runtime = null;
  return createSolver(async request => {
    runtime ??= createWorkletRuntime({ name: 'solver' });
    const responseJson = await runOnRuntimeAsync(
      runtime,
      runSerializedSearch,
      JSON.stringify(request),
    );
    return JSON.parse(responseJson);
  });
}
