import { useCallback, useEffect, useState } from 'react';
import { useStableCallback } from './useStableCallback';

const PENDING_OUTCOME = { queryKey: null, value: null, hasFailed: false };

/**
 * Calls `runQuery(signal)` whenever `queryKey` changes to a value other than `null`. The outcome of
 * an earlier key is never returned.
 * @returns {{ value: any, hasFailed: boolean, retry: () => void }} `value` is `null` while pending.
 */
export function useAsyncQuery(queryKey, runQuery) {
  const [outcome, setOutcome] = useState(PENDING_OUTCOME);
  const [attemptCount, setAttemptCount] = useState(0);
  const runLatestQuery = useStableCallback(runQuery);

  useEffect(() => {
    if (queryKey === null) {
      return undefined;
    }
    const controller = new AbortController();
    const storeOutcome = (value, hasFailed) => {
      if (!controller.signal.aborted) {
        setOutcome({ queryKey, value, hasFailed });
      }
    };
    runLatestQuery(controller.signal).then(
      value => storeOutcome(value, false),
      () => storeOutcome(null, true),
    );
    return () => controller.abort();
  }, [queryKey, attemptCount, runLatestQuery]);

  const retry = useCallback(() => {
    setOutcome(PENDING_OUTCOME);
    setAttemptCount(count => count + 1);
  }, []);

  const { value, hasFailed } =
    outcome.queryKey === queryKey ? outcome : PENDING_OUTCOME;
  return { value, hasFailed, retry };
}
