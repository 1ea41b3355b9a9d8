/** In beats. Absorbs tuplet durations that a program rounded to whole divisions. */
export const TIME_TOLERANCE = 0.02;

function isChord(first, second) {
  return second.start - first.start <= TIME_TOLERANCE && isHeld(first, second);
}

function isHeld(first, second) {
  return first.end - second.start > TIME_TOLERANCE;
}

function hasRestBetween(previous, next) {
  return next.start - (previous?.end ?? 0) > TIME_TOLERANCE;
}

/**
 * Written durations are exact: every overlap is a second voice and every gap a rest.
 * @type {import('../score').Timing}
 */
export const NOTATED_TIMING = {
  isChord,
  isHeld,
  createRestDetector: () => hasRestBetween,
};
