export const RETRY_DELAY_MS = 5000;

/**
 * Runs writes and removals one at a time, in order. Only the latest value of a key is written, and
 * a value whose write fails stays pending and is retried every `RETRY_DELAY_MS`.
 * @param {object} options
 * @param {(value: any) => Promise<void>} options.writeValue
 * @param {(key: string) => Promise<void>} [options.removeValue] Required by `remove`.
 * @param {(key: string) => void} options.onFailure Called once when the writes of a key start to fail.
 * @param {(key: string) => void} [options.onRecovery] Called when such a key is written.
 */
export function createSaveQueue({
  writeValue,
  removeValue,
  onFailure,
  onRecovery,
}) {
  const pendingValues = new Map();
  const failedKeys = new Set();
  let lastOperation = Promise.resolve();
  let retryTimeoutId;

  function enqueueOperation(operation) {
    lastOperation = lastOperation.then(operation, operation);
    return lastOperation;
  }

  async function writePendingValue(key) {
    const value = pendingValues.get(key);
    try {
      await writeValue(value);
    } catch {
      if (!failedKeys.has(key)) {
        failedKeys.add(key);
        onFailure(key);
      }
      return;
    }
    if (pendingValues.get(key) === value) {
      pendingValues.delete(key);
    }
    if (failedKeys.delete(key)) {
      onRecovery?.(key);
    }
  }

  async function writePendingValues() {
    cancelRetry();
    for (const key of Array.from(pendingValues.keys())) {
      await writePendingValue(key);
    }
    if (failedKeys.size > 0) {
      retryTimeoutId = setTimeout(flush, RETRY_DELAY_MS);
    }
  }

  /** Starts to write `value` in the background. */
  function save(key, value) {
    pendingValues.set(key, value);
    flush();
  }

  /** Removes the stored value, then drops the pending one. Rejects, dropping nothing, on failure. */
  function remove(key) {
    return enqueueOperation(async () => {
      await removeValue(key);
      pendingValues.delete(key);
      failedKeys.delete(key);
    });
  }

  /** Resolves once a write of every pending value has been attempted. */
  function flush() {
    return enqueueOperation(writePendingValues);
  }

  function cancelRetry() {
    clearTimeout(retryTimeoutId);
  }

  function getFailedKeys() {
    return Array.from(failedKeys);
  }

  return { save, remove, flush, cancelRetry, getFailedKeys };
}
