'worklet';

import { isStateAllowed } from './lattice';

/**
 * For each of `startIndexes`, the first column that no path from that column can enter, or the
 * column count if a path reaches the end.
 */
function findStopIndexes(lattice, fixedPitches, startIndexes) {
  const columnCount = fixedPitches.length;

  // Depth-first. `cache` holds the stop index of each visited state, and 0 for the others.
  function followEdges(edges, columnIndex, range, cache) {
    let stopIndex = columnIndex;
    for (const { target } of edges) {
      if (
        cache[target.id] === 0 &&
        isStateAllowed(target, range, fixedPitches)
      ) {
        cache[target.id] = followEdges(
          target.edges,
          columnIndex + 1,
          range,
          cache,
        );
      }
      if (cache[target.id] > stopIndex) {
        stopIndex = cache[target.id];
      }
      if (stopIndex === columnCount) {
        break;
      }
    }
    return stopIndex;
  }

  const caches = lattice.ranges.map(
    () => new Uint8Array(lattice.states.length),
  );
  return startIndexes.map(startIndex => {
    const edges = lattice.entryEdges[startIndex];
    let furthestIndex = startIndex;
    lattice.ranges.forEach((range, rangeIndex) => {
      if (furthestIndex < columnCount) {
        furthestIndex = Math.max(
          furthestIndex,
          followEdges(edges, startIndex, range, caches[rangeIndex]),
        );
      }
    });
    return furthestIndex;
  });
}

function replacePitch(pitches, columnIndex, pitch) {
  const replacedPitches = pitches.slice();
  replacedPitches[columnIndex] = pitch;
  return replacedPitches;
}

/** Whether a valid path has all the non-null `fixedPitches`. */
export function hasPath(lattice, fixedPitches) {
  return findStopIndexes(lattice, fixedPitches, [0])[0] === fixedPitches.length;
}

/**
 * The pitches that a valid path has in one column, given the other columns' `fixedPitches`. The
 * column is the first of `columnIndexes` that has any.
 * @returns {{ columnIndex: number, pitch: number }[]}
 */
export function findViablePitches(lattice, fixedPitches, columnIndexes) {
  const isViable = (index, pitch) =>
    hasPath(lattice, replacePitch(fixedPitches, index, pitch));
  const columnIndex = columnIndexes.find(index => isViable(index, null));
  if (columnIndex === undefined) {
    return [];
  }
  return lattice.entryEdges[columnIndex]
    .map(edge => ({ columnIndex, pitch: edge.target.pitch }))
    .filter(({ pitch }) => isViable(columnIndex, pitch));
}

/** The shortest run of columns that no path crosses, the earliest among equals; `[]` if none. */
export function findImpassableColumns(lattice, fixedPitches) {
  const columnIndexes = lattice.entryEdges.map((_, index) => index);
  const stopIndexes = findStopIndexes(lattice, fixedPitches, columnIndexes);
  let shortestRun = [];
  stopIndexes.forEach((stopIndex, startIndex) => {
    const run = columnIndexes.slice(startIndex, stopIndex + 1);
    const isShortest =
      shortestRun.length === 0 || run.length < shortestRun.length;
    if (stopIndex < columnIndexes.length && isShortest) {
      shortestRun = run;
    }
  });
  return shortestRun;
}

/**
 * The columns of a minimal subset of `fixedPitches` that no path has: without any one of them,
 * a path has the others. Requires that no path has all of `fixedPitches`.
 */
export function findConflictingColumns(lattice, fixedPitches) {
  const columnIndexes = [];
  const impassableIndexes = findImpassableColumns(lattice, fixedPitches);
  let conflictingPitches = fixedPitches.map((pitch, index) =>
    impassableIndexes.includes(index) ? pitch : null,
  );
  for (const columnIndex of impassableIndexes) {
    if (fixedPitches[columnIndex] === null) {
      continue;
    }
    const otherPitches = replacePitch(conflictingPitches, columnIndex, null);
    if (hasPath(lattice, otherPitches)) {
      columnIndexes.push(columnIndex);
    } else {
      conflictingPitches = otherPitches;
    }
  }
  return columnIndexes;
}
