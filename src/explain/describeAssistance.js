import { formatCount } from '../music/formatCount';
import { formatNoteName } from '../music/note';
import { formatPitchName, formatSlots } from './phrases';

/** The `{ tone, title, message }` for the `suggestions` (`{ slotIndex, note }[]`) of a hint. */
export function describeHint(suggestions) {
  if (suggestions.length === 0) {
    return {
      tone: 'warning',
      title: 'One note is not enough',
      message:
        'Other notes stand in the way too. “Correct it” shows the fewest that must change.',
    };
  }
  const names = suggestions.map(({ note }) => formatNoteName(note));
  const choices =
    names.length === 1
      ? names[0]
      : `${names.slice(0, -1).join(', ')} or ${names.at(-1)}`;
  return {
    tone: 'success',
    title: `Hint for ${formatSlots([suggestions[0].slotIndex])}`,
    message: `With ${choices}, you can still finish a valid line.`,
  };
}

/** The `{ tone, title, message }` for the `suggestions` that correct the student's line `pitches`. */
export function describeCorrection(project, pitches, suggestions) {
  const changes = suggestions.filter(
    ({ slotIndex }) => pitches[slotIndex] !== null,
  );
  const lines = changes.map(
    ({ slotIndex, note }) =>
      `Note ${slotIndex + 1}: ${formatPitchName(project, pitches[slotIndex])} → ${formatNoteName(note)}`,
  );
  const addedCount = suggestions.length - changes.length;
  if (addedCount > 0) {
    lines.push(`Fills in ${formatCount(addedCount, 'unwritten note')}.`);
  }
  return {
    tone: 'success',
    title:
      changes.length === 0
        ? 'None of your notes must change'
        : `Change ${formatCount(changes.length, 'note')}`,
    message: lines.join('\n'),
  };
}
