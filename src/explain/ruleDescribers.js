import { isImperfect, isPerfect } from '../counterpoint/dyad';
import { findImperfectRuns } from '../counterpoint/findImperfectRuns';
import { isContraryOrOblique, isLeap } from '../counterpoint/motion';

import { isFictaActive } from '../music/ficta';
import { formatCount } from '../music/formatCount';
import { formatIntervalNumber, getIntervalNumber } from '../music/interval';
import {
  formatKeyName,
  formatTonicName,
  getScaleDegree,
  getScaleNote,
  isPitchInScale,
} from '../music/key';
import { MODES } from '../music/modes';
import { formatNoteName, formatPitchClassName } from '../music/note';
import { findCounterExtremes, findMaximum, formatDyadSlots } from './lineFacts';
import { capitalizeText, formatDyadInterval, formatInterval } from './phrases';

function describeOpening({ dyads: [first] }) {
  return {
    title: 'Opens on a perfect interval',
    detail: `${capitalizeText(formatDyadInterval(first))}, ${formatNoteName(first.counterNote)} against ${formatNoteName(first.melodyNote)}, gives a stable start.`,
    dyads: [first],
  };
}

function describeLeadingNote(project, key, { melodyNote, counterNote }) {
  const leadingNote =
    getScaleDegree(key, melodyNote.step) === 7 ? melodyNote : counterNote;
  const name = formatPitchClassName(leadingNote);
  if (isFictaActive(project)) {
    return `Musica ficta raises ${formatPitchClassName(getScaleNote(key, leadingNote.step))} to ${name}, so that it leads up to ${formatTonicName(key)}.`;
  }
  return MODES[key.mode].hasFicta
    ? `It is a modal cadence: ${name} stays a whole tone below ${formatTonicName(key)}.`
    : `The voices step to ${formatTonicName(key)} from opposite sides.`;
}

function describeCadence({ project, context, dyads }) {
  const [penultimate, last] = dyads.slice(-2);
  const closingInterval = formatIntervalNumber(
    getIntervalNumber(last.melodyNote, last.counterNote),
  );
  const movement =
    penultimate.intervalClass === 6 ? 'opens out to' : 'closes in to';
  return {
    title: 'Closes with a cadence',
    detail: `${capitalizeText(formatDyadInterval(penultimate))} ${movement} the ${closingInterval}. ${describeLeadingNote(project, context.key, penultimate)}`,
    dyads: [penultimate, last],
  };
}

function describeConsonance({ dyads }) {
  const imperfectCount = dyads.filter(isImperfect).length;
  return {
    title: 'Every interval is consonant',
    detail: `${imperfectCount} imperfect (3rds and 6ths) and ${dyads.length - imperfectCount} perfect (unisons, 5ths and octaves).`,
    dyads,
  };
}

function describePerfectIntervals({ dyads }) {
  const perfectDyads = dyads.filter(isPerfect);
  return {
    title: 'No parallel 5ths or octaves',
    detail: `Perfect intervals fall on ${formatDyadSlots(perfectDyads)}, and no two of a kind are side by side.`,
    dyads: perfectDyads,
  };
}

function describePerfectApproaches({ motions }) {
  const approaches = motions.filter(motion => isPerfect(motion.to));
  const independentCount = approaches.filter(isContraryOrOblique).length;
  const similarCount = approaches.length - independentCount;
  return {
    title: 'No hidden 5ths or octaves',
    detail:
      similarCount === 0
        ? 'The voices never move the same way into a perfect interval.'
        : `The voices move the same way into ${formatCount(similarCount, 'perfect interval')}, but the upper voice gets there by step.`,
    dyads: approaches.map(motion => motion.to),
  };
}

function describeSide({ project, dyads }) {
  const closest = findMaximum(
    dyads,
    dyad => -getIntervalNumber(dyad.melodyNote, dyad.counterNote),
  );
  return {
    title: 'The voices never cross',
    detail: `The counter-line stays ${project.position}. Closest: ${formatDyadInterval(closest)} at ${formatDyadSlots([closest])}.`,
    dyads: [closest],
  };
}

function describeSpacing({ dyads }) {
  const widest = findMaximum(dyads, dyad =>
    getIntervalNumber(dyad.melodyNote, dyad.counterNote),
  );
  return {
    title: 'Never more than a 12th apart',
    detail: `Widest: ${formatDyadInterval(widest)} at ${formatDyadSlots([widest])}.`,
    dyads: [widest],
  };
}

function describeLeaps({ motions }) {
  const title = 'Every leap is singable';
  const leaps = motions.filter(motion => isLeap(motion.counterDelta));
  if (leaps.length === 0) {
    return { title, detail: 'The counter-line has no leaps.', dyads: [] };
  }
  const { from, to } = findMaximum(leaps, motion =>
    Math.abs(motion.counterDelta),
  );
  return {
    title,
    detail: `Largest: ${formatInterval(from.counterNote, to.counterNote)}, between ${formatDyadSlots([from, to])}.`,
    dyads: [from, to],
  };
}

function describeRange({ dyads }) {
  const [lowest, highest] = findCounterExtremes(dyads);
  return {
    title: 'Stays within a 10th',
    detail: `From ${formatNoteName(lowest.counterNote)} up to ${formatNoteName(highest.counterNote)}, which one singer can reach.`,
    dyads: [lowest, highest],
  };
}

function describeRuns({ motions }) {
  const title = 'No long run of 3rds or 6ths';
  const longestRun = findMaximum(findImperfectRuns(motions), run => run.length);
  if (!longestRun) {
    return {
      title,
      detail: 'No 3rd follows a 3rd, and no 6th follows a 6th.',
      dyads: [],
    };
  }
  return {
    title,
    detail: `Longest: ${formatIntervalNumber(longestRun[0].intervalClass)}s on ${formatDyadSlots(longestRun)}. Three in a row are allowed.`,
    dyads: longestRun,
  };
}

function describeUnisons({ dyads }) {
  const unisons = dyads.filter(
    dyad => dyad.melodyNote.pitch === dyad.counterNote.pitch,
  );
  return {
    title: 'No unison in the middle',
    detail:
      unisons.length > 0
        ? `The voices meet only on ${formatDyadSlots(unisons)}.`
        : 'The voices never share a note, so you always hear two.',
    dyads: unisons,
  };
}

function describeScale({ context: { key }, dyads }) {
  const fictaDyad = dyads.find(
    dyad => !isPitchInScale(key, dyad.counterNote.pitch),
  );
  return {
    title: `Stays in ${formatKeyName(key)}`,
    detail: fictaDyad
      ? `Its only altered note is the leading note, ${formatNoteName(fictaDyad.counterNote)}.`
      : 'Every counter note is in the scale.',
    dyads: fictaDyad ? [fictaDyad] : dyads,
  };
}

/** By `ruleId`, in reading order: a function that cites the evidence of a complete, valid line. */
export const RULE_DESCRIBERS = {
  openingInterval: describeOpening,
  cadence: describeCadence,
  verticalConsonance: describeConsonance,
  consecutivePerfect: describePerfectIntervals,
  directPerfect: describePerfectApproaches,
  voiceCrossing: describeSide,
  voiceSpacing: describeSpacing,
  melodicInterval: describeLeaps,
  pitchRange: describeRange,
  imperfectRun: describeRuns,
  interiorUnison: describeUnisons,
  scaleMembership: describeScale,
};
