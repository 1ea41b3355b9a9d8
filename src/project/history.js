const MAX_UNDO_COUNT = 200;

/** An undo history whose only state is `present`. */
export function createHistory(present) {
  return { past: [], present, future: [], groupId: null };
}

/** Records a new state. Consecutive states with the same `groupId` form one undo step. */
export function pushState(history, present, groupId = null) {
  const isSameGroup = groupId !== null && groupId === history.groupId;
  const past = isSameGroup
    ? history.past
    : [...history.past, history.present].slice(-MAX_UNDO_COUNT);
  return { past, present, future: [], groupId };
}

/** Steps back, or returns `history` itself at the oldest state. */
export function undoState(history) {
  const { past, present, future } = history;
  if (past.length === 0) {
    return history;
  }
  return {
    past: past.slice(0, -1),
    present: past.at(-1),
    future: [present, ...future],
    groupId: null,
  };
}

/** Steps forward, or returns `history` itself at the newest state. */
export function redoState(history) {
  const { past, present, future } = history;
  if (future.length === 0) {
    return history;
  }
  return {
    past: [...past, present],
    present: future[0],
    future: future.slice(1),
    groupId: null,
  };
}
