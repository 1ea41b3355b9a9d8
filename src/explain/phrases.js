import { formatIntervalName } from '../music/interval';
import { createKey, spellPitch } from '../music/key';
import { formatNoteName, formatPitchClassName } from '../music/note';

/** "a major 6th" to "A major 6th". */
export function capitalizeText(text) {
  return text[0].toUpperCase() + text.slice(1);
}

/** Puts "a" or "an" before an interval's name. */
function addArticle(intervalName) {
  return `${/^(augmented|octave|11th|18th)/.test(intervalName) ? 'an' : 'a'} ${intervalName}`;
}

/** "a major 6th", "an octave". */
export function formatInterval(firstNote, secondNote) {
  return addArticle(formatIntervalName(firstNote, secondNote));
}

/** The interval between the voices of a dyad, with its article. */
export function formatDyadInterval({ melodyNote, counterNote }) {
  return formatInterval(melodyNote, counterNote);
}

/** "E–D". */
export function formatNoteSequence(notes) {
  return notes.map(formatPitchClassName).join('–');
}

/** The notes of a dyad, lower first: "F–C". */
export function formatDyadNotes({ melodyNote, counterNote }) {
  return formatNoteSequence(
    [melodyNote, counterNote].sort(
      (first, second) => first.pitch - second.pitch,
    ),
  );
}

/** The name of a MIDI number in the project's key. */
export function formatPitchName(project, pitch) {
  return formatNoteName(spellPitch(createKey(project), pitch));
}

/** "note 3", "notes 2 and 3", "notes 2 to 5", "notes 1, 4 and 7". */
export function formatSlots(slotIndexes) {
  const numbers = slotIndexes.map(index => index + 1);
  const lastNumber = numbers.at(-1);
  if (numbers.length === 1) {
    return `note ${lastNumber}`;
  }
  if (numbers.length > 2 && lastNumber - numbers[0] === numbers.length - 1) {
    return `notes ${numbers[0]} to ${lastNumber}`;
  }
  return `notes ${numbers.slice(0, -1).join(', ')} and ${lastNumber}`;
}

/** "0.682". */
export function formatScore(score) {
  return score.toFixed(3);
}

/** "73%". */
export function formatPercentage(ratio) {
  return `${Math.round(ratio * 100)}%`;
}
