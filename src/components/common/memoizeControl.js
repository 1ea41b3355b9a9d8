import { memo } from 'react';
import { useStableCallback } from '../../hooks/useStableCallback';

/**
 * Like `memo`, but a new function in the prop `handlerName` does not re-render `Control`. The Editor
 * renders on every drawn note, and this spares its buttons and their icons.
 */
export function memoizeControl(Control, handlerName) {
  const MemoizedControl = memo(Control);
  return function StableControl(props) {
    const handler = useStableCallback(props[handlerName]);
    return <MemoizedControl {...props} {...{ [handlerName]: handler }} />;
  };
}
