import { clamp } from '../music/math';
import { MAX_DIAL_VALUE } from '../project/projectLimits';
import { isImperfect } from './dyad';
import { findPenalties } from './findPenalties';
import { createMotions, isContraryOrOblique, isStep } from './motion';

/** What each soft penalty deducts from the score. */
export const PENALTY_COST = 0.02;

/**
 * The score formula multiplied by `denominator`, so that every term is an integer and equal
 * scores compare equal.
 * @typedef {object} ScoreWeights
 * @property {number} denominator The weight of a score of 1.
 * @property {number} base Earned by every line.
 * @property {number} imperfect Earned by each 3rd or 6th.
 * @property {number} contraryOblique Earned by each contrary or oblique motion.
 * @property {number} step Earned by each step of the counter-line.
 * @property {number} penalty Deducted for each soft penalty.
 */

/** @returns {ScoreWeights} */
export function getScoreWeights(project, noteCount, motionCount) {
  const { consonanceDial, independenceDial } = project;
  const noteDivisor = Math.max(noteCount, 1);
  const motionDivisor = Math.max(motionCount, 1);
  const denominator = 4 * MAX_DIAL_VALUE * noteDivisor * motionDivisor;
  return {
    denominator,
    base: (MAX_DIAL_VALUE - consonanceDial) * noteDivisor * motionDivisor,
    imperfect: 2 * consonanceDial * motionDivisor,
    contraryOblique: 2 * independenceDial * noteDivisor,
    step: 2 * (MAX_DIAL_VALUE - independenceDial) * noteDivisor,
    penalty: Math.round(PENALTY_COST * denominator),
  };
}

function countMatches(items, isMatch) {
  let matchCount = 0;
  for (const item of items) {
    if (isMatch(item)) {
      matchCount++;
    }
  }
  return matchCount;
}

function getRatio(count, totalCount) {
  return totalCount === 0 ? 0 : count / totalCount;
}

/**
 * Scores the line that `dyads` hold. `score` is `consonance + independence - penalty` of
 * `scoreTerms`, clamped to the range from 0 to 1.
 */
export function scoreLine(project, dyads) {
  const motions = createMotions(dyads);
  const penalties = findPenalties(dyads, motions);
  const imperfectCount = countMatches(dyads, isImperfect);
  const contraryObliqueCount = countMatches(motions, isContraryOrOblique);
  const stepCount = countMatches(motions, motion =>
    isStep(motion.counterDelta),
  );

  const weights = getScoreWeights(project, dyads.length, motions.length);
  const consonance = weights.base + weights.imperfect * imperfectCount;
  const independence =
    weights.contraryOblique * contraryObliqueCount + weights.step * stepCount;
  const penalty = weights.penalty * penalties.length;
  const { denominator } = weights;

  return {
    score: clamp((consonance + independence - penalty) / denominator, 0, 1),
    penalties,
    ratios: {
      imperfectRatio: getRatio(imperfectCount, dyads.length),
      contraryObliqueRatio: getRatio(contraryObliqueCount, motions.length),
      stepRatio: getRatio(stepCount, motions.length),
    },
    scoreTerms: {
      consonance: consonance / denominator,
      independence: independence / denominator,
      penalty: penalty / denominator,
    },
  };
}
