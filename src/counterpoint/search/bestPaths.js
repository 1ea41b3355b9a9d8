'worklet';

/**
 * The start of a path.
 * @typedef {object} Prefix
 * @property {import('./runSearch').Path} path
 * @property {object[]} edges The edges that extend it.
 * @property {number} weight
 * @property {number} bestWeight The exact weight of its best completion.
 * @property {number} highestStep
 * @property {boolean} isHighestRepeated
 * @property {import('./suffixTables').SuffixTable[]} tables Those whose range contains all its
 *   steps, ascending.
 */

function createEmptyPrefix(lattice, tables) {
  return {
    path: '',
    edges: lattice.entryEdges[0],
    weight: 0,
    bestWeight: Infinity,
    highestStep: -Infinity,
    isHighestRepeated: false,
    tables,
  };
}

function filterTablesByStep(tables, step) {
  const isInEveryRange =
    step <= tables[0].highestStep &&
    step >= tables[tables.length - 1].lowestStep;
  return isInEveryRange
    ? tables
    : tables.filter(
        table => step >= table.lowestStep && step <= table.highestStep,
      );
}

function extendPrefix(prefix, edge, bestWeight) {
  const { candidateIndex, step, edges } = edge.target;
  const isNewHighest = step > prefix.highestStep;
  return {
    path: prefix.path + candidateIndex,
    edges,
    weight: prefix.weight + edge.weight,
    bestWeight,
    highestStep: isNewHighest ? step : prefix.highestStep,
    isHighestRepeated:
      !isNewHighest &&
      (prefix.isHighestRepeated || step === prefix.highestStep),
    tables: filterTablesByStep(prefix.tables, step),
  };
}

/** The best weight of a path that continues `prefix` by `edge`, or -Infinity if there is none. */
function getBestWeight(prefix, edge) {
  const stateId = edge.target.id;
  let bestSuffixWeight = -Infinity;
  for (const table of prefix.tables) {
    const suffix = table.suffixes[stateId];
    if (suffix === null) {
      continue;
    }
    let suffixWeight = suffix.weightBeforeClimax;
    if (table.highestStep === prefix.highestStep) {
      suffixWeight = prefix.isHighestRepeated
        ? suffix.weightAfterRepeat
        : suffix.weightAfterClimax;
    }
    if (suffixWeight > bestSuffixWeight) {
      bestSuffixWeight = suffixWeight;
    }
  }
  return prefix.weight + edge.weight + bestSuffixWeight;
}

function ranksBefore(first, second) {
  return first.bestWeight === second.bestWeight
    ? first.path < second.path
    : first.bestWeight > second.bestWeight;
}

function canEnterQueue(queue, bestWeight, capacity) {
  return queue.length < capacity
    ? bestWeight > -Infinity
    : capacity > 0 && bestWeight >= queue[capacity - 1].bestWeight;
}

/** Inserts into `queue`, which is sorted best first, and drops the worst beyond `capacity`. */
function enqueuePrefix(queue, prefix, capacity) {
  let index = queue.length;
  while (index > 0 && ranksBefore(prefix, queue[index - 1])) {
    queue[index] = queue[index - 1];
    index--;
  }
  queue[index] = prefix;
  if (queue.length > capacity) {
    queue.pop();
  }
}

/** Returns the best extension of `prefix`, and enqueues those of the others that can still rank. */
function branchPrefix(prefix, queue, capacity) {
  let bestExtension = null;
  for (const edge of prefix.edges) {
    const bestWeight = getBestWeight(prefix, edge);
    if (bestExtension === null && bestWeight === prefix.bestWeight) {
      bestExtension = extendPrefix(prefix, edge, bestWeight);
    } else if (canEnterQueue(queue, bestWeight, capacity)) {
      enqueuePrefix(queue, extendPrefix(prefix, edge, bestWeight), capacity);
    }
  }
  return bestExtension;
}

/**
 * Lists the best paths in rank order: by weight descending, then by path ascending.
 *
 * Each path is the best completion of the best queued prefix. `bestWeight` is exact, so the search
 * meets no dead end, however many paths tie, and the queue needs no more entries than there are
 * paths left to find.
 * @param {() => boolean} isPastDeadline Consulted only after a path is found.
 */
export function findBestPaths(lattice, tables, maxPathCount, isPastDeadline) {
  const paths = [];
  const queue = [];
  // No extension matches the empty prefix's infinite `bestWeight`, so this enqueues them all.
  branchPrefix(createEmptyPrefix(lattice, tables), queue, maxPathCount);
  while (queue.length > 0) {
    let prefix = queue.shift();
    while (prefix.edges.length > 0) {
      prefix = branchPrefix(prefix, queue, maxPathCount - paths.length - 1);
    }
    paths.push(prefix.path);
    if (isPastDeadline()) {
      break;
    }
  }
  return { paths, isBudgetExhausted: queue.length > 0 };
}
