import { isValidEnding } from '../counterpoint/melodyFault';
import { getMelodyNotes } from '../music/ficta';
import {
  createKey,
  formatTonicName,
  getMiddleFinal,
  getScaleNote,
  isFinalPitch,
} from '../music/key';
import { MIN_NOTE_COUNT } from '../music/limits';
import { formatNoteName } from '../music/note';
import { formatNoteSequence, formatSlots } from './phrases';

/** "E–D or C–D". */
function formatValidEndings(key) {
  const finalNote = getMiddleFinal(key);
  return [1, -1]
    .map(stepDelta =>
      formatNoteSequence([
        getScaleNote(key, finalNote.step + stepDelta),
        finalNote,
      ]),
    )
    .join(' or ');
}

function describeEndingFault(project, key) {
  const [penultimate, last] = getMelodyNotes(project).filter(Boolean).slice(-2);
  if (!isFinalPitch(key, last.pitch)) {
    return `The last note is ${formatNoteName(last)}, not the final, ${formatTonicName(key)}.`;
  }
  return penultimate.step === last.step
    ? `The last two notes are both ${formatNoteName(last)}.`
    : `The last two notes leap from ${formatNoteName(penultimate)} to ${formatNoteName(last)}.`;
}

/**
 * Why the solver's `result` for `project` has no options: the `reason` for the chip, a one-line
 * `summary` beneath it, and an `elaboration` for layouts that have room.
 */
export function describeFailure(
  project,
  { status, reasonCode, faultSlotIndexes },
) {
  const key = createKey(project);
  const endingAdvice = `End with ${formatValidEndings(key)}.`;
  if (status === 'tooShort') {
    return {
      reason: `Add at least ${MIN_NOTE_COUNT} notes`,
      summary: endingAdvice,
      elaboration: 'The counter-line then appears by itself.',
    };
  }
  if (reasonCode === 'invalidMelodyEnding') {
    return {
      reason: 'melody must end by step',
      summary: endingAdvice,
      elaboration: describeEndingFault(project, key),
    };
  }
  const slots = formatSlots(faultSlotIndexes);
  if (reasonCode === 'conflictingPins') {
    const isSinglePin = faultSlotIndexes.length === 1;
    return {
      reason: 'pinned notes do not fit',
      summary: `Check the ${isSinglePin ? 'pin' : 'pins'} on ${slots}.`,
      elaboration: `No valid line can pass through ${isSinglePin ? 'it' : 'them together'}.`,
    };
  }
  return {
    reason: 'no line fits this melody',
    summary: `Check ${slots}.`,
    elaboration: `No line ${project.position} the melody gets through that passage without breaking a rule.`,
  };
}

/** What a melody needs before it can have a counter-line, as `{ label, isMet }[]`. */
export function listMelodyRequirements(project) {
  const key = createKey(project);
  const notes = getMelodyNotes(project).filter(Boolean);
  return [
    {
      label: `Write ${MIN_NOTE_COUNT} notes or more`,
      isMet: notes.length >= MIN_NOTE_COUNT,
    },
    {
      label: `Finish on ${formatTonicName(key)}, the final`,
      isMet: notes.length > 1 && isFinalPitch(key, notes.at(-1).pitch),
    },
    {
      label: 'Reach it by step',
      isMet:
        notes.length > 1 &&
        isValidEnding(key, notes.at(-2).step, notes.at(-1).step),
    },
  ];
}
