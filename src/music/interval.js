import {
  NATURAL_SEMITONES,
  SEMITONES_PER_OCTAVE,
  STEPS_PER_OCTAVE,
} from './note';

const PERFECT_CLASSES = [1, 4, 5];
const ORDINAL_SUFFIXES = { 1: 'st', 2: 'nd', 3: 'rd' };

/** The size of an interval as musicians count it: 1 is a unison, 10 a 10th. */
export function getIntervalNumber(firstNote, secondNote) {
  return Math.abs(secondNote.step - firstNote.step) + 1;
}

/** The interval number without octaves, from 1 to 7: a 10th is 3, an octave 1. */
export function getIntervalClass(firstNote, secondNote) {
  return (Math.abs(secondNote.step - firstNote.step) % STEPS_PER_OCTAVE) + 1;
}

/**
 * The quality of the interval between two notes, in either order.
 * @returns {'perfect' | 'major' | 'minor' | 'augmented' | 'diminished'}
 */
export function getIntervalQuality(firstNote, secondNote) {
  const stepDelta = secondNote.step - firstNote.step;
  const pitchDelta = secondNote.pitch - firstNote.pitch;
  if (stepDelta === 0) {
    return pitchDelta === 0 ? 'perfect' : 'augmented';
  }
  const stepCount = Math.abs(stepDelta);
  const simpleStepCount = stepCount % STEPS_PER_OCTAVE;
  const octaveCount = (stepCount - simpleStepCount) / STEPS_PER_OCTAVE;
  const majorScaleSemitones =
    NATURAL_SEMITONES[simpleStepCount] + octaveCount * SEMITONES_PER_OCTAVE;
  const deviation =
    (stepDelta > 0 ? pitchDelta : -pitchDelta) - majorScaleSemitones;
  if (deviation > 0) {
    return 'augmented';
  }
  if (PERFECT_CLASSES.includes(simpleStepCount + 1)) {
    return deviation === 0 ? 'perfect' : 'diminished';
  }
  if (deviation === 0) {
    return 'major';
  }
  return deviation === -1 ? 'minor' : 'diminished';
}

/** "unison", "3rd", "octave", "12th". */
export function formatIntervalNumber(intervalNumber) {
  if (intervalNumber === 1) {
    return 'unison';
  }
  if (intervalNumber === 8) {
    return 'octave';
  }
  const isTeen = intervalNumber > 10 && intervalNumber < 20;
  const suffix = isTeen
    ? 'th'
    : (ORDINAL_SUFFIXES[intervalNumber % 10] ?? 'th');
  return `${intervalNumber}${suffix}`;
}

/** "major 6th", "diminished 5th". A perfect unison or octave omits its quality. */
export function formatIntervalName(firstNote, secondNote) {
  const intervalNumber = getIntervalNumber(firstNote, secondNote);
  const quality = getIntervalQuality(firstNote, secondNote);
  const size = formatIntervalNumber(intervalNumber);
  const isQualityImplied =
    quality === 'perfect' && (intervalNumber === 1 || intervalNumber === 8);
  return isQualityImplied ? size : `${quality} ${size}`;
}
