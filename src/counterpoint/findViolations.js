import { getIntervalNumber } from '../music/interval';
import { getSlotIndexes } from './dyad';
import { findImperfectRuns } from './findImperfectRuns';
import { createMotion, createMotions } from './motion';
import {
  DYAD_RULES,
  MAX_IMPERFECT_RUN_LENGTH,
  MAX_RANGE_INTERVAL,
  MOTION_RULES,
  isClosingInterval,
  isClosingMotion,
  isMissingFicta,
  isOutsidePitchLimits,
  isOutsideScale,
} from './rules';

function createViolation(ruleId, dyads) {
  return { ruleId, slotIndexes: getSlotIndexes(dyads) };
}

function findDyadViolations(context, dyad) {
  return DYAD_RULES.filter(rule => rule.isBroken(dyad, context)).map(rule =>
    createViolation(rule.ruleId, [dyad]),
  );
}

function findMotionViolations(context, motion) {
  return MOTION_RULES.filter(rule => rule.isBroken(motion, context)).map(rule =>
    createViolation(rule.ruleId, [motion.from, motion.to]),
  );
}

function findRunViolations(motions) {
  return findImperfectRuns(motions)
    .filter(run => run.length > MAX_IMPERFECT_RUN_LENGTH)
    .map(run => createViolation('imperfectRun', run));
}

function findCadenceViolations(context, dyads) {
  const last = dyads.find(dyad => dyad.slotIndex === context.lastIndex);
  const penultimate = dyads.find(
    dyad => dyad.slotIndex === context.penultimateIndex,
  );
  if (last && !isClosingInterval(last)) {
    return [createViolation('cadence', [last])];
  }
  if (
    penultimate &&
    last &&
    !isClosingMotion(createMotion(penultimate, last))
  ) {
    return [createViolation('cadence', [penultimate, last])];
  }
  if (penultimate && isMissingFicta(penultimate, context)) {
    return [createViolation('cadence', [penultimate])];
  }
  return [];
}

function findRangeViolations(dyads) {
  const dyadsOutsideLimits = dyads.filter(isOutsidePitchLimits);
  if (dyadsOutsideLimits.length > 0) {
    return [createViolation('pitchRange', dyadsOutsideLimits)];
  }
  const notes = dyads
    .map(dyad => dyad.counterNote)
    .sort((first, second) => first.step - second.step);
  const lowest = notes[0];
  const highest = notes.at(-1);
  if (!lowest || getIntervalNumber(lowest, highest) <= MAX_RANGE_INTERVAL) {
    return [];
  }
  const extremeDyads = dyads.filter(({ counterNote }) =>
    [lowest.step, highest.step].includes(counterNote.step),
  );
  return [createViolation('pitchRange', extremeDyads)];
}

/**
 * The hard rules that `writtenDyads` break, ordered by first slot. A note outside the scale
 * breaks `scaleMembership` only: the other rules treat its slot as unwritten.
 * @returns {{ ruleId: string, slotIndexes: number[] }[]}
 */
export function findViolations(context, writtenDyads) {
  const chromaticDyads = writtenDyads.filter(dyad =>
    isOutsideScale(dyad, context),
  );
  const dyads = writtenDyads.filter(dyad => !chromaticDyads.includes(dyad));
  const motions = createMotions(dyads);
  return [
    ...chromaticDyads.map(dyad => createViolation('scaleMembership', [dyad])),
    ...dyads.flatMap(dyad => findDyadViolations(context, dyad)),
    ...motions.flatMap(motion => findMotionViolations(context, motion)),
    ...findRunViolations(motions),
    ...findCadenceViolations(context, dyads),
    ...findRangeViolations(dyads),
  ].sort((first, second) => first.slotIndexes[0] - second.slotIndexes[0]);
}
