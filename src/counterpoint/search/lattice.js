'worklet';

/**
 * A candidate with the history that the run rule and the consecutive-leaps penalty depend on.
 * @typedef {object} State
 * @property {number} id Index in `Lattice.states`.
 * @property {number} columnIndex
 * @property {number} candidateIndex
 * @property {number} step
 * @property {number} pitch
 * @property {number} runLength
 * @property {boolean} followsLeap
 * @property {{ target: State, weight: number }[]} edges `weight` includes the target's own.
 */

/**
 * @typedef {object} Lattice
 * @property {State[]} states In column order.
 * @property {{ target: State, weight: number }[][]} entryEdges For each column, the edges that
 *   start a path there.
 * @property {{ lowestStep: number, highestStep: number }[]} ranges The widest allowed range under
 *   each step of the graph, ascending.
 */

function getOrAddState(states, column, candidateIndex, runLength, followsLeap) {
  const candidateStates = column.statesByCandidate[candidateIndex];
  for (const state of candidateStates) {
    if (state.runLength === runLength && state.followsLeap === followsLeap) {
      return state;
    }
  }
  const candidate = column.candidates[candidateIndex];
  const addedState = {
    id: states.length,
    columnIndex: column.columnIndex,
    candidateIndex,
    step: candidate.step,
    pitch: candidate.pitch,
    runLength,
    followsLeap,
    edges: [],
  };
  states.push(addedState);
  candidateStates.push(addedState);
  return addedState;
}

function addEdges(graph, states, source, nextColumn) {
  const candidate = graph.columns[source.columnIndex][source.candidateIndex];
  for (const transition of candidate.transitions) {
    const { targetIndex, isLeap } = transition;
    const runLength = transition.extendsRun ? source.runLength + 1 : 1;
    if (runLength <= graph.maxRunLength) {
      const penalty = source.followsLeap && isLeap ? graph.penaltyWeight : 0;
      const targetWeight = nextColumn.candidates[targetIndex].weight;
      source.edges.push({
        target: getOrAddState(
          states,
          nextColumn,
          targetIndex,
          runLength,
          isLeap,
        ),
        weight: transition.weight + targetWeight - penalty,
      });
    }
  }
}

function listRanges(graph) {
  const steps = new Set(graph.columns.flat().map(candidate => candidate.step));
  return Array.from(steps)
    .sort((first, second) => first - second)
    .map(step => ({ lowestStep: step - graph.maxStepSpan, highestStep: step }));
}

/** Expands a graph into states whose edges depend on no earlier state. @returns {Lattice} */
export function buildLattice(graph) {
  const states = [];
  let previousStates = [];
  const entryEdges = graph.columns.map((candidates, columnIndex) => {
    const firstId = states.length;
    const statesByCandidate = candidates.map(() => []);
    const column = { columnIndex, candidates, statesByCandidate };
    const edges = candidates.map((candidate, candidateIndex) => ({
      target: getOrAddState(states, column, candidateIndex, 1, false),
      weight: candidate.weight,
    }));
    for (const source of previousStates) {
      addEdges(graph, states, source, column);
    }
    previousStates = states.slice(firstId);
    return edges;
  });
  return { states, entryEdges, ranges: listRanges(graph) };
}

/** Whether a state lies within `range` and has its column's fixed pitch, if there is one. */
export function isStateAllowed(state, range, fixedPitches) {
  if (state.step < range.lowestStep || state.step > range.highestStep) {
    return false;
  }
  const fixedPitch = fixedPitches[state.columnIndex];
  return fixedPitch === null || fixedPitch === state.pitch;
}
