'worklet';

import { isStateAllowed } from './lattice';

/**
 * Summarizes the paths from one state to the last column, for lines whose highest step (the
 * climax) is the top of one range. Each value depends on how often the climax precedes the state.
 * @typedef {object} Suffix
 * @property {number} weightBeforeClimax Best weight if it has not occurred.
 * @property {number} weightAfterClimax Best weight if it has occurred once.
 * @property {number} weightAfterRepeat Best weight if it has occurred more than once.
 * @property {number} countBeforeClimax Number of paths if it has not occurred.
 * @property {number} countAfterClimax Number of paths if it has.
 */

/**
 * @typedef {object} SuffixTable
 * @property {number} lowestStep
 * @property {number} highestStep
 * @property {(Suffix | null)[]} suffixes By state id; `null` where no path continues.
 */

/** The suffix past the last column, which requires a climax and charges for a repeated one. */
function createEmptySuffix(penaltyWeight) {
  return {
    weightBeforeClimax: -Infinity,
    weightAfterClimax: 0,
    weightAfterRepeat: -penaltyWeight,
    countBeforeClimax: 0,
    countAfterClimax: 1,
  };
}

function mergeSuffixes(edges, suffixes) {
  let weightBeforeClimax = -Infinity;
  let weightAfterClimax = -Infinity;
  let weightAfterRepeat = -Infinity;
  let countBeforeClimax = 0;
  let countAfterClimax = 0;
  for (const { target, weight } of edges) {
    const suffix = suffixes[target.id];
    if (suffix === null) {
      continue;
    }
    // This is the innermost loop, and Hermes does not inline `Math.max`.
    if (weight + suffix.weightBeforeClimax > weightBeforeClimax) {
      weightBeforeClimax = weight + suffix.weightBeforeClimax;
    }
    if (weight + suffix.weightAfterClimax > weightAfterClimax) {
      weightAfterClimax = weight + suffix.weightAfterClimax;
    }
    if (weight + suffix.weightAfterRepeat > weightAfterRepeat) {
      weightAfterRepeat = weight + suffix.weightAfterRepeat;
    }
    countBeforeClimax += suffix.countBeforeClimax;
    countAfterClimax += suffix.countAfterClimax;
  }
  if (countAfterClimax === 0) {
    return null;
  }
  return {
    weightBeforeClimax,
    weightAfterClimax,
    weightAfterRepeat,
    countBeforeClimax,
    countAfterClimax,
  };
}

function prependClimax(suffix) {
  return {
    weightBeforeClimax: suffix.weightAfterClimax,
    weightAfterClimax: suffix.weightAfterRepeat,
    weightAfterRepeat: suffix.weightAfterRepeat,
    countBeforeClimax: suffix.countAfterClimax,
    countAfterClimax: suffix.countAfterClimax,
  };
}

function buildSuffixTable(graph, states, range, fixedPitches) {
  const { lowestStep, highestStep } = range;
  const lastColumnIndex = graph.columns.length - 1;
  const suffixes = new Array(states.length).fill(null);
  for (let id = states.length - 1; id >= 0; id--) {
    const state = states[id];
    if (isStateAllowed(state, range, fixedPitches)) {
      const suffix =
        state.columnIndex === lastColumnIndex
          ? createEmptySuffix(graph.penaltyWeight)
          : mergeSuffixes(state.edges, suffixes);
      suffixes[id] =
        suffix && state.step === highestStep ? prependClimax(suffix) : suffix;
    }
  }
  return { lowestStep, highestStep, suffixes };
}

function overlapsEveryColumn(graph, range) {
  return graph.columns.every(
    candidates =>
      candidates.length > 0 &&
      candidates[0].step <= range.highestStep &&
      candidates[candidates.length - 1].step >= range.lowestStep,
  );
}

/**
 * One table for each possible climax. Fixing the climax makes the range rule and the
 * repeated-climax penalty local, and every path belongs to exactly one table.
 * @returns {SuffixTable[]}
 */
export function buildSuffixTables(graph, lattice, fixedPitches) {
  return lattice.ranges
    .filter(range => overlapsEveryColumn(graph, range))
    .map(range => buildSuffixTable(graph, lattice.states, range, fixedPitches));
}

/** The number of valid paths from the first column to the last. */
export function countPaths(lattice, tables) {
  let pathCount = 0;
  for (const table of tables) {
    for (const edge of lattice.entryEdges[0]) {
      const suffix = table.suffixes[edge.target.id];
      pathCount += suffix === null ? 0 : suffix.countBeforeClimax;
    }
  }
  return pathCount;
}
