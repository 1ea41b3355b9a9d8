import { getIntervalNumber, getIntervalQuality } from '../music/interval';
import { isPitchInScale } from '../music/key';
import { isPitchInRange } from '../music/limits';
import { isImperfect, isPerfect } from './dyad';
import { getExpectedNote } from './melodyContext';
import { isContrary, isLeap, isSimilar, isStep } from './motion';

/** Most adjacent slots that may hold one imperfect interval class. */
export const MAX_IMPERFECT_RUN_LENGTH = 3;

/** Widest interval number between the voices: a 12th. */
export const MAX_SPACING_INTERVAL = 12;

/** Widest interval number between the counter-line's lowest and highest notes: a 10th. */
export const MAX_RANGE_INTERVAL = 10;

/** The id of every hard rule. */
export const RULE_IDS = [
  'scaleMembership',
  'verticalConsonance',
  'interiorUnison',
  'openingInterval',
  'cadence',
  'consecutivePerfect',
  'directPerfect',
  'voiceCrossing',
  'voiceSpacing',
  'melodicInterval',
  'imperfectRun',
  'pitchRange',
];

function hasExpectedPitch({ slotIndex, counterNote }, context) {
  const expectedNote = getExpectedNote(context, slotIndex, counterNote.step);
  return counterNote.pitch === expectedNote.pitch;
}

/** `scaleMembership`: the counter note is neither in the scale nor the ficta note. */
export function isOutsideScale(dyad, context) {
  return (
    !hasExpectedPitch(dyad, context) &&
    !isPitchInScale(context.key, dyad.counterNote.pitch)
  );
}

/** `pitchRange`: the counter note is outside the MIDI range of a voice. */
export function isOutsidePitchLimits({ counterNote }) {
  return !isPitchInRange(counterNote.pitch);
}

function isDissonant(dyad) {
  return !isPerfect(dyad) && !isImperfect(dyad);
}

function isInteriorUnison({ slotIndex, melodyNote, counterNote }, context) {
  return (
    counterNote.pitch === melodyNote.pitch &&
    slotIndex !== context.firstIndex &&
    slotIndex !== context.lastIndex
  );
}

function isInvalidOpening({ slotIndex, intervalClass }, context) {
  const isAllowed =
    intervalClass === 1 || (intervalClass === 5 && context.isAbove);
  return slotIndex === context.firstIndex && !isAllowed;
}

function isVoiceCrossing({ melodyNote, counterNote }, { isAbove }) {
  return isAbove
    ? counterNote.pitch < melodyNote.pitch
    : counterNote.pitch > melodyNote.pitch;
}

function isSpacingTooWide({ melodyNote, counterNote }) {
  return getIntervalNumber(melodyNote, counterNote) > MAX_SPACING_INTERVAL;
}

/** The rules on one slot. `isBroken` takes a dyad and the melody context. */
export const DYAD_RULES = [
  { ruleId: 'verticalConsonance', isBroken: isDissonant },
  { ruleId: 'interiorUnison', isBroken: isInteriorUnison },
  { ruleId: 'openingInterval', isBroken: isInvalidOpening },
  { ruleId: 'voiceCrossing', isBroken: isVoiceCrossing },
  { ruleId: 'voiceSpacing', isBroken: isSpacingTooWide },
];

function isConsecutivePerfect({ from, to }) {
  return (
    from.intervalClass === to.intervalClass && isPerfect(from) && isPerfect(to)
  );
}

function isDirectPerfect(motion, { isAbove }) {
  const upperVoiceDelta = isAbove ? motion.counterDelta : motion.melodyDelta;
  return (
    isPerfect(motion.to) &&
    isSimilar(motion) &&
    isLeap(upperVoiceDelta) &&
    !isConsecutivePerfect(motion)
  );
}

function isInvalidMelodicInterval({ from, to }) {
  const intervalNumber = getIntervalNumber(from.counterNote, to.counterNote);
  if (intervalNumber === 7 || intervalNumber > 8) {
    return true;
  }
  const quality = getIntervalQuality(from.counterNote, to.counterNote);
  return quality === 'augmented' || quality === 'diminished';
}

/** The rules on two adjacent slots. `isBroken` takes a motion and the melody context. */
export const MOTION_RULES = [
  { ruleId: 'consecutivePerfect', isBroken: isConsecutivePerfect },
  { ruleId: 'directPerfect', isBroken: isDirectPerfect },
  { ruleId: 'melodicInterval', isBroken: isInvalidMelodicInterval },
];

/** `imperfectRun`: the motion stays on one imperfect interval class. */
export function extendsImperfectRun({ from, to }) {
  return (
    from.intervalClass === to.intervalClass &&
    isImperfect(from) &&
    isImperfect(to)
  );
}

/** `cadence`: the last dyad is a unison or an octave. */
export function isClosingInterval({ intervalClass }) {
  return intervalClass === 1;
}

/** `cadence`: the counter-line reaches its last note by step, against the melody's direction. */
export function isClosingMotion(motion) {
  return isStep(motion.counterDelta) && isContrary(motion);
}

/** `cadence`: ficta is active, and the penultimate counter note is the unraised 7th degree. */
export function isMissingFicta(dyad, context) {
  return !hasExpectedPitch(dyad, context) && !isOutsideScale(dyad, context);
}
