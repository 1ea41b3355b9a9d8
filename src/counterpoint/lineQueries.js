import { getPitches } from '../music/line';
import { buildGraph, getColumnPitches, getPathDyads } from './buildGraph';
import { createOptionFromDyads } from './createOption';
import { listHintSlots } from './listHintSlots';
import { createMelodyContext } from './melodyContext';
import { findMelodyFault } from './melodyFault';
import { createResolvedQuery } from './query';
import { SEARCH_BUDGET_MS } from './solveCounterpoint';

/** Exceeds the difference between any two unclamped scores, so a kept note always wins. */
const KEPT_NOTE_SCORE = 4;

const NO_CORRECTION = { option: null, changedSlotIndexes: [] };

/**
 * The query for the `{ index, pitch }` choices in one slot from which `pitches` can be completed.
 * Without `slotIndex`, it takes the first slot that needs a hint and has a choice. The result is
 * empty if no change to one note is enough.
 * @returns {import('./query').Query}
 */
export function createHintQuery(project, pitches, slotIndex) {
  const context = createMelodyContext(project);
  const { soundingIndexes } = context;
  const slotIndexes =
    slotIndex === undefined ? listHintSlots(project, pitches) : [slotIndex];
  const columnIndexes = slotIndexes.map(index =>
    soundingIndexes.indexOf(index),
  );
  if (findMelodyFault(context) || columnIndexes.includes(-1)) {
    return createResolvedQuery([]);
  }
  const request = {
    type: 'viablePitches',
    graph: buildGraph(project, context).graph,
    fixedPitches: getColumnPitches(context, pitches),
    columnIndexes,
  };
  const getResult = choices =>
    choices.map(({ columnIndex, pitch }) => ({
      index: soundingIndexes[columnIndex],
      pitch,
    }));
  return { request, getResult };
}

/**
 * The query for the pitches of slot `slotIndex`, ascending, through which a valid line passes
 * that has the non-null `fixedPitches` in the other slots.
 * @returns {import('./query').Query}
 */
export function createViablePitchesQuery(project, fixedPitches, slotIndex) {
  const { request, getResult } = createHintQuery(
    project,
    fixedPitches,
    slotIndex,
  );
  return { request, getResult: response => getPitches(getResult(response)) };
}

/**
 * The query for whether a valid line has all the non-null `pitches`.
 * @returns {import('./query').Query}
 */
export function createCompletionQuery(project, pitches) {
  const context = createMelodyContext(project);
  if (findMelodyFault(context)) {
    return createResolvedQuery(false);
  }
  const request = {
    type: 'hasPath',
    graph: buildGraph(project, context).graph,
    fixedPitches: getColumnPitches(context, pitches),
  };
  return { request, getResult: hasPath => hasPath };
}

function addPitchBonus(graph, columnPitches, bonusWeight) {
  const columns = graph.columns.map((candidates, columnIndex) =>
    candidates.map(candidate =>
      candidate.pitch === columnPitches[columnIndex]
        ? { ...candidate, weight: candidate.weight + bonusWeight }
        : candidate,
    ),
  );
  return { ...graph, columns };
}

/**
 * The query for `{ option, changedSlotIndexes }`: the valid line that keeps the most of `pitches`,
 * the best-scoring among equals, with rank 0. A filled unwritten slot counts as changed.
 * `option` is `null` if the melody has no valid line.
 * @returns {import('./query').Query}
 */
export function createCorrectionQuery(project, pitches) {
  const context = createMelodyContext(project);
  if (findMelodyFault(context)) {
    return createResolvedQuery(NO_CORRECTION);
  }
  const { graph, dyadColumns, weights } = buildGraph(project, context);

  function getResult({ paths }) {
    if (paths.length === 0) {
      return NO_CORRECTION;
    }
    const dyads = getPathDyads(dyadColumns, paths[0]);
    const option = createOptionFromDyads(project, dyads, 0);
    const changedSlotIndexes = context.soundingIndexes.filter(
      slotIndex => option.pitches[slotIndex] !== pitches[slotIndex],
    );
    return { option, changedSlotIndexes };
  }

  const request = {
    type: 'bestPaths',
    graph: addPitchBonus(
      graph,
      getColumnPitches(context, pitches),
      KEPT_NOTE_SCORE * weights.denominator,
    ),
    fixedPitches: getColumnPitches(context, []),
    maxPathCount: 1,
    budgetMs: SEARCH_BUDGET_MS,
  };
  return { request, getResult };
}
