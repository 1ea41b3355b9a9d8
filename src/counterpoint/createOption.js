import { createEmptyLine, formatLineKey } from '../music/line';
import { createDyads } from './dyad';
import { createMelodyContext } from './melodyContext';
import { scoreLine } from './score';

/**
 * @typedef {object} Option
 * @property {string} key The pitches joined by `formatLineKey`.
 * @property {import('../music/line').Line} pitches One entry for each slot of the melody.
 * @property {number} score From 0 to 1.
 * @property {number} rank 1 for the best line.
 * @property {string[]} penalties One penalty id for each deduction.
 */

/** The option of the line that `dyads` hold. @returns {Option} */
export function createOptionFromDyads(project, dyads, rank) {
  const pitches = createEmptyLine(project.melody.length);
  for (const { slotIndex, counterNote } of dyads) {
    pitches[slotIndex] = counterNote.pitch;
  }
  const { score, penalties } = scoreLine(project, dyads);
  return {
    key: formatLineKey(pitches),
    pitches,
    score,
    rank,
    penalties: penalties.map(penalty => penalty.penaltyId),
  };
}

/** The option of any valid line, resized to the melody. @returns {Option} */
export function createOption(project, pitches, rank) {
  const dyads = createDyads(createMelodyContext(project), pitches);
  return createOptionFromDyads(project, dyads, rank);
}
