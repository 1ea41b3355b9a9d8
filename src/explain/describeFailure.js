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
 * Why the solver's `result` for `project` has no options.
 * @returns {{ reason: string, detail: string }} The text of the reason chip and the line beneath it.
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
      detail: `${endingAdvice} The counter-line then appears by itself.`,
    };
  }
  if (reasonCode === 'invalidMelodyEnding') {
    return {
      reason: 'melody must end by step',
      detail: `${endingAdvice} ${describeEndingFault(project, key)}`,
    };
  }
  const slots = formatSlots(faultSlotIndexes);
  if (reasonCode === 'conflictingPins') {
    return {
      reason: 'pinned notes do not fit',
      detail: `No valid line can keep the ${faultSlotIndexes.length === 1 ? 'pin' : 'pins'} on ${slots}.`,
    };
  }
  return {
    reason: 'no line fits this melody',
    detail: `No line ${project.position} the melody can get through ${slots} without breaking a rule.`,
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
