/**
 * A task is a generator that yields its progress, from 0 to 1, wherever it can be suspended.
 * @template Result
 * @typedef {Generator<number, Result>} Task
 */

const TIME_SLICE_MS = 30;

/** Runs `task` with its progress mapped onto the range from `start` to `end`. */
export function* scaleProgress(task, start, end) {
  let step = task.next();
  while (!step.done) {
    yield start + step.value * (end - start);
    step = task.next();
  }
  return step.value;
}

/** Resolves to the result of `task`, and returns to the event loop after each time slice. */
export async function runTask(task, { onProgress, signal }) {
  let step;
  do {
    assertNotAborted(signal);
    step = runTimeSlice(task);
    onProgress?.(step.done ? 1 : step.value);
    if (!step.done) {
      await new Promise(resolve => setTimeout(resolve, 0));
    }
  } while (!step.done);
  return step.value;
}

function runTimeSlice(task) {
  const deadline = Date.now() + TIME_SLICE_MS;
  let step = task.next();
  while (!step.done && Date.now() < deadline) {
    step = task.next();
  }
  return step;
}

function assertNotAborted(signal) {
  if (signal?.aborted) {
    const error = new Error('signal was aborted.');
    error.name = 'AbortError';
    throw error;
  }
}
