'worklet';

/**
 * The start of a path.
 * @typedef {object} Prefix
 * @property {import('./runSearch').Path} path
 * @property {object[]} edges The edges that extend it.
 * @property {number} weight
 * @property {number} bestWeight The exact weight of its best completion.
 * @property {number} lowestStep
 * @property {number} highestStep
 * @property {boolean} isHighestRepeated
 */

function createEmptyPrefix(lattice) {
  return {
    path: '',
    edges: lattice.entryEdges[0],
    weight: 0,
    bestWeight: Infinity,
    lowestStep: Infinity,
    highestStep: -Infinity,
    isHighestRepeated: false,
  };
}

function extendPrefix(prefix, edge, bestWeight) {
  const { candidateIndex, step, edges } = edge.target;
  return {
    path: prefix.path + candidateIndex,
    edges,
    weight: prefix.weight + edge.weight,
    bestWeight,
    lowestStep: Math.min(prefix.lowestStep, step),
    highestStep: Math.max(prefix.highestStep, step),
    isHighestRepeated:
      step === prefix.highestStep ||
      (step < prefix.highestStep && prefix.isHighestRepeated),
  };
}

/** The best weight from `state` to the end after `prefix`, or -Infinity if no path continues. */
function getBestSuffixWeight(tables, prefix, state) {
  const { lowestStep, highestStep, isHighestRepeated } = prefix;
  let bestWeight = -Infinity;
  for (const table of tables) {
    if (table.highestStep < highestStep || table.lowestStep > lowestStep) {
      continue;
    }
    const suffix = table.suffixes[state.id];
    if (suffix === null) {
      continue;
    }
    let weight = suffix.weightBeforeClimax;
    if (table.highestStep === highestStep) {
      weight = isHighestRepeated
        ? suffix.weightAfterRepeat
        : suffix.weightAfterClimax;
    }
    if (weight > bestWeight) {
      bestWeight = weight;
    }
  }
  return bestWeight;
}

function ranksBefore(first, second) {
  return first.bestWeight === second.bestWeight
    ? first.path < second.path
    : first.bestWeight > second.bestWeight;
}

/** Inserts into `queue`, which is sorted worst first, and drops the worst beyond `capacity`. */
function enqueuePrefix(queue, prefix, capacity) {
  let index = queue.length;
  while (index > 0 && ranksBefore(queue[index - 1], prefix)) {
    queue[index] = queue[index - 1];
    index--;
  }
  queue[index] = prefix;
  if (queue.length > capacity) {
    queue.shift();
  }
}

function enqueueExtensions(queue, tables, prefix, capacity) {
  for (const edge of prefix.edges) {
    const suffixWeight = getBestSuffixWeight(tables, prefix, edge.target);
    const bestWeight = prefix.weight + edge.weight + suffixWeight;
    const canRank =
      queue.length < capacity || bestWeight >= queue[0].bestWeight;
    if (canRank && suffixWeight > -Infinity) {
      enqueuePrefix(queue, extendPrefix(prefix, edge, bestWeight), capacity);
    }
  }
}

/**
 * Lists the best paths in rank order: by weight descending, then by path ascending.
 *
 * The search always extends the best prefix. `bestWeight` is exact, so every prefix that it
 * extends is part of a result, however many paths tie, and the queue needs no more entries than
 * there are paths left to find.
 * @param {() => boolean} isPastDeadline Consulted only after a path is found.
 */
export function findBestPaths(lattice, tables, maxPathCount, isPastDeadline) {
  const paths = [];
  const queue = [createEmptyPrefix(lattice)];
  while (queue.length > 0) {
    const prefix = queue.pop();
    if (prefix.path.length < lattice.entryEdges.length) {
      enqueueExtensions(queue, tables, prefix, maxPathCount - paths.length);
      continue;
    }
    paths.push(prefix.path);
    if (queue.length > 0 && isPastDeadline()) {
      return { paths, isBudgetExhausted: true };
    }
  }
  return { paths, isBudgetExhausted: false };
}
