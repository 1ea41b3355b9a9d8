import { createMotion, isSimilar, isStep } from '../counterpoint/motion';
import { getFictaNote, isRaisedLeadingPitch } from '../music/ficta';
import { formatIntervalNumber, getIntervalNumber } from '../music/interval';
import { formatKeyName, getScaleDegree, getScaleNote } from '../music/key';
import { formatNoteName, formatPitchClassName } from '../music/note';
import { findCounterExtremes, formatDyadSlots } from './lineFacts';
import {
  capitalizeText,
  formatDyadInterval,
  formatDyadNotes,
  formatInterval,
} from './phrases';

function formatIntervalAtSlot(dyad) {
  return `${capitalizeText(formatDyadInterval(dyad))} at ${formatDyadSlots([dyad])}`;
}

function formatCounterMove(from, to) {
  return `${formatNoteName(from.counterNote)} to ${formatNoteName(to.counterNote)}`;
}

function formatPerfectClass({ intervalClass, melodyNote, counterNote }) {
  if (intervalClass === 5) {
    return '5th';
  }
  return melodyNote.step === counterNote.step ? 'unison' : 'octave';
}

function describeOutsideScale([dyad], { key }) {
  const { counterNote } = dyad;
  return {
    title: `${formatNoteName(counterNote)} at ${formatDyadSlots([dyad])} is outside the scale`,
    detail: isRaisedLeadingPitch(key, counterNote.pitch)
      ? 'The raised leading note belongs only just before the last note, with musica ficta on. Used earlier, it blurs the mode.'
      : `${formatKeyName(key)} has ${formatPitchClassName(getScaleNote(key, counterNote.step))}. A note from outside blurs the mode.`,
  };
}

function describeDissonance([dyad]) {
  return {
    title: formatIntervalAtSlot(dyad),
    detail: `${formatDyadNotes(dyad)} is a dissonance between two voices, and first species has no way to resolve one. Use a 3rd, perfect 5th, 6th or octave.`,
  };
}

function describeUnison([dyad]) {
  return {
    title: formatIntervalAtSlot(dyad),
    detail: `Both voices sing ${formatNoteName(dyad.melodyNote)}, so one seems to vanish. Keep unisons for the first and last notes.`,
  };
}

function describeOpening([dyad], { isAbove }) {
  return {
    title: `Opens on ${formatDyadInterval(dyad)}`,
    detail: isAbove
      ? 'Begin on a unison, 5th or octave, so that the mode is clear from the start.'
      : 'A line below begins on a unison or octave. Any other lowest note suggests a different mode.',
  };
}

function describeCadence([dyad, lastDyad], { key, lastIndex }) {
  if (lastDyad) {
    const hasStep = isStep(createMotion(dyad, lastDyad).counterDelta);
    return {
      title: hasStep
        ? 'The cadence needs contrary motion'
        : 'The last note is not reached by step',
      detail: `Your line moves from ${formatCounterMove(dyad, lastDyad)}. An ending sounds final when the voices step to it from opposite sides.`,
    };
  }
  if (dyad.slotIndex === lastIndex) {
    return {
      title: `Ends on ${formatDyadInterval(dyad)}`,
      detail:
        'Only a unison or an octave sounds finished. End on the same letter as the melody.',
    };
  }
  if (getScaleDegree(key, dyad.melodyNote.step) === 7) {
    return {
      title: 'The melody already has the leading note',
      detail: 'It rises to the final, so your line must step down to it.',
    };
  }
  return {
    title: 'The leading note is not raised',
    detail: `Musica ficta is on, so ${formatDyadSlots([dyad])} should be ${formatNoteName(getFictaNote(key, dyad.counterNote.step))}, a semitone below the final.`,
  };
}

function describeConsecutivePerfect([from, to]) {
  const intervalName = formatPerfectClass(to);
  return {
    title: `${isSimilar(createMotion(from, to)) ? 'Parallel' : 'Consecutive'} ${intervalName}s, ${formatDyadSlots([from, to])}`,
    detail: `${formatDyadNotes(from)} is followed by ${formatDyadNotes(to)}. Two ${intervalName}s in a row make the voices sound like one.`,
  };
}

function describeDirectPerfect([from, to]) {
  return {
    title: `Hidden ${formatPerfectClass(to)}, ${formatDyadSlots([from, to])}`,
    detail: `Both voices move the same way into ${formatDyadNotes(to)}, and the upper one leaps. That makes the bare interval stick out.`,
  };
}

function describeCrossing([dyad], { isAbove }) {
  return {
    title: `The voices cross at ${formatDyadSlots([dyad])}`,
    detail: `${formatNoteName(dyad.counterNote)} is ${isAbove ? 'below' : 'above'} the melody’s ${formatNoteName(dyad.melodyNote)}, so the ear loses track of which voice is which.`,
  };
}

function describeSpacing([dyad]) {
  return {
    title: `Too far apart at ${formatDyadSlots([dyad])}`,
    detail: `The voices are ${formatDyadInterval(dyad)} apart. Beyond a 12th they no longer blend.`,
  };
}

function describeMelodicInterval([from, to]) {
  const isOverOctave = getIntervalNumber(from.counterNote, to.counterNote) > 8;
  return {
    title: `Hard to sing, ${formatDyadSlots([from, to])}`,
    detail: `${formatCounterMove(from, to)} is ${formatInterval(from.counterNote, to.counterNote)}. ${
      isOverOctave
        ? 'A leap beyond an octave breaks the line in two.'
        : 'Singers find 7ths and augmented or diminished intervals hard to pitch.'
    }`,
  };
}

function describeRun(dyads) {
  return {
    title: `Too many ${formatIntervalNumber(dyads[0].intervalClass)}s, ${formatDyadSlots(dyads)}`,
    detail: `There are ${dyads.length} in a row. After three, your line sounds like a shadow of the melody.`,
  };
}

function describeRange(dyads) {
  const [lowest, highest] = findCounterExtremes(dyads);
  return {
    title: 'The line spans more than a 10th',
    detail: `It runs from ${formatCounterMove(lowest, highest)}, which is too wide for one singer.`,
  };
}

/** By `ruleId`: a function of a violation's dyads and the melody context that says what happened and why it matters. */
export const VIOLATION_DESCRIBERS = {
  scaleMembership: describeOutsideScale,
  verticalConsonance: describeDissonance,
  interiorUnison: describeUnison,
  openingInterval: describeOpening,
  cadence: describeCadence,
  consecutivePerfect: describeConsecutivePerfect,
  directPerfect: describeDirectPerfect,
  voiceCrossing: describeCrossing,
  voiceSpacing: describeSpacing,
  melodicInterval: describeMelodicInterval,
  imperfectRun: describeRun,
  pitchRange: describeRange,
};
