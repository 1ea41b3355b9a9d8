import { CLEFS, chooseClef, getLargestOverflow, getOverflow } from './clefs';

/** Steps between the voices: typically a 3rd to a 10th, and at most a unison to a 12th. */
const TYPICAL_DISTANCE = { nearest: 2, farthest: 9 };
const VALID_DISTANCE = { nearest: 0, farthest: 11 };

/** The overflow, in steps, of the farthest note that has two ledger lines. */
const MAX_DEFAULT_OVERFLOW = 5;

function getCounterRange(melodyRange, position, { nearest, farthest }) {
  if (melodyRange === null) {
    return null;
  }
  const { lowestStep, highestStep } = melodyRange;
  return position === 'above'
    ? { lowestStep: lowestStep + nearest, highestStep: highestStep + farthest }
    : { lowestStep: lowestStep - farthest, highestStep: highestStep - nearest };
}

function getDefaultClef(melodyRange, position) {
  return chooseClef(getCounterRange(melodyRange, position, TYPICAL_DISTANCE));
}

/**
 * The clef of the counter staff. The options of one melody share a default clef, so that they can
 * be compared by eye. A line leaves it only if it would need a third ledger line.
 */
export function chooseCounterClef(melodyRange, position, counterRange) {
  const defaultClef = getDefaultClef(melodyRange, position);
  return getLargestOverflow(defaultClef, counterRange) <= MAX_DEFAULT_OVERFLOW
    ? defaultClef
    : chooseClef(counterRange);
}

/** The `{ above, below }` steps by which the valid counter-lines of a melody can pass their staff. */
export function getReachableOverflow(melodyRange, position) {
  const clef = getDefaultClef(melodyRange, position);
  const range = getCounterRange(melodyRange, position, VALID_DISTANCE);
  const { above, below } = getOverflow(clef, range);
  // No other clef takes over above the treble clef or below the bass clef.
  return {
    above:
      clef === CLEFS.treble ? above : Math.min(above, MAX_DEFAULT_OVERFLOW),
    below: clef === CLEFS.bass ? below : Math.min(below, MAX_DEFAULT_OVERFLOW),
  };
}
