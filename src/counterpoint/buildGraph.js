import { createDyad, isImperfect } from './dyad';
import { getExpectedNote } from './melodyContext';
import {
  createMotion,
  isAdjacent,
  isContraryOrOblique,
  isLeap,
  isRepeat,
  isStep,
} from './motion';
import {
  DYAD_RULES,
  MAX_IMPERFECT_RUN_LENGTH,
  MAX_RANGE_INTERVAL,
  MAX_SPACING_INTERVAL,
  MOTION_RULES,
  extendsImperfectRun,
  isClosingInterval,
  isClosingMotion,
  isOutsidePitchLimits,
} from './rules';
import { getScoreWeights } from './score';

function breaksAnyRule(rules, dyadOrMotion, context) {
  for (const rule of rules) {
    if (rule.isBroken(dyadOrMotion, context)) {
      return true;
    }
  }
  return false;
}

function isValidDyad(context, dyad) {
  return (
    !breaksAnyRule(DYAD_RULES, dyad, context) &&
    !isOutsidePitchLimits(dyad) &&
    (dyad.slotIndex !== context.lastIndex || isClosingInterval(dyad))
  );
}

/** The dyads that the rules allow in one slot, lowest counter note first. */
function findValidDyads(context, slotIndex) {
  const melodyStep = context.melodyNotes[slotIndex].step;
  const maxDistance = MAX_SPACING_INTERVAL - 1;
  const lowestStep = context.isAbove ? melodyStep : melodyStep - maxDistance;
  const dyads = [];
  for (let step = lowestStep; step <= lowestStep + maxDistance; step++) {
    const note = getExpectedNote(context, slotIndex, step);
    const dyad = createDyad(context, slotIndex, note);
    if (isValidDyad(context, dyad)) {
      dyads.push(dyad);
    }
  }
  return dyads;
}

function getMotionWeight(weights, motion) {
  return (
    (isContraryOrOblique(motion) ? weights.contraryOblique : 0) +
    (isStep(motion.counterDelta) ? weights.step : 0) -
    (isRepeat(motion.counterDelta) ? weights.penalty : 0)
  );
}

/** Returns `null` if a rule forbids the motion. Only the cadence applies across a rest. */
function createTransition(context, weights, motion, targetIndex) {
  const { from, to } = motion;
  if (to.slotIndex === context.lastIndex && !isClosingMotion(motion)) {
    return null;
  }
  if (!isAdjacent(from.slotIndex, to.slotIndex)) {
    return { targetIndex, weight: 0, isLeap: false, extendsRun: false };
  }
  if (breaksAnyRule(MOTION_RULES, motion, context)) {
    return null;
  }
  return {
    targetIndex,
    weight: getMotionWeight(weights, motion),
    isLeap: isLeap(motion.counterDelta),
    extendsRun: extendsImperfectRun(motion),
  };
}

function createCandidate(context, weights, dyad, nextDyads) {
  const transitions = [];
  for (let targetIndex = 0; targetIndex < nextDyads.length; targetIndex++) {
    const motion = createMotion(dyad, nextDyads[targetIndex]);
    const transition = createTransition(context, weights, motion, targetIndex);
    if (transition) {
      transitions.push(transition);
    }
  }
  return {
    step: dyad.counterNote.step,
    pitch: dyad.counterNote.pitch,
    weight: isImperfect(dyad) ? weights.imperfect : 0,
    transitions,
  };
}

function countMotions(soundingIndexes) {
  return soundingIndexes.filter((slotIndex, index) =>
    isAdjacent(slotIndex, soundingIndexes[index + 1]),
  ).length;
}

/**
 * Evaluates the rules and the score into the plain data that the search reads.
 * `dyadColumns` holds the dyad of each candidate in `graph.columns`, at the same indexes.
 * @returns {{
 *   graph: import('./search/runSearch').Graph,
 *   dyadColumns: import('./dyad').Dyad[][],
 *   weights: import('./score').ScoreWeights,
 * }}
 */
export function buildGraph(project, context) {
  const { soundingIndexes } = context;
  const weights = getScoreWeights(
    project,
    soundingIndexes.length,
    countMotions(soundingIndexes),
  );
  const dyadColumns = soundingIndexes.map(slotIndex =>
    findValidDyads(context, slotIndex),
  );
  const columns = dyadColumns.map((dyads, columnIndex) => {
    const nextDyads = dyadColumns[columnIndex + 1] ?? [];
    return dyads.map(dyad =>
      createCandidate(context, weights, dyad, nextDyads),
    );
  });
  const graph = {
    columns,
    maxRunLength: MAX_IMPERFECT_RUN_LENGTH,
    maxStepSpan: MAX_RANGE_INTERVAL - 1,
    penaltyWeight: weights.penalty,
  };
  return { graph, dyadColumns, weights };
}

/** The dyads along a path that the search returned. */
export function getPathDyads(dyadColumns, path) {
  return dyadColumns.map(
    (dyads, columnIndex) => dyads[Number(path[columnIndex])],
  );
}

/** The entry of `pitches` for each column of the graph, which omits the melody's rests. */
export function getColumnPitches(context, pitches) {
  return context.soundingIndexes.map(slotIndex => pitches[slotIndex] ?? null);
}
