/**
 * The progression from one dyad to another. A delta is a voice's signed move in scale steps.
 * @typedef {object} Motion
 * @property {import('./dyad').Dyad} from
 * @property {import('./dyad').Dyad} to
 * @property {number} melodyDelta
 * @property {number} counterDelta
 */

/** @returns {Motion} */
export function createMotion(from, to) {
  return {
    from,
    to,
    melodyDelta: to.melodyNote.step - from.melodyNote.step,
    counterDelta: to.counterNote.step - from.counterNote.step,
  };
}

/** Whether slot `toIndex` directly follows slot `fromIndex`, with no rest between them. */
export function isAdjacent(fromIndex, toIndex) {
  return toIndex === fromIndex + 1;
}

/** The motions between those of `dyads` that are in adjacent slots. */
export function createMotions(dyads) {
  const motions = [];
  for (let index = 1; index < dyads.length; index++) {
    const from = dyads[index - 1];
    const to = dyads[index];
    if (isAdjacent(from.slotIndex, to.slotIndex)) {
      motions.push(createMotion(from, to));
    }
  }
  return motions;
}

/** Whether a voice that moves by `stepDelta` scale steps repeats its note. */
export function isRepeat(stepDelta) {
  return stepDelta === 0;
}

/** Whether a voice that moves by `stepDelta` scale steps moves by a 2nd. */
export function isStep(stepDelta) {
  return stepDelta === 1 || stepDelta === -1;
}

/** Whether a voice that moves by `stepDelta` scale steps moves by a 3rd or more. */
export function isLeap(stepDelta) {
  return stepDelta > 1 || stepDelta < -1;
}

/** Whether the voices move in the same direction, which includes parallel motion. */
export function isSimilar({ melodyDelta, counterDelta }) {
  return melodyDelta * counterDelta > 0;
}

/** Whether the voices move in opposite directions. */
export function isContrary({ melodyDelta, counterDelta }) {
  return melodyDelta * counterDelta < 0;
}

/** Whether exactly one voice moves. */
function isOblique({ melodyDelta, counterDelta }) {
  return isRepeat(melodyDelta) !== isRepeat(counterDelta);
}

/** Whether a motion counts towards the independence of the voices. */
export function isContraryOrOblique(motion) {
  return isContrary(motion) || isOblique(motion);
}
