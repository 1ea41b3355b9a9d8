import { useEffect, useState } from 'react';

/** Whether `value` has been the same, and not `null`, for `delayMs`. */
export function useHasSettled(value, delayMs) {
  const [settledValue, setSettledValue] = useState(null);

  useEffect(() => {
    if (value === null) {
      return undefined;
    }
    const timeoutId = setTimeout(() => setSettledValue(value), delayMs);
    return () => {
      clearTimeout(timeoutId);
      setSettledValue(null);
    };
  }, [value, delayMs]);

  return value !== null && settledValue === value;
}
