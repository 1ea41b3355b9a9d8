import { createDyads } from './dyad';
import { findViolations } from './findViolations';
import { createMelodyContext } from './melodyContext';
import { scoreLine } from './score';

/**
 * @typedef {object} LineAnalysis
 * @property {{ ruleId: string, slotIndexes: number[] }[]} violations
 * @property {boolean} isComplete Whether every melody note has a counter note.
 * @property {number} score From 0 to 1, over the written notes.
 * @property {{ penaltyId: string, slotIndexes: number[] }[]} penalties
 * @property {{ imperfectRatio: number, contraryObliqueRatio: number, stepRatio: number }} ratios
 * @property {{ consonance: number, independence: number, penalty: number }} scoreTerms
 */

/**
 * Checks and scores a counter-line, which may be partial or chromatic.
 * @param {import('../music/line').Line} pitches A pitch under a melody rest is ignored.
 * @returns {LineAnalysis}
 */
export function analyzeLine(project, pitches) {
  const context = createMelodyContext(project);
  const dyads = createDyads(context, pitches);
  return {
    violations: findViolations(context, dyads),
    isComplete: dyads.length === context.soundingIndexes.length,
    ...scoreLine(project, dyads),
  };
}
