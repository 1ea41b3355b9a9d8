import { getSteps } from '../music/line';

/** A staff position counts steps up from the bottom line, which is 0. */
export const TOP_LINE_POSITION = 8;
export const MIDDLE_LINE_POSITION = 4;

/**
 * @typedef {object} Clef
 * @property {string} glyphName
 * @property {'G' | 'F'} sign
 * @property {number} line The staff line that the sign marks, from 1 at the bottom.
 * @property {number} octaveChange
 * @property {number} bottomLineStep The sounding step on the bottom line.
 * @property {number} signatureOffset Position of its key signature relative to the treble clef's.
 * @property {number} penalty Steps of overflow that it must save to be chosen.
 */

export const CLEFS = {
  treble: {
    glyphName: 'gClef',
    sign: 'G',
    line: 2,
    octaveChange: 0,
    bottomLineStep: 30,
    signatureOffset: 0,
    penalty: 0,
  },
  bass: {
    glyphName: 'fClef',
    sign: 'F',
    line: 4,
    octaveChange: 0,
    bottomLineStep: 18,
    signatureOffset: -2,
    penalty: 0,
  },
  octaveTreble: {
    glyphName: 'gClef8vb',
    sign: 'G',
    line: 2,
    octaveChange: -1,
    bottomLineStep: 23,
    signatureOffset: 0,
    penalty: 3,
  },
};

/** The `{ lowestStep, highestStep }` of the sounding notes, or `null` if there are none. */
export function getStepRange(notes) {
  const steps = getSteps(notes);
  return steps.length === 0
    ? null
    : { lowestStep: Math.min(...steps), highestStep: Math.max(...steps) };
}

/** The staff position of `step` under `clef`. */
export function getStaffPosition(clef, step) {
  return step - clef.bottomLineStep;
}

/** The steps by which `range` passes the top and the bottom line, as `{ above, below }`. */
export function getOverflow(clef, range) {
  if (range === null) {
    return { above: 0, below: 0 };
  }
  const highestPosition = getStaffPosition(clef, range.highestStep);
  return {
    above: Math.max(highestPosition - TOP_LINE_POSITION, 0),
    below: Math.max(-getStaffPosition(clef, range.lowestStep), 0),
  };
}

/** The larger side of `getOverflow`. */
export function getLargestOverflow(clef, range) {
  const { above, below } = getOverflow(clef, range);
  return Math.max(above, below);
}

/** The clef that keeps `range` nearest to the staff; treble for a `null` range. */
export function chooseClef(range) {
  const getCost = clef => getLargestOverflow(clef, range) + clef.penalty;
  return Object.values(CLEFS).reduce((bestClef, clef) =>
    getCost(clef) < getCost(bestClef) ? clef : bestClef,
  );
}
